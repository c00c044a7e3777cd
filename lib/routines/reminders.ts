import type { LocalDate } from '../time/dates';

/** iOS drops, without a word, any local notification past this many. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export type Permission = 'granted' | 'denied' | 'notAsked';

/** The plan item that a reminder is about, which may not have been made yet. */
export type ReminderTarget = { childId: string; planId: string; date: LocalDate };

export type Reminder = {
  id: string;
  instant: number;
  title: string;
  body: string;
  /** Null for the notice that asks for the app to be opened. */
  target: ReminderTarget | null;
};

export type Reminders = {
  getPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Replaces a pending reminder that has the same id. */
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: (ids: string[]) => Promise<void>;
  /** Reports the tap that launched the app as well as later ones. Returns a way to stop listening. */
  onTap: (listener: (target: ReminderTarget) => void) => () => void;
  /** Takes back reminders that were delivered, and could still be tapped, for any other child. */
  dismissExcept: (childIds: string[]) => Promise<void>;
};
