export type Period = 'month' | 'year';

/** The same in App Store Connect and in Play Console. */
export const PRODUCT_IDS: Record<Period, string> = {
  month: 'daylark_plus_monthly',
  year: 'daylark_plus_annual',
};

/** The price is the store's own text, in the buyer's currency. */
export type Product = { id: string; period: Period; price: string };

export type StoreEntitlement = {
  active: boolean;
  productId: string | null;
  /** Milliseconds since 1970. Google Play gives the app no date. */
  expiresAt: number | null;
};

export const NOT_SUBSCRIBED: StoreEntitlement = { active: false, productId: null, expiresAt: null };

/** Every call rejects when the store cannot be reached. */
export type Billing = {
  getProducts: () => Promise<Product[]>;
  /** A pending purchase awaits approval or payment, and arrives later through `onChange`. */
  purchase: (productId: string) => Promise<StoreEntitlement | 'cancelled' | 'pending'>;
  restore: () => Promise<StoreEntitlement | null>;
  getEntitlement: () => Promise<StoreEntitlement>;
  /** Returns a way to stop listening. */
  onChange: (listener: () => void) => () => void;
};
