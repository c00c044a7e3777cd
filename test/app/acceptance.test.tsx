import { screen, waitFor, within } from '@testing-library/react-native';
import { datesIn, lastDays } from '../../lib/time/dates';
import { episode, meal, MINA, night, plan, SAT, SUN, THEO } from '../builders';
import {
  choose,
  openApp,
  openInsight,
  openSubscribed,
  openTab,
  press,
  relaunch,
  save,
  shown,
  switchOn,
  type,
} from './driver';

test('1. a fresh install shows the onboarding and the disclaimer, asks for no sign-in, and Today shows "Add a child"', async () => {
  await openApp({ children: [] });

  expect(await shown(/not a medical service/)).toBeVisible();
  expect(screen.queryByText(/sign in|log in/i)).toBeNull();

  await press('Get started');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Add a child' })).toBeVisible();
});

test('2. a meal with two ingredients and a camera photo is on the Timeline with a thumbnail', async () => {
  await openApp();

  await press('Add meal');
  await type('Meal name', 'Porridge');
  await type('Ingredients', 'oats, milk,');
  await press('Take a photo');
  await screen.findByLabelText('Meal photo');
  await save();
  await openTab('Timeline');

  const row = await screen.findByRole('button', { name: /oats, milk/ });
  expect(within(row).getByLabelText('Meal photo')).toBeVisible();
});

async function confirmEveningSupplement() {
  await press('Evening supplement');
  await type('Dose', '400');
  await choose('IU');
  await save();
}

test('3. a planned item shows Pending, and Confirmed once a supplement is logged from it', async () => {
  await openApp();
  await press('Routines');
  await press('Add a routine');
  await type('Title', 'Evening supplement');
  await choose('Supplement');
  await type('Time of day', '19:00');
  await save();
  await shown('19:00 · Every day');
  await press('Back');
  expect(await shown('Pending')).toBeVisible();

  await confirmEveningSupplement();

  expect(await shown('Confirmed')).toBeVisible();
});

test("4. deleting a confirmed item's entry puts the item back to Pending", async () => {
  await openApp({ plans: [plan()] });
  await confirmEveningSupplement();

  await press('Confirmed');
  await press('Delete entry');
  await press('Delete');

  expect(await shown('Pending')).toBeVisible();
});

test('5. bedtime 21:00 and wake 20:00 the same day is blocked with an error about wake time', async () => {
  const phone = await openApp();

  await press('Add sleep');
  await type('Bedtime date', SAT);
  await type('Bedtime', '21:00');
  await type('Wake time date', SAT);
  await type('Wake time', '20:00');
  await save();

  expect(await shown(/Wake time must be after bedtime/)).toBeVisible();
  expect(await phone.storedEntries()).toEqual([]);
});

test('6. sleep 21:00–07:00 with night wakings of 20 and 10 minutes shows a total of 9 h 30 min', async () => {
  await openApp({ now: 'Sun 07:10' });

  await press('Add sleep');
  await type('Bedtime', '21:00');
  await type('Wake time', '07:00');
  for (const [clock, minutes] of [
    ['01:15', '20'],
    ['04:40', '10'],
  ]) {
    await press('Add a waking');
    await type('Woke at', clock);
    await type('Minutes awake', minutes);
  }
  await save();

  expect(await shown(/9 h 30 min · 2 wakings/)).toBeVisible();
});

test.each([
  ['Today', async () => undefined, 'Add an entry'],
  ['the Timeline', () => openTab('Timeline'), 'Nothing recorded'],
  ["a form's chips", () => press('Add meal'), 'Food or drink'],
  ['Trend', () => openInsight('Trend'), 'On the same day'],
  ['Event review', () => openInsight('Event review'), 'Nothing recorded'],
])(
  "7. after a switch to child B, child A's entries don't appear in %s",
  async (_, goThere, onceLoaded) => {
    await openApp({
      children: [MINA, THEO],
      entries: [meal({ at: 'Sun 08:00', name: 'Porridge', ingredients: ['oats'] })],
    });
    await shown('Porridge');

    await press('Switch child');
    await choose('Theo');
    await goThere();

    await shown(onceLoaded);
    expect(screen.queryByText(/Porridge|oats/)).toBeNull();
  },
);

test('8. a free user who taps Multi-factor gets the Paywall, and a purchase unlocks the view', async () => {
  await openApp();

  await openInsight('Multi-factor, locked');
  await press('Buy for $3.99 a month');

  expect(await shown('Add a factor')).toBeVisible();
});

test('9. a sleep trend with 12 of 30 days logged shows "12 of 30 days recorded" and draws gaps', async () => {
  const everyOtherDay = datesIn(lastDays(24, SUN)).filter((_, index) => index % 2 === 1);
  await openSubscribed({
    entries: everyOtherDay.map((date) => night(`${date} 00:00`, `${date} 08:00`)),
  });

  await openInsight('Trend');

  expect(await shown('12 of 30 days recorded')).toBeVisible();
  const chart = within(screen.getByLabelText(/^Chart of Night sleep/));
  expect(chart.getAllByTestId('hatching')).toHaveLength(12);
  expect(chart.getByTestId('lines')).toHaveProp('d', '');
});

test('10. three repeated events with meals logged before only two read "recorded in 2 of 3"', async () => {
  const meals = [meal({ at: 'Mon 12:00' }), meal({ at: 'Wed 12:00' })];
  await openSubscribed({
    entries: [...meals, ...['Mon 15:00', 'Wed 15:00', 'Fri 15:00'].map((at) => episode({ at }))],
  });

  await openInsight('Repeated events');

  expect(await screen.findByTestId('count of Any meal')).toHaveTextContent(/recorded in 2 of 3/);
  expect(screen.queryByText(/absent/i)).toBeNull();
});

test('11. with notification permission denied, a plan with a reminder saves and the notice about system settings appears', async () => {
  await openApp({ plans: [plan()], permission: 'denied' });
  await press('Routines');
  await press('Evening supplement');

  await switchOn('Remind me');
  expect(await shown('Notifications off in system settings')).toBeVisible();

  await save();
  expect(await shown(/Reminder on/)).toBeVisible();
});

test('12. in airplane mode with an active cached entitlement, a PDF is made and the share sheet opens', async () => {
  const phone = await openSubscribed({ entries: [meal({ name: 'Porridge' })] });
  await shown('Porridge');
  phone.billing.setBehavior('fail');
  await relaunch(phone);

  await openInsight('Export PDF');
  await press('Create PDF for Mina');

  await waitFor(() =>
    expect(phone.pdf.share).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('Porridge') }),
    ),
  );
});
