import { execFileSync } from 'node:child_process';
import { sleepDraft, sleepSchema } from '../../lib/entries/drafts/sleepDraft';
import { startOfEntry } from '../../lib/entries/drafts/starts';
import { dueReminders } from '../../lib/routines/dueReminders';
import { minutesBetween } from '../../lib/time/loggedTime';
import { resolveTime } from '../../lib/time/timeDraft';
import { instant, LOCALE, MINA, night, plan, waking } from '../builders';

test('a daily 19:00 reminder follows the clocks when they go forward', () => {
  const plans = [plan({ reminderOn: true, appliesFrom: '2026-03-01' })];

  const [saturday, sunday] = dueReminders(
    { children: [MINA], plans, answered: [] },
    instant('2026-03-28 12:00'),
  );

  expect([saturday.instant, sunday.instant]).toEqual([
    Date.parse('2026-03-28T18:00Z'),
    Date.parse('2026-03-29T17:00Z'),
  ]);
});

test('times picked on either side of a change of the clocks are the elapsed time apart', () => {
  expect(
    minutesBetween(
      resolveTime('2026-03-28', '22:56', null),
      resolveTime('2026-03-29', '07:55', null),
    ),
  ).toBe(479);
});

test('a time moved across a change of the clocks takes the new offset', () => {
  expect(resolveTime('2026-03-28', '09:00', '2026-03-29T09:00:00+02:00')).toBe(
    '2026-03-28T09:00:00+01:00',
  );
});

test('editing a sleep keeps a waking in the second 02:30 of an autumn night', () => {
  const sleep = night('2026-10-24 21:00', '2026-10-25 07:00', {
    nightWakes: [waking('2026-10-25 02:30 +01:00', 10)],
  });
  const schema = sleepSchema({ now: () => instant('2026-10-26 12:00'), locale: LOCALE });

  expect(schema.parse(sleepDraft(startOfEntry(sleep), '2026-10-26')).content.payload).toEqual(
    sleep.payload,
  );
});

test("the phone's zone changes no result", () => {
  const [east, west] = ['Pacific/Auckland', 'America/Los_Angeles'].map((TZ) =>
    JSON.parse(
      execFileSync(process.execPath, ['--import', 'tsx', require.resolve('./printResults')], {
        env: { ...process.env, TZ },
      }),
    ),
  );

  expect(east).toEqual(west);
});
