import { z } from 'zod';
import { ENTRY_TYPES, type EntryType } from '../entries/entry';
import { requiredChoice, requiredName, typedNumber } from '../text/fields';
import type { Locale } from '../text/locale';
import { weekdayOf, type LocalDate } from '../time/dates';
import type { ClockTime } from '../time/loggedTime';

const MAX_LEAD_MINUTES = 120;

/** In the order they are shown. Sunday is 0. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
export const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export type PlanFields = {
  title: string;
  entryType: EntryType;
  timeOfDay: ClockTime;
  weekdays: number[];
  reminderOn: boolean;
  reminderLeadMin: number;
  active: boolean;
};

export type Plan = PlanFields & {
  id: string;
  childId: string;
  /** The day the plan was made, or its weekdays, time or active switch last changed. */
  appliesFrom: LocalDate;
};

export type PlanDraft = Omit<PlanFields, 'entryType' | 'timeOfDay' | 'reminderLeadMin'> & {
  entryType: EntryType | null;
  timeOfDay: ClockTime | null;
  reminderLeadMin: string;
};

export function planDraft(plan?: Plan): PlanDraft {
  return {
    title: plan?.title ?? '',
    entryType: plan?.entryType ?? null,
    timeOfDay: plan?.timeOfDay ?? null,
    weekdays: plan?.weekdays ?? WEEKDAYS,
    reminderOn: plan?.reminderOn ?? false,
    reminderLeadMin: String(plan?.reminderLeadMin ?? 0),
    active: plan?.active ?? true,
  };
}

export function planSchema(locale: Locale): z.ZodType<PlanFields, PlanDraft> {
  const badLead = `Enter whole minutes from 0 to ${MAX_LEAD_MINUTES}.`;
  const leadLimits = z.number(badLead).int(badLead).min(0, badLead).max(MAX_LEAD_MINUTES, badLead);
  return z.object({
    title: requiredName('Give the routine a title.'),
    entryType: requiredChoice(ENTRY_TYPES, 'Choose what this routine logs.'),
    timeOfDay: z.string().nullable().pipe(z.string('Pick a time of day.')),
    weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
    reminderOn: z.boolean(),
    reminderLeadMin: typedNumber(badLead, leadLimits, locale),
    active: z.boolean(),
  });
}

export function isDueOn(plan: Plan, date: LocalDate): boolean {
  return plan.active && date >= plan.appliesFrom && plan.weekdays.includes(weekdayOf(date));
}

export function hasSameSchedule(first: PlanFields, second: PlanFields): boolean {
  return (
    first.active === second.active &&
    first.timeOfDay === second.timeOfDay &&
    WEEKDAYS.every((day) => first.weekdays.includes(day) === second.weekdays.includes(day))
  );
}

export function formatWeekdays(weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) return 'Every day';
  return WEEKDAYS.filter((day) => weekdays.includes(day))
    .map((day) => WEEKDAY_NAMES[day])
    .join(', ');
}
