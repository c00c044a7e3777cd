import * as fc from 'fast-check';
import { anyLog, anyMeasure } from '../lib/insights/arbitraries';
import { repeatedOf, seriesOf } from '../lib/insights/views';

// zones.test.ts runs this in a process of its own for each zone.
const cases = fc.sample(fc.tuple(anyLog, anyMeasure), { seed: 20260710, numRuns: 40 });

console.log(
  JSON.stringify(
    cases.map(([entries, measure]) => [
      seriesOf(measure, entries),
      repeatedOf(entries, { hours: 48 }).groups,
    ]),
  ),
);
