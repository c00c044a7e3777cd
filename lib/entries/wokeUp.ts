import { loggedTimeAt } from '../time/loggedTime';
import type { DraftStart } from './drafts/draft';
import { sleepProblems } from './drafts/sleepProblems';
import { startOfEntry } from './drafts/starts';
import type { Entry } from './entry';
import { looksLikeNap, type Sleep } from './sleep';

/** The sleep as "Woke up" would save it, or null when the caregiver has to look at it first. */
export function endSleep(entry: Entry<'sleep'>, now: number): Entry<'sleep'> | null {
  const payload = { ...entry.payload, wakeTime: loggedTimeAt(now) };
  const needsForm = sleepProblems(payload, now).length > 0 || outgrewPreset(payload);
  return needsForm ? null : { ...entry, payload };
}

export function startOfEndedSleep(entry: Entry<'sleep'>, now: number): DraftStart<'sleep'> {
  const ended = { ...entry.payload, wakeTime: loggedTimeAt(now) };
  const payload = outgrewPreset(ended) ? { ...ended, isNap: undefined } : ended;
  return { ...startOfEntry(entry), type: 'sleep', payload };
}

/** A 17:30 bedtime is preset to Nap, and should not become a 13-hour nap by morning. */
function outgrewPreset({ bedtime, wakeTime, isNap }: Sleep): boolean {
  return isNap === looksLikeNap(bedtime, null) && isNap !== looksLikeNap(bedtime, wakeTime);
}
