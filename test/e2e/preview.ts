import { test as base, expect, type Page } from '@playwright/test';

/** First run, at noon on 10 May 2026. A console error or a request to another host fails the test. */
export const test = base.extend({
  page: async ({ page, context, baseURL }, run) => {
    const faults: string[] = [];
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (error) => faults.push(error.error().message));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) faults.push(`A request to ${origin}`);
    });

    await page.clock.setSystemTime(new Date(2026, 4, 10, 12));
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
