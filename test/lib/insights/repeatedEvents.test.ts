import { tallyParts } from '../../../lib/insights/barParts';
import { rowFootnote, rowTitle, windowsSentence } from '../../../lib/insights/words/reviewWords';
import { bowel, episode, instant, meal, night } from '../../builders';
import { repeatedOf } from './views';

const episodesAt = (...times) => times.map((at) => episode({ at }));

describe('the events', () => {
  test('of an intensity filter leave out, and count, episodes with none', () => {
    const strong = episode({ intensity: 4 });

    const result = repeatedOf([strong, episode({ intensity: 3 }), episode()], {
      filter: 'Challenging, intensity 4 or more',
    });

    expect(result).toMatchObject({ events: [strong], withoutIntensity: 1 });
  });

  test('of a Bristol band are the bowel movements in it', () => {
    const loose = bowel({ bristol: 6 });

    expect(repeatedOf([loose, bowel({ bristol: 5 })], { filter: 'Bristol 6–7' }).events).toEqual([
      loose,
    ]);
  });

  test('are dated within the range', () => {
    expect(repeatedOf(episodesAt('2026-04-10 23:59', '2026-04-11 00:00')).events).toHaveLength(1);
  });

  test('are close when at most one window apart', () => {
    expect(repeatedOf(episodesAt('Mon 09:00', 'Tue 09:00', 'Wed 09:01')).closeAfterAnother).toBe(1);
  });
});

describe('the windows', () => {
  test('may reach back beyond the range', () => {
    const { rows } = repeatedOf([
      meal({ at: '2026-04-10 18:00' }),
      episode({ at: '2026-04-11 08:00' }),
    ]);

    expect(rows['Any meal'].windows.present).toBe(1);
  });

  test('do not hold their own event', () => {
    expect(repeatedOf([episode()]).rows['Challenging episodes'].windows).toEqual({
      present: 0,
      recorded: 0,
      total: 1,
    });
  });

  test('that start before logging began are counted', () => {
    const result = repeatedOf(episodesAt('Mon 09:00', 'Thu 09:00'), {
      loggingStart: instant('Mon 09:00'),
    });

    expect(result.startBeforeLogging).toBe(1);
  });

  test('count a meal with no ingredients once, however many of them hold it', () => {
    const { groups } = repeatedOf([
      meal({ at: 'Mon 08:00' }),
      meal({ at: 'Fri 08:00' }),
      ...episodesAt('Mon 09:00', 'Mon 10:00'),
    ]);

    expect(groups[0]).toMatchObject({ type: 'meal', blank: 1 });
  });
});

describe('the rows', () => {
  test('say so when a measure was recorded in no window', () => {
    const { rows } = repeatedOf(episodesAt('Mon 09:00', 'Thu 09:00'));

    expect(windowsSentence(rows['Any meal'].windows)).toBe('Not recorded in any of the 2 windows');
  });

  test('leave out a name that is in no window', () => {
    expect(
      repeatedOf([episode({ at: 'Mon 09:00' }), meal({ at: 'Fri 08:00', ingredients: ['milk'] })])
        .rows,
    ).not.toHaveProperty('milk');
  });

  test('are ordered by their count, then by name', () => {
    const meals = [
      meal({ at: 'Mon 08:00', ingredients: ['rice', 'Egg', 'apple'] }),
      meal({ at: 'Thu 08:00', ingredients: ['rice'] }),
    ];

    const { groups } = repeatedOf([...meals, ...episodesAt('Mon 09:00', 'Thu 09:00')]);

    expect(groups[0].rows.map(rowTitle)).toEqual(['Any meal', 'rice', 'apple', 'Egg']);
  });

  test('average the mean night of each window that has one', () => {
    const nights = [night('Mon 21:00', 'Tue 07:00'), night('Tue 23:00', 'Wed 07:00')];

    const { rows } = repeatedOf([...nights, ...episodesAt('Tue 09:00', 'Wed 09:00', 'Sat 09:00')], {
      hours: 48,
    });

    expect(rowFootnote(rows['Night sleep'], 48)).toBe(
      'Average night: 9 h 30 min, over 2 recorded windows',
    );
  });

  test.each([
    [24, 'Whole range: present in 1 of 29 days, recorded in 2 of 29'],
    [48, 'Whole range: present in 2 of 28 two-day stretches, recorded in 3 of 28'],
    [72, 'Whole range: present in 3 of 27 three-day stretches, recorded in 4 of 27'],
  ])('for %i hours give the whole range before today', (hours, sentence) => {
    const meals = [
      meal({ at: 'Mon 08:00', ingredients: ['milk'] }),
      meal({ at: 'Tue 08:00', ingredients: ['rice'] }),
      meal({ at: 'Sun 08:00', ingredients: ['milk'] }),
    ];

    const { rows } = repeatedOf([...meals, episode({ at: 'Mon 09:00' })], { hours });

    expect(rowFootnote(rows.milk, hours)).toBe(sentence);
  });
});

describe('the bar', () => {
  test('has one part for each of a few windows', () => {
    const parts = tallyParts({ present: 2, recorded: 3, total: 4 }, 300);

    expect(parts.map((part) => part.state)).toEqual([
      'present',
      'present',
      'noneLogged',
      'notRecorded',
    ]);
  });

  test('still shows one unrecorded window in a thousand', () => {
    const [, unrecorded] = tallyParts({ present: 999, recorded: 999, total: 1000 }, 300);

    expect(unrecorded.width).toBeGreaterThan(4);
  });
});
