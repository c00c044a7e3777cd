import {
  NOT_SUBSCRIBED,
  PRODUCT_IDS,
  type Billing,
  type Product,
  type StoreEntitlement,
} from '../lib/subscription/billing';
import { DAY } from '../lib/time/loggedTime';

export const STORE_BEHAVIORS = ['succeed', 'cancel', 'expired', 'fail', 'slow', 'pending'] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

export type FakeBilling = Billing & {
  setBehavior: (behavior: StoreBehavior) => void;
  approvePending: () => void;
};

const SLOW_ANSWER_MS = 8000;

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.month, period: 'month', price: '$3.99' },
  { id: PRODUCT_IDS.year, period: 'year', price: '$29.99' },
];

/** A store with made-up prices, held in memory. */
export function createFakeBilling(now: () => number): FakeBilling {
  let behavior: StoreBehavior = 'succeed';
  let owned: { productId: string; expiresAt: number } | null = null;
  let pendingId: string | null = null;
  const listeners = new Set<() => void>();

  async function answer<Answer>(getAnswer: () => Answer): Promise<Answer> {
    if (behavior === 'fail') throw new Error('The fake store is set to fail');
    if (behavior === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_MS));
    return getAnswer();
  }

  function entitlement(): StoreEntitlement | null {
    if (owned && behavior === 'expired') return { ...owned, active: false, expiresAt: now() - DAY };
    return owned && { ...owned, active: owned.expiresAt > now() };
  }

  function sell(productId: string): void {
    owned = { productId, expiresAt: now() + (productId === PRODUCT_IDS.year ? 365 : 30) * DAY };
  }

  function purchase(productId: string): StoreEntitlement | 'cancelled' | 'pending' {
    if (behavior === 'cancel') return 'cancelled';
    if (behavior === 'pending') {
      pendingId = productId;
      return 'pending';
    }
    sell(productId);
    return entitlement() ?? NOT_SUBSCRIBED;
  }

  return {
    getProducts: () => answer(() => PRODUCTS),
    purchase: (productId) => answer(() => purchase(productId)),
    restore: () => answer(entitlement),
    getEntitlement: () => answer(() => entitlement() ?? NOT_SUBSCRIBED),
    onChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setBehavior: (next) => {
      behavior = next;
    },
    approvePending: () => {
      if (pendingId) sell(pendingId);
      pendingId = null;
      listeners.forEach((listener) => listener());
    },
  };
}
