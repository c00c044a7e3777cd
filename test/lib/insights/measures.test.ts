import { canCompare, measure } from '../../../lib/insights/measures';
import {
  activity,
  bowel,
  episode,
  meal,
  MON,
  nap,
  night,
  supplement,
  TUE,
  waking,
} from '../../builders';
import { EPISODES, MILK, NIGHT_SLEEP, NIGHT_WAKINGS, read } from './views';

describe('names', () => {
  test.each([' MILK ', 'milk', 'ｍｉｌｋ'])('"%s" is milk', (spelling) => {
    expect(read(MILK, [meal({ ingredients: [spelling] })]).state).toBe('present');
  });

  test('oat milk is not milk', () => {
    expect(read(MILK, [meal({ ingredients: ['oat milk'] })]).state).toBe('noneLogged');
  });

  test('a name listed twice in one entry counts once', () => {
    expect(read(MILK, [meal({ ingredients: ['milk', 'Milk'] })]).value).toBe(1);
  });

  test('free text is never searched for meaning', () => {
    expect(read(MILK, [meal({ name: 'Milk', note: 'milk' })]).state).toBe('notRecorded');
  });

  test('a supplement is none logged on a day that names only others', () => {
    expect(read(measure('namedSupplement', 'Iron'), [supplement({ name: 'Zinc' })]).state).toBe(
      'noneLogged',
    );
  });

  test('a named activity adds up its own minutes', () => {
    const entries = [
      activity({ durationMin: 30 }),
      activity({ durationMin: 15 }),
      activity({ name: 'Drawing' }),
    ];

    expect(read(measure('namedActivity', 'swimming'), entries).value).toBe(45);
  });
});

describe('nights', () => {
  test.each([
    ['Mon 11:59', MON],
    ['Mon 12:00', TUE],
  ])('a night that starts at %s is dated %s', (bedtime, date) => {
    expect(read(NIGHT_SLEEP, [night(bedtime, 'Mon 18:00')], date).state).toBe('present');
  });

  test('wakings are taken off the total', () => {
    const sleep = night('Mon 21:00', 'Tue 07:00', {
      nightWakes: [waking('Tue 01:15', 20), waking('Tue 04:40', 10)],
    });

    expect(read(NIGHT_SLEEP, [sleep], TUE).value).toBe(9 * 60 + 30);
  });

  test('pieces that touch have no break between them', () => {
    const pieces = [night('Mon 20:00', 'Mon 23:00'), night('Mon 23:00', 'Tue 06:00')];

    expect(read(NIGHT_WAKINGS, pieces, TUE).state).toBe('notRecorded');
  });

  test('a break wins over "Slept through" on both pieces', () => {
    const marked = { sleptThrough: true };
    const pieces = [
      night('Mon 20:00', 'Mon 23:00', marked),
      night('Tue 00:00', 'Tue 06:00', marked),
    ];

    expect(read(NIGHT_WAKINGS, pieces, TUE).state).toBe('present');
  });

  test('a nap in progress is not recorded', () => {
    expect(read(measure('naps'), [nap('Mon 13:00')]).state).toBe('notRecorded');
  });
});

test('a Bristol 1 and a 7 are not two 4s', () => {
  expect(read(measure('bristol3to5'), [bowel({ bristol: 1 }), bowel({ bristol: 7 })]).state).toBe(
    'noneLogged',
  );
});

test('a day of episodes says nothing about positive moments', () => {
  expect(read(measure('positiveMoments'), [episode()]).state).toBe('notRecorded');
});

test('positive moments are never set against episodes', () => {
  expect(canCompare(measure('positiveMoments'), EPISODES)).toBe(false);
});

test('naps may be compared with the night', () => {
  expect(canCompare(measure('naps'), NIGHT_SLEEP)).toBe(true);
});
