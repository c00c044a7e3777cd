import { counted, withoutBlanks } from '../../text/phrases';
import { MINUTE } from '../../time/loggedTime';
import { formatDuration } from '../../time/timeWords';
import type { Lane, ReviewItem } from '../eventReview';
import type { MeasureKind } from '../measures';
import type { State, Tally } from '../reading';
import type { RepeatedEvents, RepeatedRow } from '../repeatedEvents';
import type { Window, WindowHours } from '../windows';
import { measureLabel } from './measureWords';

export const NIGHT_WAKINGS_WORDS: Record<State, string> = {
  present: 'Night wakings: logged.',
  noneLogged: 'Night wakings: none logged, marked “Slept through”.',
  notRecorded: 'Night wakings: not recorded.',
};

export function laneWords({ items }: Lane): string {
  if (items.length === 0) return 'Not recorded';
  const notCounted = items.filter((item) => item.notCounted).length;
  const logged = items.length - notCounted;
  return withoutBlanks([
    logged > 0 && `${logged} logged`,
    notCounted > 0 && `${notCounted} not counted`,
  ]).join(', ');
}

export function timeBeforeWords({ entry, end, notCounted }: ReviewItem, window: Window): string {
  const began = before(entry.instant, window);
  if (notCounted === 'inProgress') return `Began ${began}. Not counted: in progress`;
  if (notCounted === 'endedAfter') return `Began ${began}. Not counted: ended after`;
  return entry.type === 'sleep' ? `Ended ${before(end, window)}` : began;
}

function before(instant: number, window: Window): string {
  return instant === window.end
    ? 'at the same time'
    : `${formatDuration((window.end - instant) / MINUTE)} before`;
}

/** Under the heading "Meals", a row of the same name would say nothing. */
const ANY_OF_TYPE: Partial<Record<MeasureKind, string>> = {
  meals: 'Any meal',
  supplements: 'Any supplement',
  activities: 'Any activity',
  bowelMovements: 'Any bowel movement',
};

export function rowTitle({ measure }: RepeatedRow): string {
  return ANY_OF_TYPE[measure.kind] ?? measureLabel(measure);
}

export function windowsSentence({ present, recorded, total }: Tally): string {
  if (recorded === 0)
    return total === 1
      ? 'Not recorded in the 1 window'
      : `Not recorded in any of the ${total} windows`;
  return `present in ${present} of ${counted(total, 'window')}, recorded in ${recorded} of ${total}`;
}

/** The line under a row's count: how often it turns up anyway, or the average night. */
export function rowFootnote(
  { wholeRange, meanMinutes, windows }: RepeatedRow,
  hours: WindowHours,
): string | null {
  if (meanMinutes !== null) {
    return `Average night: ${formatDuration(meanMinutes)}, over ${counted(windows.recorded, 'recorded window')}`;
  }
  if (wholeRange === null) return null;
  const { present, recorded, total } = wholeRange;
  const stretches = hours === 24 ? 'days' : `${hours / 24}-day stretches`;
  return `Whole range: present in ${present} of ${total} ${stretches}, recorded in ${recorded} of ${total}`;
}

export function repeatedNotes(result: RepeatedEvents, hours: WindowHours): string[] {
  const { withoutIntensity, closeAfterAnother, startBeforeLogging } = result;
  return withoutBlanks([
    withoutIntensity > 0 && `Left out: ${counted(withoutIntensity, 'episode')} had no intensity.`,
    closeAfterAnother > 0 &&
      `${counted(closeAfterAnother, 'event')} came within ${hours} hours of the one before, so one entry can count more than once.`,
    startBeforeLogging > 0 &&
      `${counted(startBeforeLogging, 'window starts', 'windows start')} before logging began.`,
  ]);
}
