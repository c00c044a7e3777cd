import { act, screen } from '@testing-library/react-native';
import { NOT_SUBSCRIBED, PRODUCT_IDS } from '../../lib/subscription/billing';
import { fakePhone } from '../fakePhone';
import {
  launch,
  openApp,
  openInsight,
  openSubscribed,
  openTab,
  press,
  returnToForeground,
  shown,
  type,
} from './driver';

async function openPaywall() {
  const phone = await openApp();
  await openInsight('Export PDF');
  await shown('$29.99 a year');
  return phone;
}

test.each(['Multi-factor', 'Repeated events', 'Export PDF'])(
  '%s is locked for a free user',
  async (feature) => {
    await openApp();

    await openInsight(`${feature}, locked`);

    expect(await shown('Choose a plan')).toBeVisible();
  },
);

describe('the Paywall', () => {
  test.each([
    ['cancel', /You were not charged/],
    ['pending', /waiting for approval/],
    ['expired', /has ended/],
    ['fail', /couldn’t finish that/],
  ])('has a plain message for a store set to %s', async (behavior, message) => {
    const { billing } = await openPaywall();
    billing.setBehavior(behavior);

    await press('Buy');

    expect(await shown(message)).toBeVisible();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore');

    expect(await shown(/no subscription to restore/)).toBeVisible();
  });

  test('says when the store has no products', async () => {
    const { billing } = await openApp();
    billing.getProducts = async () => [];

    await openInsight('Export PDF');

    expect(await shown(/no plans to show/)).toBeVisible();
  });

  test('gives way when a pending purchase is approved', async () => {
    const { billing } = await openPaywall();
    billing.setBehavior('pending');
    await press('Buy');

    await act(async () => billing.approvePending());

    expect(await shown('Create PDF for Mina')).toBeVisible();
  });
});

test('a slow "not subscribed" does not undo a purchase made meanwhile', async () => {
  const phone = await fakePhone();
  const waiting = [];
  phone.billing.getEntitlement = () => new Promise((resolve) => waiting.push(resolve));
  await launch(phone);
  await openInsight('Export PDF');
  await press('Buy');

  await act(async () => waiting.forEach((answer) => answer(NOT_SUBSCRIBED)));

  expect(screen.getByText('Create PDF for Mina')).toBeVisible();
});

test('Settings restores a subscription, and then offers Manage', async () => {
  const { billing } = await openApp();
  await openTab('Settings');
  await billing.purchase(PRODUCT_IDS.year);

  await press('Restore');

  expect(await shown('Manage subscription')).toBeVisible();
});

test.each([
  ['2026-06-12 12:00', 'Create PDF for Mina'],
  ['2026-06-12 12:01', 'Choose a plan'],
])('offline on %s, a subscription that ran to 9 June shows "%s"', async (now, expected) => {
  const phone = await openSubscribed({ now: '2026-05-10 12:00' });
  await openInsight('Export PDF');
  phone.billing.setBehavior('fail');

  phone.setClock(now);
  await returnToForeground();

  expect(await shown(expected)).toBeVisible();
});

describe('Export PDF', () => {
  async function openExport() {
    const phone = await openSubscribed();
    await openInsight('Export PDF');
    return phone;
  }

  test('refuses a backwards range', async () => {
    await openExport();

    await type('Last day', '2026-01-01');
    await press('Create PDF');

    expect(await shown('The first day can’t come after the last day.')).toBeVisible();
  });

  test('shows progress while it builds', async () => {
    const { pdf } = await openExport();
    pdf.share.mockReturnValue(new Promise(() => undefined));

    await press('Create PDF');

    expect(await shown('Building the PDF…')).toBeVisible();
  });

  test('says when printing failed', async () => {
    const { pdf } = await openExport();
    pdf.share.mockRejectedValue(new Error('Printing failed'));

    await press('Create PDF');

    expect(await shown("Couldn't make the PDF, try again")).toBeVisible();
  });
});
