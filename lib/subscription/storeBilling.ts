import { bestEffort } from '../storage/bestEffort';
import {
  NOT_SUBSCRIBED,
  PRODUCT_IDS,
  type Billing,
  type Period,
  type Product,
  type StoreEntitlement,
} from './billing';
import type { NativePurchase, NativeStore } from './nativeStore';

const PERIODS: Period[] = ['month', 'year'];
const OUR_IDS = Object.values(PRODUCT_IDS);

export function createStoreBilling(store: NativeStore): Billing {
  async function getProducts(): Promise<Product[]> {
    const offered = await store.getProducts(OUR_IDS);
    return PERIODS.flatMap((period) =>
      offered
        .filter(({ id }) => id === PRODUCT_IDS[period])
        .map((product) => ({ ...product, period })),
    );
  }

  /**
   * Play refunds a purchase that is left unfinished, and StoreKit hands it back in place of a new
   * one. A failure is passed over, since the next check tries again.
   */
  async function finishSettled(): Promise<void> {
    for (const { state, token } of await store.getUnfinished().catch(() => [])) {
      if (state === 'purchased' || state === 'revoked') await bestEffort(store.finish(token));
    }
  }

  async function grant(purchases: NativePurchase[]): Promise<StoreEntitlement | null> {
    await finishSettled();
    return entitlementFrom(purchases);
  }

  return {
    getProducts,

    purchase: async (productId) => {
      await finishSettled();
      const { outcome, purchases } = await store.purchase(productId);
      if (outcome === 'cancelled' || outcome === 'pending') return outcome;

      const bought = outcome === 'alreadyOwned' ? await store.getPurchases() : purchases;
      const entitlement = await grant(bought);
      if (entitlement) return entitlement;
      if (bought.some((purchase) => purchase.state === 'pending')) return 'pending';
      throw new Error('The store did not confirm the purchase');
    },

    restore: async () => {
      await store.sync();
      return grant(await store.getPurchases());
    },

    getEntitlement: async () => {
      const entitlement = await grant(await store.getPurchases());
      if (entitlement) return entitlement;
      // StoreKit gives an empty list, not an error, when it cannot tell. Prices prove it answered.
      if ((await getProducts()).length === 0) throw new Error('The store did not answer');
      return NOT_SUBSCRIBED;
    },

    onChange: (listener) => {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}

/** Only what is paid and verified counts. */
function entitlementFrom(purchases: NativePurchase[]): StoreEntitlement | null {
  const [longest] = purchases
    .filter(({ state, productId }) => state === 'purchased' && OUR_IDS.includes(productId))
    .sort((first, second) => (second.expiresAt ?? 0) - (first.expiresAt ?? 0));
  return longest
    ? { active: true, productId: longest.productId, expiresAt: longest.expiresAt ?? null }
    : null;
}
