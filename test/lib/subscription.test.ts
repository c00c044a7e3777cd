import { NOT_SUBSCRIBED, PRODUCT_IDS } from '../../lib/subscription/billing';
import { isUnlocked } from '../../lib/subscription/entitlement';
import { createStoreBilling } from '../../lib/subscription/storeBilling';
import { instant } from '../builders';
import { expectWarnings } from '../fakePhone';

describe('the last answer from the store', () => {
  const answer = {
    active: true,
    productId: PRODUCT_IDS.month,
    expiresAt: instant('Tue 12:00'),
    lastCheckedAt: instant('Mon 12:00'),
  };

  test.each([
    ['Fri 12:00', true],
    ['Fri 12:01', false],
  ])('with an expiry of Tue 12:00 is trusted on %s: %s', (now, isTrusted) => {
    expect(isUnlocked(answer, instant(now))).toBe(isTrusted);
  });

  test.each([
    ['Thu 12:00', true],
    ['Thu 12:01', false],
  ])('with no expiry, given on Mon 12:00, is trusted on %s: %s', (now, isTrusted) => {
    expect(isUnlocked({ ...answer, expiresAt: null }, instant(now))).toBe(isTrusted);
  });

  test('of "active" beats a date that had passed already', () => {
    expect(
      isUnlocked({ ...answer, lastCheckedAt: instant('Sun 12:00') }, instant('Sun 12:00')),
    ).toBe(true);
  });

  test('of "not active" has no grace', () => {
    expect(isUnlocked({ ...answer, active: false }, instant('Mon 12:00'))).toBe(false);
  });
});

describe('billing on a native store', () => {
  const paid = {
    productId: PRODUCT_IDS.month,
    token: 'token',
    state: 'purchased',
  };

  function storeWith({
    purchases = [],
    unfinished = purchases,
    outcome = 'completed',
    products = [{ id: PRODUCT_IDS.year, price: '29,99 €' }],
  } = {}) {
    const store = {
      getProducts: async () => products,
      getPurchases: async () => purchases,
      getUnfinished: async () => unfinished,
      purchase: async () => ({ outcome, purchases: outcome === 'completed' ? purchases : [] }),
      finish: jest.fn(async () => undefined),
      sync: jest.fn(async () => undefined),
    };
    return { store, billing: createStoreBilling(store) };
  }

  test("shows the store's own price", async () => {
    expect(await storeWith().billing.getProducts()).toEqual([
      { id: PRODUCT_IDS.year, period: 'year', price: '29,99 €' },
    ]);
  });

  test('grants a purchase', async () => {
    const { billing } = storeWith({ purchases: [paid] });

    expect(await billing.purchase(paid.productId)).toEqual({
      active: true,
      productId: paid.productId,
      expiresAt: null,
    });
  });

  test('finishes a purchase that it finds at launch', async () => {
    const { store, billing } = storeWith({ purchases: [paid] });

    await billing.getEntitlement();

    expect(store.finish).toHaveBeenCalledWith('token');
  });

  test('finishes a renewal that has since ended, without granting it', async () => {
    const { store, billing } = storeWith({ purchases: [], unfinished: [paid] });

    expect(await billing.getEntitlement()).toEqual(NOT_SUBSCRIBED);
    expect(store.finish).toHaveBeenCalledWith('token');
  });

  test('grants a purchase that could not be finished yet', async () => {
    expectWarnings();
    const { store, billing } = storeWith({ purchases: [paid] });
    store.finish.mockRejectedValue(new Error('Offline'));

    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  test('neither grants nor finishes a pending purchase', async () => {
    const { store, billing } = storeWith({ purchases: [{ ...paid, state: 'pending' }] });

    expect(await billing.purchase(paid.productId)).toBe('pending');
    expect(store.finish).not.toHaveBeenCalled();
  });

  test.each([{ state: 'unverified' }, { state: 'revoked' }, { productId: 'another' }])(
    'grants nothing for %j',
    async (fault) => {
      expect(
        await storeWith({ purchases: [{ ...paid, ...fault }] }).billing.getEntitlement(),
      ).toEqual(NOT_SUBSCRIBED);
    },
  );

  test.each(['cancelled', 'pending'])('passes on a purchase that is %s', async (outcome) => {
    expect(await storeWith({ outcome }).billing.purchase(paid.productId)).toBe(outcome);
  });

  test('grants what is owned already, when it is bought again', async () => {
    const { billing } = storeWith({ purchases: [paid], outcome: 'alreadyOwned' });

    expect(await billing.purchase(paid.productId)).toMatchObject({ active: true });
  });

  test('does not believe an empty list from a store that gives no prices', async () => {
    await expect(storeWith({ products: [] }).billing.getEntitlement()).rejects.toThrow(
      'did not answer',
    );
  });

  test('syncs, which may ask for a password, only from Restore', async () => {
    const { store, billing } = storeWith();

    await billing.getEntitlement();
    expect(store.sync).not.toHaveBeenCalled();

    await billing.restore();
    expect(store.sync).toHaveBeenCalled();
  });
});
