import { DAY } from '../time/loggedTime';
import type { StoreEntitlement } from './billing';

const OFFLINE_GRACE_DAYS = 3;

/** The store's last answer, and when it gave it. */
export type Entitlement = StoreEntitlement & { lastCheckedAt: number };

export function isUnlocked(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.active) return false;
  // While it retries a payment, the store says "active" with a date that has passed. Its word wins.
  const vouchedUntil = Math.max(entitlement.expiresAt ?? 0, entitlement.lastCheckedAt);
  return now <= vouchedUntil + OFFLINE_GRACE_DAYS * DAY;
}
