import { expect } from '@playwright/test';
import { addChild, press, test } from './preview';

test('an entry made on first run is still on the Timeline after a reload, photo and all', async ({
  page,
}) => {
  await addChild(page, 'Mina');
  await press(page, 'Add meal');
  await page.getByLabel('Meal name').fill('Porridge');
  await page.getByLabel('Ingredients').pressSequentially('oats, milk');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a photo');
  await (await chooser).setFiles('assets/icon.png');
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await press(page, 'Save for Mina');
  await page.getByText('1 logged').waitFor();

  await page.reload();
  await press(page, 'Timeline', 'tab');

  const row = page.getByRole('button', { name: /Porridge.*oats, milk/ });
  await expect(row.getByRole('img', { name: 'Meal photo' })).toBeVisible();
});

test('the error in the first of five supplement rows is scrolled to, and every value is kept', async ({
  page,
}) => {
  await addChild(page, 'Mina');
  await press(page, 'Add supplement');
  await page.getByLabel('Name', { exact: true }).fill('Zinc');
  for (const dose of ['2', '3', '4', '5']) {
    await press(page, 'Add another supplement');
    await page.getByLabel('Dose').last().fill(dose);
  }

  await press(page, 'Save for Mina');

  await expect(page.getByText('Enter the dose.')).toBeInViewport();
  expect(
    await page.getByLabel('Dose').evaluateAll((fields) => fields.map((field) => field.value)),
  ).toEqual(['', '2', '3', '4', '5']);
});
