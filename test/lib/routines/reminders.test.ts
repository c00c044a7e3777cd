import { openItems } from '../../../lib/routines/openItems';
import { reopenItem, skipItem } from '../../../lib/routines/planItemsDb';
import { refreshReminders } from '../../../lib/routines/refreshReminders';
import { deletePlan } from '../../../lib/routines/savePlan';
import { FRI, instant, MINA, MON, plan, SAT, SUN, THEO, THU, TUE, WED } from '../../builders';
import { fakePhone } from '../../fakePhone';

const daily = plan({ reminderOn: true });

async function refreshed(records = {}) {
  const phone = await fakePhone({ plans: [daily], now: 'Mon 18:30', ...records });
  await refreshReminders(phone);
  return phone;
}

test('the next 7 days are scheduled, soonest first', async () => {
  const { reminders } = await refreshed();

  expect(reminders.pendingDates()).toEqual([MON, TUE, WED, THU, FRI, SAT, SUN]);
});

test('the last place asks for the app to be opened, when the eighth reminder would be due', async () => {
  const { reminders } = await refreshed();

  expect(reminders.pending.at(-1)).toMatchObject({
    target: null,
    instant: instant('2026-05-11 19:00'),
  });
});

test("a reminder holds the plan's title and the child's name", async () => {
  const { reminders } = await refreshed();

  expect(reminders.pending[0]).toMatchObject({
    title: 'Evening supplement',
    body: 'Planned for Mina. Tap to log it.',
  });
});

test('a reminder whose minutes before have passed is not scheduled', async () => {
  const { reminders } = await refreshed({
    plans: [plan({ reminderOn: true, reminderLeadMin: 45 })],
  });

  expect(reminders.pending[0].instant).toBe(instant('Tue 18:15'));
});

test.each([
  ['a paused plan', { plans: [plan({ reminderOn: true, active: false })] }],
  ['a plan with its reminder off', { plans: [plan()] }],
  ['a phone that has refused', { permission: 'denied' }],
])('%s has no reminders', async (_, records) => {
  expect((await refreshed(records)).reminders.pending).toEqual([]);
});

test('a reminder that the system is late with is not cancelled', async () => {
  const phone = await refreshed();

  phone.setClock('Mon 19:10');
  await refreshReminders(phone);

  expect(phone.reminders.pendingDates()).toContain(MON);
});

test('a refresh never asks for permission', async () => {
  expect((await refreshed({ permission: 'notAsked' })).reminders.prompts).toBe(0);
});

describe("with today's item skipped", () => {
  async function skipped() {
    const phone = await refreshed();
    const [item] = await openItems(phone, MINA.id, MON);
    await skipItem(phone.database, item.id);
    await refreshReminders(phone);
    return { phone, item };
  }

  test("today's reminder goes and tomorrow's stays", async () => {
    const { phone } = await skipped();

    expect(phone.reminders.pendingDates()).toEqual([TUE, WED, THU, FRI, SAT, SUN]);
  });

  test('undo brings the reminder back', async () => {
    const { phone, item } = await skipped();

    await reopenItem(phone.database, item.id);
    await refreshReminders(phone);

    expect(phone.reminders.pendingDates()).toContain(MON);
  });
});

test('of 70 reminders for two children, the soonest fill the 64 places', async () => {
  const times = ['08:00', '10:00', '12:00', '14:00', '16:00'];
  const plans = [MINA, THEO].flatMap((child) =>
    times.map((timeOfDay) => plan({ child, timeOfDay, reminderOn: true })),
  );

  const { reminders } = await refreshed({ children: [MINA, THEO], plans, now: 'Mon 06:00' });

  expect(reminders.pending).toHaveLength(64);
  expect(reminders.pendingDates().filter((date) => date < SUN)).toHaveLength(60);
});

test('a plan deleted during a refresh leaves no reminder after the next', async () => {
  const phone = await fakePhone({ plans: [daily] });

  await Promise.all([
    refreshReminders(phone),
    deletePlan(phone, daily.id).then(() => refreshReminders(phone)),
  ]);

  expect(phone.reminders.pending).toEqual([]);
});
