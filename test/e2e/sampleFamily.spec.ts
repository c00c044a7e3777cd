import { expect } from '@playwright/test';
import { loadMadeUp, press, test } from './preview';

test.beforeEach(({ page }) => loadMadeUp(page));

test('a real drag skips an item', async ({ page }) => {
  const { y } = await page.getByText('Evening supplement').boundingBox();

  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(100, y, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByText('Skipped')).toBeVisible();
});

test('a purchase leads on to a summary of the active child', async ({ page, context }) => {
  await press(page, 'Insights', 'tab');
  await press(page, 'Export PDF');
  await press(page, 'Buy');

  const opened = context.waitForEvent('page');
  await press(page, 'Create PDF');

  await expect((await opened).getByRole('heading', { name: 'Mina' })).toBeVisible();
});

test('touching the left end of a chart reads out its first day', async ({ page }) => {
  await press(page, 'Insights', 'tab');
  await press(page, 'Trend');
  await press(page, '7 days', 'radio');

  await page
    .getByLabel(/^Chart of Challenging episodes: . of 7/)
    .click({ position: { x: 50, y: 30 } });

  await expect(page.getByText('Mon 4 May')).toBeVisible();
});
