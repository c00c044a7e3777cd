import { screen } from '@testing-library/react-native';
import { writeSettings } from '../../lib/storage/settings';
import { meal, MINA, THEO } from '../builders';
import { fakePhone } from '../fakePhone';
import { choose, launch, openApp, press, relaunch, returnToForeground, shown } from './driver';

describe('a first read that fails, with 500 entries stored', () => {
  async function failToStart() {
    const phone = await fakePhone({
      entries: Array.from({ length: 500 }, () => meal({ name: 'Porridge' })),
    });
    phone.database.failOn(/FROM children/);
    return launch(phone);
  }

  test('shows an error, and never first run', async () => {
    await failToStart();

    expect(await shown('Couldn’t open your log')).toBeVisible();
    expect(screen.queryByText('Get started')).toBeNull();
  });

  test('opens the log on Try again', async () => {
    const phone = await failToStart();

    phone.database.intercept(null);
    await press('Try again');

    expect(await shown('Porridge')).toBeVisible();
  });
});

test('a migration that fails shows the error screen', async () => {
  const phone = await fakePhone();
  await phone.database.script('PRAGMA user_version = 0');
  phone.database.failOn(/CREATE TABLE/);

  await launch(phone);

  expect(await shown('Couldn’t open your log')).toBeVisible();
});

test('a day that cannot be read is never shown as not recorded', async () => {
  const phone = await fakePhone();
  phone.database.failOn(/FROM entries/);

  await launch(phone);

  expect(await shown('Couldn’t read the log')).toBeVisible();
  expect(screen.queryByText('Not recorded')).toBeNull();
});

test('settings that name a child who is gone open on one who exists', async () => {
  const phone = await fakePhone();
  await writeSettings(phone.settings, { onboardingDone: true, activeChildId: 'gone' });

  await launch(phone);

  expect(screen.getByLabelText('Switch child: Mina')).toBeVisible();
});

test('the active child is remembered', async () => {
  const phone = await openApp({ children: [MINA, THEO] });
  await press('Switch child');
  await choose('Theo');

  await relaunch(phone);

  expect(screen.getByLabelText('Switch child: Theo')).toBeVisible();
});

test('neither the store nor the reminders hold up the first screen', async () => {
  const phone = await fakePhone();
  phone.billing.getEntitlement = () => new Promise(() => undefined);
  phone.reminders.getPermission = () => new Promise(() => undefined);

  await launch(phone);

  expect(await shown('Add an entry')).toBeVisible();
});

describe('left at 22:00 and resumed at 07:00', () => {
  async function resumeInTheMorning() {
    const phone = await openApp({ now: 'Sat 22:00' });
    phone.setClock('Sun 07:00');
    await returnToForeground();
  }

  test('Today is the new day', async () => {
    await resumeInTheMorning();

    expect(await shown('Sunday 10 May')).toBeVisible();
  });

  test('a new form says 07:00', async () => {
    await resumeInTheMorning();

    await press('Add meal');

    expect(await shown('Today, 10 May, 07:00')).toBeVisible();
  });
});

test('a change of zone restarts the app, but only once no form is open', async () => {
  const phone = await openApp();
  await press('Add meal');
  await shown('Food or drink');

  phone.locale = { ...phone.locale, timeZone: 'Asia/Tokyo' };
  await returnToForeground();
  expect(phone.system.restart).not.toHaveBeenCalled();

  await press('Back');
  expect(phone.system.restart).toHaveBeenCalled();
});

test('lists and pickers follow a 12-hour phone', async () => {
  await openApp({ entries: [meal({ at: 'Sun 08:05' })], locale: { uses24HourClock: false } });

  await press('8:05 AM');

  expect(await screen.findByPlaceholderText('8:05 AM')).toBeVisible();
});
