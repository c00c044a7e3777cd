import type { Child } from '../children/child';
import { dateAt, datesIn, shiftDate, type DateRange, type LocalDate } from '../time/dates';
import { DAY, HOUR, instantAt, MINUTE } from '../time/loggedTime';
import { isDueOn, type Plan } from './plan';
import type { PlanItem } from './planItem';
import { MAX_PENDING_NOTIFICATIONS, type Reminder } from './reminders';

const DAYS_SCHEDULED = 7;
/** Android may hold a reminder this long, so one that has just passed may still be on its way. */
const LONGEST_DELAY = HOUR;

type Routines = { children: Child[]; plans: Plan[]; answered: Pick<PlanItem, 'planId' | 'date'>[] };

/** Reaches over a week past what is scheduled, to find the first reminder that is left out. */
export function reminderDates(now: number): DateRange {
  return { from: dateAt(now - LONGEST_DELAY), to: shiftDate(dateAt(now), 2 * DAYS_SCHEDULED + 1) };
}

/**
 * Every reminder that should be pending, soonest first. The last is a notice to open the app, at
 * the time of the first reminder left out, so that reminders never stop silently.
 */
export function dueReminders(routines: Routines, now: number): Reminder[] {
  const upcoming = unansweredReminders(routines, datesIn(reminderDates(now)))
    .filter((reminder) => reminder.instant > now - LONGEST_DELAY)
    .sort((first, second) => first.instant - second.instant);
  const scheduled = upcoming
    .filter((reminder) => reminder.instant <= now + DAYS_SCHEDULED * DAY)
    .slice(0, MAX_PENDING_NOTIFICATIONS - 1);

  const firstLeftOut = upcoming[scheduled.length];
  return firstLeftOut ? [...scheduled, openAppNotice(firstLeftOut.instant)] : scheduled;
}

function unansweredReminders(
  { children, plans, answered }: Routines,
  dates: LocalDate[],
): Reminder[] {
  return plans.flatMap((plan) => {
    const child = children.find(({ id }) => id === plan.childId);
    if (!child || !plan.reminderOn) return [];
    const answeredDates = answered
      .filter((item) => item.planId === plan.id)
      .map((item) => item.date);
    return dates
      .filter((date) => isDueOn(plan, date) && !answeredDates.includes(date))
      .map((date) => reminderFor(child, plan, date));
  });
}

function reminderFor(child: Child, plan: Plan, date: LocalDate): Reminder {
  const instant = instantAt(date, plan.timeOfDay) - plan.reminderLeadMin * MINUTE;
  return {
    id: `${plan.id}_${instant}`,
    instant,
    title: plan.title,
    body: `Planned for ${child.name}. Tap to log it.`,
    target: { childId: child.id, planId: plan.id, date },
  };
}

function openAppNotice(instant: number): Reminder {
  return {
    id: 'open-app',
    instant,
    title: 'A routine is due',
    body: 'Open Daylark to see it and to keep your reminders coming.',
    target: null,
  };
}
