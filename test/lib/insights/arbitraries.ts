import * as fc from 'fast-check';
import { sleepsOverlap } from '../../../lib/entries/sleep';
import { measure, MEASURE_KINDS } from '../../../lib/insights/measures';
import { HOUR, loggedTimeAt } from '../../../lib/time/loggedTime';
import {
  activity,
  bowel,
  episode,
  instant,
  meal,
  night,
  positiveMoment,
  supplement,
} from '../../builders';
import { axisOf } from './views';

export const anyDate = fc.constantFrom(...axisOf().dates);
export const anyHours = fc.constantFrom(24, 48, 72);

const NAMED_KINDS = ['ingredient', 'namedSupplement', 'namedActivity'];

export const anyMeasure = fc
  .constantFrom(...MEASURE_KINDS)
  .map((kind) => measure(kind, NAMED_KINDS.includes(kind) ? 'one' : null));

const name = fc.constantFrom('one', 'ONE', 'two');

/** Few clock times, so that entries often share a minute or sit on the edge of a window. */
const at = fc
  .tuple(
    anyDate,
    fc.constantFrom('00:00', '03:00', '11:59', '12:00', '20:00', '23:59'),
    fc.constantFrom('+02:00', '+02:00', '-07:00', '+12:00'),
  )
  .map((parts) => parts.join(' '));

const anySleep = fc
  .record({
    at,
    hours: fc.option(fc.integer({ min: 2, max: 11 })),
    isNap: fc.boolean(),
    wakings: fc.constantFrom('one', 'none', 'blank'),
  })
  .map(({ at: bedtime, hours, isNap, wakings }) =>
    night(bedtime, null, {
      isNap,
      wakeTime: hours && loggedTimeAt(instant(bedtime) + hours * HOUR),
      sleptThrough: wakings === 'none',
      nightWakes:
        wakings === 'one' ? [{ at: loggedTimeAt(instant(bedtime) + HOUR), minutes: 10 }] : [],
    }),
  );

const anyEntry = fc.oneof(
  fc.record({ at, ingredients: fc.array(name, { maxLength: 2 }) }).map(meal),
  fc.record({ at, name }).map(supplement),
  fc.record({ at, intensity: fc.option(fc.integer({ min: 1, max: 5 })) }).map(episode),
  fc.record({ at }).map(positiveMoment),
  fc.record({ at, name }).map(activity),
  fc.record({ at, bristol: fc.integer({ min: 1, max: 7 }) }).map(bowel),
  anySleep,
);

export const anyLog = fc
  .array(anyEntry, { maxLength: 60, size: 'max' })
  .map(withoutOverlappingSleeps);

function withoutOverlappingSleeps(entries) {
  return entries.filter(
    (entry, index) =>
      entry.type !== 'sleep' ||
      !entries
        .slice(0, index)
        .some((other) => other.type === 'sleep' && sleepsOverlap(entry, other)),
  );
}
