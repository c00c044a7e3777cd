import { loadToday } from '../../../lib/day/dayDb';
import { cursorAfter, listEntriesBefore } from '../../../lib/entries/entriesDb';
import { formForItem } from '../../../lib/entries/formRequest';
import { openEntryForm } from '../../../lib/entries/openEntryForm';
import { saveEntry } from '../../../lib/entries/saveEntry';
import { loadEventReview, loadTrendLog } from '../../../lib/insights/insightsDb';
import { openItems } from '../../../lib/routines/openItems';
import { refreshReminders } from '../../../lib/routines/refreshReminders';
import { episode, MINA, night, plan, SUN } from '../../builders';
import { fakePhone } from '../../fakePhone';

const event = episode();

test.each([
  ['Today', (phone) => loadToday(phone, MINA.id, SUN)],
  [
    "a plan item's form",
    async (phone) => openEntryForm(phone, formForItem((await openItems(phone, MINA.id, SUN))[0])),
  ],
  [
    'saving a sleep',
    (phone) => saveEntry(phone, { childId: MINA.id, content: night('Mon 21:00') }),
  ],
  ['a trend', ({ database }) => loadTrendLog(database, MINA.id, 30, SUN)],
  ['an event review', ({ database }) => loadEventReview(database, MINA.id, event.id, 72)],
  [
    'the list of events',
    ({ database }) =>
      listEntriesBefore(database, MINA.id, { lastDate: SUN, cursor: cursorAfter(SUN), limit: 50 }),
  ],
  ['a reminder refresh', refreshReminders],
])('%s scans neither entries nor plan items', async (_, work) => {
  const phone = await fakePhone({ entries: [event], plans: [plan({ reminderOn: true })] });

  const steps = await querySteps(phone, work);

  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH (entries|plan_items)/));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN (entries|plan_items)/));
});

async function querySteps(phone, work) {
  const statements = [];
  phone.database.intercept((query, values) => statements.push({ query, values }));
  await work(phone);
  phone.database.intercept(null);

  const plans = statements
    .filter(({ query }) => query.startsWith('SELECT'))
    .map(({ query, values }) => phone.database.all(`EXPLAIN QUERY PLAN ${query}`, values));
  return (await Promise.all(plans)).flat().map((step) => step.detail);
}
