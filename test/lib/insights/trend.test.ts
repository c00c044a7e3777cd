import { listChoices, openingSelection, withOutcome } from '../../../lib/insights/choices';
import { buildLog } from '../../../lib/insights/log';
import { measure } from '../../../lib/insights/measures';
import { buildTrend } from '../../../lib/insights/trend';
import { comparisonWords } from '../../../lib/insights/words/comparisonWords';
import { daySentence, seriesSummary } from '../../../lib/insights/words/seriesWords';
import {
  activity,
  bowel,
  episode,
  LOCALE,
  meal,
  night,
  positiveMoment,
  supplement,
  TUE,
} from '../../builders';
import { axisOf, comparisonOf, dayOf, EPISODES, MILK, NIGHT_SLEEP, seriesOf } from './views';

const milk = (at) => meal({ at, ingredients: ['Milk'] });
const oats = (at) => meal({ at, ingredients: ['Oats'] });

describe('a series', () => {
  test('counts today as recorded, and keeps it out of the average', () => {
    expect(seriesOf(EPISODES, [episode({ at: 'Sun 09:00' })])).toMatchObject({
      recordedDays: 1,
      average: null,
    });
  });

  test('names the days with only positive moments in its base', () => {
    const series = seriesOf(EPISODES, [
      episode({ at: 'Mon 09:00' }),
      positiveMoment({ at: 'Tue 09:00' }),
    ]);

    expect(seriesSummary(series, LOCALE)).toContain(
      'over 2 recorded days (1 with only positive moments)',
    );
  });

  test('of a Bristol band never reads as no bowel movements', () => {
    const series = seriesOf(measure('bristol1to2'), [bowel({ bristol: 4 })]);

    expect(seriesSummary(series, LOCALE)).toContain('0.0 type 1–2 movements logged a day');
  });

  test('explains a gap that a blank field left', () => {
    expect(daySentence(MILK, dayOf(MILK, [meal()]), LOCALE)).toBe(
      'Not recorded. 1 meal had no ingredients listed.',
    );
  });

  test('explains a gap that a sleep in progress left', () => {
    expect(
      daySentence(NIGHT_SLEEP, dayOf(NIGHT_SLEEP, [night('Mon 21:00')], TUE), LOCALE),
    ).toContain('in progress');
  });
});

describe('a comparison', () => {
  function milkAgainstEpisodes(entries) {
    return comparisonWords(MILK, EPISODES, comparisonOf(MILK, EPISODES, entries), LOCALE).result;
  }

  test("pairs Monday's supplement with the night dated Tuesday", () => {
    const entries = [
      night('Mon 00:00', 'Mon 06:00'),
      supplement({ at: 'Mon 19:00' }),
      night('Mon 21:00', 'Tue 07:00'),
    ];

    const { upper } = comparisonOf(measure('namedSupplement', 'Vitamin D'), NIGHT_SLEEP, entries);

    expect(upper.outcome.mean).toBe(10 * 60);
  });

  test('makes no pair with the night dated today', () => {
    expect(
      comparisonOf(MILK, NIGHT_SLEEP, [milk('Sat 18:00'), night('Sat 21:00', 'Sun 07:00')]),
    ).toMatchObject({ pairs: 5, bothRecorded: 0 });
  });

  test('puts a day whose factor is not recorded on neither side', () => {
    const comparison = comparisonOf(MILK, EPISODES, [
      milk('Mon 08:00'),
      episode({ at: 'Tue 09:00' }),
    ]);

    expect(comparison).toMatchObject({ upper: { days: 1 }, lower: { days: 0, outcome: null } });
  });

  test('puts a day that is exactly at the mean on the lower side', () => {
    const entries = [
      activity({ at: 'Mon 10:00', durationMin: 10 }),
      activity({ at: 'Tue 10:00', durationMin: 20 }),
      activity({ at: 'Wed 10:00', durationMin: 30 }),
    ];

    expect(comparisonOf(measure('activities'), EPISODES, entries)).toMatchObject({
      splitAt: 20,
      upper: { days: 1 },
      lower: { days: 2 },
    });
  });

  test('gives no average to a side whose outcome was never recorded', () => {
    const { sides } = milkAgainstEpisodes([
      milk('Mon 08:00'),
      episode({ at: 'Mon 09:00' }),
      oats('Tue 08:00'),
    ]);

    expect(sides[1]).toMatchObject({ mean: null, base: 'Behavior recorded on 0 of 1 day.' });
  });

  test.each([
    [['Mon', 'Tue', 'Wed', 'Thu'], true],
    [['Mon', 'Tue', 'Wed', 'Thu', 'Fri'], false],
  ])('with an outcome on %j, "Few days" is %s', (days, isFew) => {
    const entries = days.flatMap((day) => [milk(`${day} 08:00`), episode({ at: `${day} 09:00` })]);

    expect(milkAgainstEpisodes([...entries, oats('Sat 08:00')]).sides[0].hasFewDays).toBe(isFew);
  });

  test('says why there is nothing to compare when one side is empty', () => {
    expect(milkAgainstEpisodes([milk('Mon 08:00')]).nothingToCompare).toContain(
      'logged on every recorded day',
    );
  });

  test('of one factor is the same beside a factor that is never recorded', () => {
    const entries = [milk('Mon 08:00'), oats('Tue 08:00'), episode({ at: 'Mon 09:00' })];

    const { factors } = buildTrend(
      buildLog(entries),
      { factors: [MILK, measure('naps')], outcome: EPISODES },
      axisOf(),
    );

    expect(factors[0].comparison).toEqual(comparisonOf(MILK, EPISODES, entries));
  });
});

describe('the choices', () => {
  const choicesOf = (entries) => listChoices(buildLog(entries), axisOf());

  test('show a name once, in its most recent spelling', () => {
    const choices = choicesOf([
      meal({ at: 'Tue 08:00', ingredients: ['MILK'] }),
      milk('Mon 08:00'),
    ]);

    expect(choices.map((choice) => choice.measure.name).filter(Boolean)).toEqual(['MILK']);
  });

  test('open on a pair that has data', () => {
    const choices = choicesOf([activity(), night('Mon 21:00', 'Tue 07:00')]);

    expect(openingSelection(choices, 1)).toEqual({
      factors: [measure('activities')],
      outcome: NIGHT_SLEEP,
    });
  });

  test('do not open on one episode when there are more nights to show', () => {
    const choices = choicesOf([
      episode(),
      night('Mon 21:00', 'Tue 07:00'),
      night('Tue 21:00', 'Wed 07:00'),
    ]);

    expect(openingSelection(choices, 1).outcome).toEqual(NIGHT_SLEEP);
  });

  test('replace a factor that is of the same type as a new outcome', () => {
    const selection = withOutcome(
      { factors: [NIGHT_SLEEP], outcome: EPISODES },
      NIGHT_SLEEP,
      choicesOf([meal()]),
    );

    expect(selection.factors).toEqual([measure('meals')]);
  });
});
