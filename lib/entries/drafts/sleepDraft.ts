import { z } from 'zod';
import { optionalText } from '../../text/fields';
import { shiftDate, type LocalDate } from '../../time/dates';
import { clockOf, dateOf, instantOf, type ClockTime, type LoggedTime } from '../../time/loggedTime';
import {
  draftOfDate,
  draftOfTime,
  resolveDraft,
  resolveTime,
  type TimeDraft,
} from '../../time/timeDraft';
import type { EntryContent } from '../entry';
import { sleepTotal } from '../entryWords';
import { looksLikeNap, type Sleep } from '../sleep';
import {
  durationField,
  optionalTime,
  type DraftContext,
  type DraftStart,
  type SharedDraft,
} from './draft';
import { sleepProblems } from './sleepProblems';

export type WakingDraft = { clock: ClockTime | null; minutes: string; original: LoggedTime | null };

/** A sleep's `time` is its bedtime. */
export type SleepDraft = SharedDraft & {
  wakeTime: TimeDraft;
  wakings: WakingDraft[];
  /** Null until the caregiver chooses; the times decide meanwhile. */
  isNap: boolean | null;
  sleptThrough: boolean;
  observation: string;
};

export function sleepDraft(
  { time, note, payload }: DraftStart<'sleep'>,
  today: LocalDate,
): SleepDraft {
  const startsAfterMidnight = time.clock !== null && time.clock < '12:00';
  const endsSameDate = time.date >= today || payload.isNap || startsAfterMidnight;
  const likelyWakeDate = shiftDate(time.date, endsSameDate ? 0 : 1);
  return {
    time,
    note,
    wakeTime: payload.wakeTime ? draftOfTime(payload.wakeTime) : draftOfDate(likelyWakeDate),
    wakings: (payload.nightWakes ?? []).map(({ at, minutes }) => ({
      clock: clockOf(at),
      minutes: String(minutes),
      original: at,
    })),
    isNap: payload.isNap ?? null,
    sleptThrough: payload.sleptThrough ?? false,
    observation: payload.observation ?? '',
  };
}

type DraftTimes = Pick<SleepDraft, 'time' | 'wakeTime' | 'wakings' | 'isNap'>;

export function isDraftANap({ isNap, time, wakeTime }: DraftTimes): boolean {
  const bedtime = resolveDraft(time);
  return isNap ?? (bedtime !== null && looksLikeNap(bedtime, resolveDraft(wakeTime)));
}

/** Null until the times make a sleep. A waking that is half filled in is passed over. */
export function runningTotal(draft: DraftTimes, context: DraftContext): string | null {
  const wakings = draft.wakings.filter(({ clock, minutes }) => clock && minutes);
  const timesAlone = { ...draft, wakings, sleptThrough: false, observation: '', note: '' };
  const sleep = sleepSchema(context).safeParse(timesAlone).data?.content.payload;
  if (!sleep) return null;
  return sleep.wakeTime ? `Total ${sleepTotal(sleep)}` : sleepTotal(sleep);
}

type CheckedSleep = { content: EntryContent<'sleep'> };

export function sleepSchema({ now, locale }: DraftContext): z.ZodType<CheckedSleep, SleepDraft> {
  const waking = z.object({
    clock: z.string().nullable().pipe(z.string('Pick when the waking began.')),
    minutes: durationField(locale),
    original: z.string().nullable(),
  });
  return z
    .object({
      time: optionalTime.pipe(z.string('Pick the bedtime.')),
      wakeTime: optionalTime,
      wakings: z.array(waking),
      isNap: z.boolean().nullable(),
      sleptThrough: z.boolean(),
      observation: optionalText,
      note: optionalText,
    })
    .transform(
      (
        { time: bedtime, wakeTime, wakings, isNap, sleptThrough, observation, note },
        context,
      ): CheckedSleep => {
        const payload: Sleep = {
          bedtime,
          wakeTime,
          nightWakes: wakings.map(({ clock, original, minutes }) => ({
            at: placeWaking(clock, original, bedtime),
            minutes,
          })),
          isNap: isNap ?? looksLikeNap(bedtime, wakeTime),
          sleptThrough,
          observation,
        };
        for (const problem of sleepProblems(payload, now())) {
          context.addIssue({ code: 'custom', ...problem });
        }
        return { content: { type: 'sleep', occurredAt: bedtime, note, payload } };
      },
    );
}

/** A waking is picked by its clock time alone: it is the first such time from bedtime on. */
function placeWaking(
  clock: ClockTime,
  original: LoggedTime | null,
  bedtime: LoggedTime,
): LoggedTime {
  const sameDate = resolveTime(dateOf(bedtime), clock, original ?? bedtime);
  if (instantOf(sameDate) >= instantOf(bedtime)) return sameDate;
  return resolveTime(shiftDate(dateOf(bedtime), 1), clock, original ?? bedtime);
}
