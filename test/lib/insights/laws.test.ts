import * as fc from 'fast-check';
import { loadDay } from '../../../lib/day/dayDb';
import { sleepDate } from '../../../lib/entries/sleep';
import { chartMarks } from '../../../lib/insights/chartMarks';
import { loadTrendLog } from '../../../lib/insights/insightsDb';
import { MEASURES } from '../../../lib/insights/measures';
import { MINA, plan, SUN, THEO } from '../../builders';
import { fakePhone } from '../../fakePhone';
import { anyDate, anyHours, anyLog, anyMeasure } from './arbitraries';
import { axisOf, read, repeatedOf, reviewOf, seriesOf } from './views';

fc.configureGlobal({ seed: 20260504, numRuns: 150 });

function storedWeek(phone) {
  return loadTrendLog(phone.database, MINA.id, 7, SUN);
}

test('present ≤ recorded ≤ total, in windows and over the whole range', () => {
  fc.assert(
    fc.property(anyLog, anyHours, (entries, hours) => {
      const tallies = Object.values(repeatedOf(entries, { hours }).rows).flatMap((row) => [
        row.windows,
        row.wholeRange,
      ]);

      for (const { present, recorded, total } of tallies.filter(Boolean)) {
        expect(present).toBeLessThanOrEqual(recorded);
        expect(recorded).toBeLessThanOrEqual(total);
      }
    }),
  );
});

test('an entry of another type changes no measure', () => {
  fc.assert(
    fc.property(anyLog, anyMeasure, (entries, measure) => {
      const ownType = entries.filter((entry) => entry.type === MEASURES[measure.kind].type);

      expect(seriesOf(measure, entries)).toEqual(seriesOf(measure, ownType));
    }),
  );
});

test("another child's entries change nothing", async () => {
  await fc.assert(
    fc.asyncProperty(anyLog, anyLog, async (entries, others) => {
      const theos = others.map((entry) => ({ ...entry, childId: THEO.id }));
      const withSibling = await fakePhone({
        children: [MINA, THEO],
        entries: [...entries, ...theos],
      });

      expect(await storedWeek(withSibling)).toEqual(await storedWeek(await fakePhone({ entries })));
    }),
    { numRuns: 25 },
  );
});

test('deleting every entry dated to a day makes a gap, never a 0', () => {
  fc.assert(
    fc.property(anyLog, anyMeasure, anyDate, (entries, measure, date) => {
      const kept = entries.filter(
        (entry) => (entry.type === 'sleep' ? sleepDate(entry.payload) : entry.date) !== date,
      );

      expect(read(measure, kept, date)).toEqual({ state: 'notRecorded' });
    }),
  );
});

test('adding empty days changes no average', () => {
  fc.assert(
    fc.property(anyLog, anyMeasure, (entries, measure) => {
      expect(seriesOf(measure, entries, axisOf(90)).average).toEqual(
        seriesOf(measure, entries, axisOf(7)).average,
      );
    }),
  );
});

test('the order of saving changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyLog, async (entries) => {
      const backwards = await fakePhone({ entries: [...entries].reverse() });

      expect(await storedWeek(backwards)).toEqual(await storedWeek(await fakePhone({ entries })));
    }),
    { numRuns: 25 },
  );
});

test('browsing dates changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyLog, fc.array(anyDate), async (entries, dates) => {
      const phone = await fakePhone({ entries, plans: [plan()] });
      const before = await storedWeek(phone);

      for (const date of dates) await loadDay(phone, MINA.id, date);

      expect(await storedWeek(phone)).toEqual(before);
    }),
    { numRuns: 25 },
  );
});

test('a measure is none logged only if the table says that it can be', () => {
  fc.assert(
    fc.property(anyLog, anyMeasure, (entries, measure) => {
      fc.pre(!MEASURES[measure.kind].canBeNoneLogged);

      expect(seriesOf(measure, entries).days.map((day) => day.reading.state)).not.toContain(
        'noneLogged',
      );
    }),
  );
});

test('no line crosses a gap', () => {
  fc.assert(
    fc.property(anyLog, anyMeasure, (entries, measure) => {
      const { lines, gaps } = chartMarks(seriesOf(measure, entries), 700, 100);

      const crossing = lines.filter(({ from, to }) =>
        gaps.some((gap) => from.x < gap.x + gap.width && gap.x < to.x),
      );

      expect(crossing).toEqual([]);
    }),
  );
});

test('a repeated count can be checked by hand against the event reviews', () => {
  fc.assert(
    fc.property(anyLog, anyHours, (entries, hours) => {
      const { events, rows } = repeatedOf(entries, { hours });

      const reviews = events.map((event) =>
        reviewOf(
          event,
          entries.filter((entry) => entry !== event),
          { hours },
        ),
      );

      expect(reviews.filter((review) => review.lane('behavior').items.length > 0)).toHaveLength(
        rows['Challenging episodes'].windows.recorded,
      );
      expect(reviews.filter((review) => review.nightWakings === 'present')).toHaveLength(
        rows['Night wakings'].windows.present,
      );
    }),
  );
});
