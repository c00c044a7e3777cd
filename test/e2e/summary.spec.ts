import { expect, test } from '@playwright/test';
import { createDice } from '../../dev/sample/dice';
import { patchyDay } from '../../dev/sample/madeUpDay';
import { createEntry, ENTRY_TYPES } from '../../lib/entries/entry';
import { buildReport } from '../../lib/report/report';
import { reportDocument } from '../../lib/report/reportDocument';
import { datesIn, lastDays } from '../../lib/time/dates';
import { LOCALE, MINA, SUN, supplement } from '../builders';

const year = lastDays(365, SUN);

function crowdedYear() {
  const dice = createDice(20_260);
  const everyday = datesIn(year)
    .flatMap((date) => patchyDay(date, dice))
    .filter((content) => content.type !== 'supplement');
  const longNamed = [...'ABCDEF'].flatMap((letter) =>
    [1, 2, 3, 4].map((dose) => supplement({ name: letter.repeat(300), dose })),
  );
  return [
    ...everyday.map((content, index) => createEntry(String(index), MINA.id, content)),
    ...longNamed,
  ];
}

test('page 1 of a crowded year, with the longest names, fits on one Letter page', async ({
  page,
}) => {
  const child = { ...MINA, name: 'W'.repeat(40), birthDate: '2020-01-01' };
  const report = buildReport(
    crowdedYear(),
    { ...year, sections: ENTRY_TYPES },
    { child, today: SUN, locale: LOCALE },
  );
  // The printable area, at 96 pixels to the inch.
  await page.setViewportSize({ width: 7.5 * 96, height: 10 * 96 });

  await page.setContent(reportDocument(report).html);

  await expect(page.locator('.first-page')).toBeInViewport({ ratio: 1 });
});
