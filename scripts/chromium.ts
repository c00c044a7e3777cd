import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses the Chromium that CHROMIUM_PATH names, or else the one on PATH. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('No Chromium found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath };
}
