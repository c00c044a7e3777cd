import { inTimeOrder, type Entry } from '../entries/entry';
import { shiftDate, type DateRange } from '../time/dates';
import { napsOf, nightsOf, type SleepPeriod } from './sleepPeriods';

/** One child's entries, sorted and parted once so that each measure walks only its own list. */
export type Log = {
  entries: Entry[];
  meals: Entry<'meal'>[];
  supplements: Entry<'supplement'>[];
  sleeps: Entry<'sleep'>[];
  nights: SleepPeriod[];
  naps: SleepPeriod[];
  behaviors: Entry<'behavior'>[];
  episodes: Entry<'behavior'>[];
  positiveMoments: Entry<'behavior'>[];
  activities: Entry<'activity'>[];
  bowelMovements: Entry<'bowel'>[];
};

export function buildLog(unsorted: Entry[]): Log {
  const entries = inTimeOrder(unsorted);
  const sleeps = entries.filter((entry) => entry.type === 'sleep');
  const behaviors = entries.filter((entry) => entry.type === 'behavior');
  return {
    entries,
    meals: entries.filter((entry) => entry.type === 'meal'),
    supplements: entries.filter((entry) => entry.type === 'supplement'),
    sleeps,
    nights: nightsOf(sleeps),
    naps: napsOf(sleeps),
    behaviors,
    episodes: behaviors.filter((entry) => entry.payload.kind === 'challenging'),
    positiveMoments: behaviors.filter((entry) => entry.payload.kind === 'positive'),
    activities: entries.filter((entry) => entry.type === 'activity'),
    bowelMovements: entries.filter((entry) => entry.type === 'bowel'),
  };
}

/** The dates to read for a range: the night of its first date began on the evening before. */
export function datesBehindRange({ from, to }: DateRange): DateRange {
  return { from: shiftDate(from, -1), to };
}
