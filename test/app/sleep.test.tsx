import { screen } from '@testing-library/react-native';
import { nap, night, SAT, SUN } from '../builders';
import { choose, openApp, press, save, shown, type } from './driver';

async function pickSleep(bedtime, wakeTime) {
  await press('Add sleep');
  await type('Bedtime', bedtime);
  await type('Wake time', wakeTime);
}

test('a form opened at 07:10 presets last night’s dates and leaves the times to pick', async () => {
  await openApp({ now: 'Sun 07:10' });

  await press('Add sleep');

  expect(await screen.findByLabelText('Bedtime date')).toHaveDisplayValue(SAT);
  expect(screen.getByLabelText('Wake time date')).toHaveDisplayValue(SUN);
  expect(screen.getAllByPlaceholderText('Pick a time')).toHaveLength(2);
});

test('the total runs as the times are picked', async () => {
  await openApp({ now: 'Sun 07:10' });

  await pickSleep('21:00', '06:45');

  expect(await shown('Total 9 h 45 min')).toBeVisible();
});

test('the total follows a waking as it is added and removed', async () => {
  await openApp({ now: 'Sun 07:10' });
  await pickSleep('21:00', '07:00');

  await press('Add a waking');
  await type('Woke at', '01:15');
  await type('Minutes awake', '20');
  expect(await shown('Total 9 h 40 min')).toBeVisible();

  await press('Remove waking 1');
  expect(await shown('Total 10 h')).toBeVisible();
});

test('a short afternoon sleep is preset to Nap', async () => {
  await openApp({ now: 'Sun 15:00' });

  await pickSleep('13:00', '14:00');

  expect(screen.getByRole('radio', { name: 'Nap' })).toBeChecked();
});

test('choosing Nap in the morning moves the bedtime from last night to today', async () => {
  await openApp({ now: 'Sun 11:00' });
  await press('Add sleep');

  await choose('Nap');

  expect(screen.getByLabelText('Bedtime date')).toHaveDisplayValue(SUN);
});

test("the caregiver's choice of Night outlasts a change of the times", async () => {
  await openApp({ now: 'Sun 15:00' });
  await pickSleep('13:00', '14:00');

  await choose('Night');
  await type('Wake time', '14:30');

  expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
});

describe('a sleep that overlaps another', () => {
  async function saveOverlapping() {
    await openApp({ entries: [night('Sat 20:00', 'Sun 06:00')] });
    await pickSleep('05:00', '07:00');
    await save();
  }

  test('is refused, and names the other', async () => {
    await saveOverlapping();

    expect(
      await shown(/overlaps another sleep: Night · Yesterday, 9 May, 20:00 · until 06:00/),
    ).toBeVisible();
  });

  test('offers to open the other', async () => {
    await saveOverlapping();

    await press('Open that sleep');

    expect(await screen.findByLabelText('Bedtime')).toHaveDisplayValue('20:00');
  });
});

describe('"Woke up"', () => {
  test('ends the sleep in one tap', async () => {
    await openApp({ entries: [night('Sat 21:00')], now: 'Sun 06:30' });

    await press('Woke up');

    expect(await shown('9 h 30 min')).toBeVisible();
  });

  test('20 hours after bedtime opens the form and asks for the time', async () => {
    await openApp({ entries: [night('Sat 21:00')], now: 'Sun 17:00' });

    await press('Woke up');

    expect(await shown(/When did they wake/)).toBeVisible();
  });

  test('on the morning after a 17:30 "nap" opens the form on Night', async () => {
    await openApp({ entries: [nap('Sat 17:30')], now: 'Sun 06:30' });

    await press('Woke up');

    expect(await screen.findByRole('radio', { name: 'Night' })).toBeChecked();
  });
});
