import { listChildren } from '../children/childrenDb';
import { bestEffort } from '../storage/bestEffort';
import type { Storage } from '../storage/database';
import { createQueue } from '../storage/queue';
import { dueReminders, reminderDates } from './dueReminders';
import { listAnsweredItems } from './planItemsDb';
import { listEveryChildsPlans } from './plansDb';
import type { Reminder, Reminders } from './reminders';
import { addReminderIds, listReminderIds, removeReminderIds } from './remindersDb';

type ReminderServices = Storage & { reminders: Reminders };

const oneAtATime = createQueue();

/** Makes the phone's pending reminders match the plans. It never asks for permission. */
export function refreshReminders(services: ReminderServices): Promise<void> {
  const { database, reminders, now } = services;
  return oneAtATime(async () => {
    const allowed = (await reminders.getPermission()) === 'granted';
    const due = allowed ? await readDueReminders(services) : [];
    const dueIds = due.map((reminder) => reminder.id);

    const staleIds = (await listReminderIds(database)).filter((id) => !dueIds.includes(id));
    await reminders.cancel(staleIds);
    await removeReminderIds(database, staleIds);

    // The ids are stored first, so that being closed midway leaves none that cannot be cancelled.
    await addReminderIds(database, dueIds);
    for (const reminder of due) {
      if (reminder.instant > now()) await bestEffort(reminders.schedule(reminder));
    }
  });
}

async function readDueReminders({ database, now }: Storage): Promise<Reminder[]> {
  const children = await listChildren(database);
  const plans = await listEveryChildsPlans(database);
  const answered = await listAnsweredItems(database, reminderDates(now()));
  return dueReminders({ children, plans, answered }, now());
}
