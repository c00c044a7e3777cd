import { z } from 'zod';
import { optionalText, typedNumber } from '../../text/fields';
import type { Locale } from '../../text/locale';
import { instantOf, MINUTE, type LoggedTime } from '../../time/loggedTime';
import { resolveDraft, type TimeDraft } from '../../time/timeDraft';
import type { EntryContent, EntryType, Payloads } from '../entry';

const MAX_MINUTES_AHEAD = 5;
const MAX_DURATION_MINUTES = 1440;

/** What checking a form depends on, besides the form. */
export type DraftContext = { now: () => number; locale: Locale };

/** What a form opens with: a whole entry, a routine's usual values, or only a time. */
export type DraftStart<Type extends EntryType = EntryType> = {
  [Each in Type]: {
    type: Each;
    time: TimeDraft;
    note: string;
    payload: Partial<Payloads[Each]>;
    /** Stands in for a name that the payload lacks. */
    planTitle?: string;
  };
}[Type];

export type SharedDraft = { time: TimeDraft; note: string };

/** What a checked form gives. A photo that was just taken is not in the photo folder yet. */
export type CheckedEntry = { content: EntryContent; newPhotoUri?: string };

export function isTooFarAhead(time: LoggedTime, now: number): boolean {
  return instantOf(time) > now + MAX_MINUTES_AHEAD * MINUTE;
}

export const optionalTime = z.custom<TimeDraft>().transform(resolveDraft);

type SharedFields = { time: z.ZodType<LoggedTime, TimeDraft>; note: typeof optionalText };

export function sharedFields({ now }: DraftContext): SharedFields {
  const pastTime = z
    .string('Pick a time.')
    .refine(
      (time) => !isTooFarAhead(time, now()),
      'That time is in the future. Check the date and time.',
    );
  return { time: optionalTime.pipe(pastTime), note: optionalText };
}

/** Whatever is not one of the shared fields is the entry's payload. */
export function asEntry<
  Type extends EntryType,
  Fields extends { time: LoggedTime; note: string | null },
>(
  type: Type,
  { time, note, ...payload }: Fields,
): {
  content: Omit<EntryContent, 'type' | 'payload'> & {
    type: Type;
    payload: Omit<Fields, keyof SharedDraft>;
  };
} {
  return { content: { type, occurredAt: time, note, payload } };
}

export function durationField(locale: Locale): z.ZodType<number, string> {
  const outOfRange = `Enter from 1 to ${MAX_DURATION_MINUTES} minutes.`;
  const limits = z
    .number(outOfRange)
    .min(1, outOfRange)
    .max(MAX_DURATION_MINUTES, outOfRange)
    .int('Enter whole minutes.');
  return typedNumber('Enter the minutes.', limits, locale);
}
