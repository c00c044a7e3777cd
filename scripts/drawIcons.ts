import { chromium } from '@playwright/test';
import { colors } from '../constants/theme';
import { chromiumOptions } from './chromium';

const LARK =
  'M6 43L33 52C41 52 47 48 50 41C51 38 52 36 54 34L48 25L59 30L58 23L65 30C71 30 76 33 78 38L89 42L78 46C79 64 68 76 52 76C40 76 31 70 26 62Z';
const WING = 'M37 59C44 68 57 67 62 55';
const LEGS = 'M49 75V86M58 74V86';

/** A crested lark before the morning sun, in a 100 by 100 box. */
function mark(bird: string, sun: string): string {
  return `
    <mask id="clear-of-bird"><rect width="100" height="100" fill="white" />
      <path d="${LARK}" stroke="black" stroke-width="8" stroke-linejoin="round" /><rect y="58" width="100" height="42" /></mask>
    <mask id="eye-and-wing"><rect width="100" height="100" fill="white" /><circle cx="69" cy="40" r="2.4" />
      <path d="${WING}" fill="none" stroke="black" stroke-width="3" stroke-linecap="round" /></mask>
    <circle cx="35" cy="34" r="21" fill="${sun}" mask="url(#clear-of-bird)" />
    <g stroke="${bird}" stroke-width="2.5" stroke-linejoin="round" stroke-linecap="round">
      <path d="${LARK}" fill="${bird}" mask="url(#eye-and-wing)" /><path d="${LEGS}" /></g>`;
}

const IN_COLOR = mark(colors.primary, colors.activity);
const IN_WHITE = mark('white', 'white');

/** The margin is in the mark's own units. Android crops an adaptive icon to its middle. */
const ICONS = [
  { file: 'icon', size: 1024, margin: 14, drawing: IN_COLOR, ground: colors.background },
  { file: 'adaptive-icon', size: 1024, margin: 42, drawing: IN_COLOR },
  { file: 'monochrome-icon', size: 1024, margin: 42, drawing: IN_WHITE },
  { file: 'notification-icon', size: 96, margin: 0, drawing: IN_WHITE },
  { file: 'mark', size: 576, margin: 0, drawing: IN_COLOR },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { file, size, margin, drawing, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const box = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
    await page.setContent(
      `<body style="margin: 0; background: ${ground ?? 'none'}"><svg style="display: block" viewBox="${box}">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${file}.png`, omitBackground: !ground });
  }
  await browser.close();
}

void drawIcons();
