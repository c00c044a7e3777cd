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
  noneLogged:
    'Night wakings: none logged in the nights counted. At least one is marked “Slept through”.',
  notRecorded: 'Night wakings: not recorded in any night counted.',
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
  if (entry.type !== 'sleep') return began;
  if (!notCounted) return `Ended ${before(end, window)}`;

  const reason = notCounted === 'inProgress' ? 'is in progress' : 'ended after';
  return `Began ${began}. Not counted: the ${entry.payload.isNap ? 'nap' : 'night'} ${reason}`;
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
  if (recorded === 0 && total === 1) return 'Not recorded in the 1 window';
  if (recorded === 0) return `Not recorded in any of the ${total} windows`;
  return `present in ${present} of ${counted(total, 'window')}, recorded in ${recorded} of ${total}`;
}

const STRETCH_NAMES: Record<WindowHours, string> = {
  24: 'days',
  48: 'two-day stretches',
  72: 'three-day stretches',
};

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
  if (recorded === 0) return 'Whole range: not recorded';
  return `Whole range: present in ${present} of ${total} ${STRETCH_NAMES[hours]}, recorded in ${recorded} of ${total}`;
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
