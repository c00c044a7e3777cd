import { test as base, expect, type Page } from '@playwright/test';

/** Opens the preview on first run, and fails the test on a console error or a request to another host. */
export const test = base.extend({
  page: async ({ page, context, baseURL }, run) => {
    const faults: string[] = [];
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (error) => faults.push(error.error().message));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) faults.push(`A request to ${origin}`);
    });

    await page.goto('/');
    await page.getByRole('button', { name: 'Get started' }).waitFor();
    await run(page);

    expect(faults).toEqual([]);
  },
});

export function press(page: Page, name: string, role: 'button' | 'tab' | 'radio' = 'button') {
  return page.getByRole(role, { name }).first().click();
}

export async function loadMadeUp(page: Page, button = 'Load the sample family') {
  await press(page, 'Dev menu');
  await press(page, button);
  await page.getByRole('heading', { name: 'Latest' }).waitFor();
}

export async function addChild(page: Page, name: string) {
  await press(page, 'Get started');
  await page.getByLabel('Name or nickname').fill(name);
  await press(page, 'Save');
}
