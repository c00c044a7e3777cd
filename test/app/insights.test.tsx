import { fireEvent, screen, within } from '@testing-library/react-native';
import { episode, meal, MINA, night, positiveMoment, THEO } from '../builders';
import {
  choose,
  openApp,
  openInsight,
  openSubscribed,
  openTab,
  press,
  save,
  shown,
  type,
} from './driver';

test("the home shows each type's coverage", async () => {
  await openApp({ entries: [meal({ at: 'Mon 08:00' }), meal({ at: 'Tue 08:00' })] });

  await openTab('Insights');

  expect(await shown('2 of 30 days recorded')).toBeVisible();
});

test.each([
  ['Trend', /Log an episode or a positive moment to see it here/],
  ['Multi-factor', /Log a meal to see it here/],
  ['Event review', /no entries up to this day/],
  ['Repeated events', 'No matching events recorded'],
])('%s of an empty log says what is missing, and draws no chart', async (view, sentence) => {
  await openSubscribed();

  await openInsight(view);

  expect(await shown(sentence)).toBeVisible();
  expect(screen.queryByLabelText(/^Chart of/)).toBeNull();
});

test.each(['Trend', 'Multi-factor', 'Repeated events'])(
  '%s carries the "patterns, not causes" note',
  async (view) => {
    await openSubscribed();

    await openInsight(view);

    expect(await shown(/patterns, not causes/)).toBeVisible();
  },
);

test('"How to read this" says how to record a day without an episode', async () => {
  await openApp();

  await openInsight('How to read this');

  expect(await shown(/^Log a positive moment/)).toBeVisible();
});

describe('Trend', () => {
  async function touchMonday() {
    await openInsight('Trend');
    await choose('7 days');
    fireEvent.press(await screen.findByLabelText(/^Chart of Challenging episodes: . of 7/), {
      nativeEvent: { pageX: 0 },
    });
  }

  test('draws an episode, a recorded 0 and a gap as three shapes', async () => {
    await openApp({ entries: [episode({ at: 'Sat 09:00' }), positiveMoment({ at: 'Sun 09:00' })] });

    await openInsight('Trend');

    const chart = within(await screen.findByLabelText(/^Chart of Challenging episodes/));
    expect(['dot', 'ring', 'hatching'].map((mark) => chart.getAllByTestId(mark).length)).toEqual([
      1, 1, 1,
    ]);
  });

  test('finds one of 200 ingredients by search', async () => {
    await openApp({
      entries: [meal({ ingredients: Array.from({ length: 200 }, (_, index) => `Food ${index}`) })],
    });
    await openInsight('Trend');

    await press('Factor');
    await type('Search', ' FOOD 99');
    await choose('Food 99');

    expect(await screen.findByLabelText(/^Chart of Food 99/)).toBeVisible();
  });

  test('says why a touched day is not recorded', async () => {
    await openApp({ entries: [episode({ at: 'Sat 09:00' })] });

    await touchMonday();

    expect(await shown(/^Challenging episodes: Not recorded/)).toBeVisible();
  });

  test("fills Monday's missing night with a sleep from Sunday evening", async () => {
    await openApp({ entries: [episode({ at: 'Sat 09:00' }), night('Fri 21:00', 'Sat 07:00')] });
    await touchMonday();

    await press('Log the night from 3 May');
    await type('Bedtime', '21:00');
    await type('Wake time', '06:00');
    await save();

    expect(await shown('Night sleep: 9 h logged.')).toBeVisible();
  });

  test("leads to a day's Timeline, where its gap is filled", async () => {
    await openApp({ entries: [episode({ at: 'Sat 09:00' })] });
    await touchMonday();

    await press('Open this day');
    await press('Add behavior');
    await choose('Positive moment');
    await save();
    await shown('Monday');
    await press('Back');

    expect(await shown('2 of 7 days recorded')).toBeVisible();
  });
});

test('Multi-factor takes four factors and no more', async () => {
  await openSubscribed();
  await openInsight('Multi-factor');

  for (const factor of ['Naps', 'Night sleep']) {
    await press('Add a factor');
    await choose(factor);
  }

  expect(screen.getAllByLabelText(/^Factor:/)).toHaveLength(4);
  expect(screen.queryByText('Add a factor')).toBeNull();
});

describe('Event review', () => {
  const entries = [meal({ at: 'Mon 12:00' }), episode({ at: 'Mon 15:00' })];

  async function reviewFromItsEntry() {
    await openApp({ children: [MINA, THEO], entries });
    await press('Challenging episode');
    await press('Review what came before');
  }

  test('is reached from an entry', async () => {
    await reviewFromItsEntry();

    expect(await shown('3 h before')).toBeVisible();
  });

  test('opens each entry that it lists', async () => {
    await reviewFromItsEntry();

    await press('Lunch');

    expect(await screen.findByLabelText('Meal name')).toHaveDisplayValue('Lunch');
  });

  test('drops its event on a switch of child', async () => {
    await reviewFromItsEntry();

    await press('Switch child');
    await choose('Theo');

    expect(await shown('Nothing recorded')).toBeVisible();
  });

  test('can list entries from any past date', async () => {
    await openApp({ entries: [...entries, meal({ at: '2019-03-01 08:00', name: 'Long ago' })] });
    await openInsight('Event review');

    await type('List runs back from', '2019-03-01');

    await shown('Long ago');
    expect(screen.queryByText('Lunch')).toBeNull();
  });
});

describe('Repeated events', () => {
  test('draws a listed, an unlisted and an unrecorded window as three shapes', async () => {
    const meals = [
      meal({ at: 'Mon 12:00', ingredients: ['milk'] }),
      meal({ at: 'Wed 12:00', ingredients: ['rice'] }),
    ];
    const episodes = ['Mon 15:00', 'Wed 15:00', 'Fri 15:00'].map((at) => episode({ at }));
    await openSubscribed({ entries: [...meals, ...episodes] });

    await openInsight('Repeated events');

    const bar = within(await screen.findByTestId('count of milk'));
    expect(['filled', 'hollow', 'hatching'].map((mark) => bar.getAllByTestId(mark).length)).toEqual(
      [1, 1, 1],
    );
  });

  test('says how many episodes an intensity filter left out', async () => {
    await openSubscribed({ entries: [episode({ intensity: 5 }), episode(), episode()] });
    await openInsight('Repeated events');

    await press('Events:');
    await choose('Challenging, intensity 4 or more');

    expect(await shown('Left out: 2 episodes had no intensity.')).toBeVisible();
  });

  test('opens a listed event on the same window, so that its count can be checked', async () => {
    await openSubscribed({ entries: [episode()] });
    await openInsight('Repeated events');
    await press('24 hours before');
    await choose('72 hours before');

    await press('List the events');
    await press('Challenging episode');

    expect(await screen.findByRole('radio', { name: '72 hours' })).toBeChecked();
  });
});
