import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MINA, MON, plan, SUN, THEO } from '../builders';
import { expectWarnings, fakePhone } from '../fakePhone';
import {
  choose,
  launch,
  openApp,
  openTab,
  press,
  returnToForeground,
  save,
  shown,
  switchOn,
  type,
} from './driver';

async function saveDose() {
  await type('Dose', '400');
  await choose('IU');
  await save();
  await shown('Latest');
}

async function skip() {
  const row = await screen.findByRole('button', { name: /Pending/ });
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'skip' } }),
  );
}

describe('an item', () => {
  test('that was confirmed before takes 2 taps', async () => {
    const phone = await openApp({ plans: [plan()], now: 'Sat 19:00' });
    await press('Evening supplement');
    await saveDose();
    phone.setClock('Sun 19:05');
    await returnToForeground();

    await press('Pending');
    await save();

    expect(await shown('19:05 · 400 IU')).toBeVisible();
  });

  test('and its entry are one row on the Timeline', async () => {
    await openApp({ plans: [plan()] });
    await press('Evening supplement');
    await saveDose();

    await openTab('Timeline');

    expect(await screen.findAllByRole('button', { name: /^Evening supplement/ })).toHaveLength(1);
  });

  test('is skipped by its accessibility action, with haptics', async () => {
    const phone = await openApp({ plans: [plan()] });

    await skip();

    expect(await shown('Skipped')).toBeVisible();
    expect(phone.system.vibrate).toHaveBeenCalled();
  });

  test('that is skipped loses its reminder', async () => {
    const { reminders } = await openApp({ plans: [plan({ reminderOn: true })] });
    await waitFor(() => expect(reminders.pendingDates()).toContain(SUN));

    await skip();

    await waitFor(() => expect(reminders.pendingDates()).not.toContain(SUN));
  });

  test('that is confirmed loses its reminder', async () => {
    const { reminders } = await openApp({ plans: [plan({ reminderOn: true })] });
    await waitFor(() => expect(reminders.pendingDates()).toContain(SUN));

    await press('Evening supplement');
    await saveDose();

    await waitFor(() => expect(reminders.pendingDates()).not.toContain(SUN));
  });

  test('returns to Pending on Undo', async () => {
    await openApp({ plans: [plan()] });
    await skip();

    await press('Undo');

    expect(await shown('Pending')).toBeVisible();
  });

  test('that cannot be skipped says so', async () => {
    const phone = await openApp({ plans: [plan()] });
    phone.database.failOn(/UPDATE plan_items/);

    await skip();

    expect(await shown("Couldn't save, try again")).toBeVisible();
  });

  test('of tomorrow cannot be opened', async () => {
    await openApp({ plans: [plan()] });

    await openTab('Timeline');
    await press('Next day');

    await shown(/Can be logged on the day/);
    expect(screen.queryByRole('button', { name: /Evening supplement/ })).toBeNull();
  });
});

describe('the plan editor', () => {
  async function openEditor(records) {
    const phone = await openApp({ plans: [plan()], ...records });
    await press('Routines');
    await press('Evening supplement');
    return phone;
  }

  test('needs a weekday', async () => {
    await openEditor({ plans: [plan({ weekdays: [1] })] });

    await press('Mon', 'checkbox');
    await save();

    expect(await shown('Choose at least one day.')).toBeVisible();
  });

  test('refuses a reminder over 120 minutes before', async () => {
    await openEditor();

    await switchOn('Remind me');
    await type('Minutes before', '121');
    await save();

    expect(await shown('Enter whole minutes from 0 to 120.')).toBeVisible();
  });

  test('asks for permission only when the reminder is turned on', async () => {
    const { reminders } = await openEditor({ permission: 'notAsked' });
    expect(reminders.prompts).toBe(0);

    await switchOn('Remind me');

    expect(reminders.prompts).toBe(1);
  });

  test('saves even when no reminder can be scheduled', async () => {
    expectWarnings();
    const { reminders } = await openEditor();
    reminders.schedule = () => Promise.reject(new Error('No alarms left'));

    await switchOn('Remind me');
    await save();

    expect(await shown(/Reminder on/)).toBeVisible();
  });

  test('stays open when the plan cannot be written', async () => {
    const phone = await openEditor();
    phone.database.failOn(/INSERT INTO plans/);

    await type('Title', 'Drops');
    await save();

    expect(await shown("Couldn't save, try again")).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Drops');
  });
});

describe('a tapped reminder', () => {
  test("of Monday 23:30, from a cold start on Tuesday, confirms Monday's item alone", async () => {
    const late = plan({ timeOfDay: '23:30' });
    const phone = await fakePhone({ plans: [late], now: 'Tue 00:10' });
    phone.reminders.tap({ childId: MINA.id, planId: late.id, date: MON });

    await launch(phone);
    await saveDose();
    expect(await shown('Pending')).toBeVisible();

    await openTab('Timeline');
    await press('Previous day');
    expect(await shown(/^Confirmed/)).toBeVisible();
  });

  test('whose form is open already opens no second one', async () => {
    const evening = plan();
    const phone = await openApp({ plans: [evening] });
    await press('Evening supplement');
    await type('Dose', '400');

    await act(async () => phone.reminders.tap({ childId: MINA.id, planId: evening.id, date: SUN }));

    expect(await screen.findByLabelText('Dose')).toHaveDisplayValue('400');
  });

  test('of the other child names and saves to that child', async () => {
    const theos = plan({ child: THEO });
    const phone = await openApp({ children: [MINA, THEO], plans: [theos] });

    await act(async () => phone.reminders.tap({ childId: THEO.id, planId: theos.id, date: SUN }));
    await shown('Save for Theo');
    await saveDose();

    expect(await phone.storedEntries(THEO)).toHaveLength(1);
  });
});
