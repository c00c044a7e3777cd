import { instantOf, MINUTE, minutesBetween } from '../../time/loggedTime';
import type { Waking } from '../entry';
import { MAX_SLEEP_HOURS, sleepEnd, type Sleep } from '../sleep';
import { isTooFarAhead } from './draft';

/** The path names a field of the sleep form. */
type Problem = { path: (string | number)[]; message: string };

export function sleepProblems(sleep: Sleep, now: number): Problem[] {
  const problems: Problem[] = [];
  if (isTooFarAhead(sleep.bedtime, now)) {
    problems.push({ path: ['time'], message: 'Bedtime is in the future. Check its date.' });
  }
  const aboutWakeTime = wakeTimeProblem(sleep, now);
  if (aboutWakeTime) problems.push({ path: ['wakeTime'], message: aboutWakeTime });
  // Wakings cannot be judged against times that are wrong themselves.
  if (problems.length > 0) return problems;

  sleep.nightWakes.forEach((waking, index) => {
    const message = wakingProblem(waking, sleep.nightWakes.slice(0, index), sleep, now);
    if (message) problems.push({ path: ['wakings', index, 'clock'], message });
  });
  return problems;
}

function wakeTimeProblem({ bedtime, wakeTime }: Sleep, now: number): string | null {
  if (wakeTime === null) return null;
  const minutes = minutesBetween(bedtime, wakeTime);
  if (minutes <= 0) return 'Wake time must be after bedtime. Check both dates.';
  if (minutes > MAX_SLEEP_HOURS * 60) {
    return `Wake time can be at most ${MAX_SLEEP_HOURS} hours after bedtime. When did they wake?`;
  }
  return isTooFarAhead(wakeTime, now)
    ? 'Wake time is in the future. Leave it blank while they sleep.'
    : null;
}

function wakingProblem(
  waking: Waking,
  listedAbove: Waking[],
  sleep: Sleep,
  now: number,
): string | null {
  const start = instantOf(waking.at);
  const end = wakingEnd(waking);
  if (sleep.sleptThrough) return 'A sleep marked “Slept through” can’t have a waking.';
  if (start < instantOf(sleep.bedtime) || end > sleepEnd(sleep)) {
    return 'A waking must start and end between bedtime and wake time.';
  }
  if (isTooFarAhead(waking.at, now)) return 'This waking is in the future.';
  const overlaps = listedAbove.some(
    (other) => start < wakingEnd(other) && instantOf(other.at) < end,
  );
  return overlaps ? 'This waking overlaps another one.' : null;
}

function wakingEnd({ at, minutes }: Waking): number {
  return instantOf(at) + minutes * MINUTE;
}
