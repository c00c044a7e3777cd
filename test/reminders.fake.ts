import type { Permission, Reminder, ReminderTarget } from '../lib/routines/reminders';

const SYSTEM_LIMIT = 64;

export function createFakeReminders(permission: Permission) {
  let listener: ((target: ReminderTarget) => void) | null = null;
  let launchTap: ReminderTarget | null = null;

  const fake = {
    permission,
    /** What the caregiver answers to the system's prompt. */
    answer: 'granted' as Permission,
    prompts: 0,
    pending: [] as Reminder[],
    delivered: [] as Reminder[],

    getPermission: async () => fake.permission,
    requestPermission: async () => {
      fake.prompts++;
      fake.permission = fake.answer;
      return fake.permission;
    },
    schedule: async (reminder: Reminder) => {
      const others = fake.pending.filter(({ id }) => id !== reminder.id);
      if (others.length >= SYSTEM_LIMIT) {
        throw new Error(`Over ${SYSTEM_LIMIT} pending notifications`);
      }
      fake.pending = [...others, reminder];
    },
    cancel: async (ids: string[]) => {
      fake.pending = fake.pending.filter(({ id }) => !ids.includes(id));
    },
    dismissExcept: async (childIds: string[]) => {
      fake.delivered = fake.delivered.filter(
        ({ target }) => !target || childIds.includes(target.childId),
      );
    },
    onTap: (next: (target: ReminderTarget) => void) => {
      listener = next;
      if (launchTap) next(launchTap);
      launchTap = null;
      return () => {
        listener = null;
      };
    },

    tap: (target: ReminderTarget) => {
      if (listener) listener(target);
      else launchTap = target;
    },
    pendingDates: () => fake.pending.flatMap(({ target }) => (target ? [target.date] : [])),
  };
  return fake;
}
