export type NativePurchase = {
  productId: string;
  /** What `finish` takes: a transaction id on iOS, a purchase token on Android. */
  token: string;
  state: 'purchased' | 'pending' | 'unverified' | 'revoked';
  expiresAt?: number | null;
};

export type NativePurchaseResult = {
  outcome: 'completed' | 'pending' | 'cancelled' | 'alreadyOwned';
  purchases: NativePurchase[];
};

/** What the Swift and the Kotlin in modules/store-billing both offer. They decide nothing. */
export type NativeStore = {
  getProducts: (ids: string[]) => Promise<{ id: string; price: string }[]>;
  purchase: (id: string) => Promise<NativePurchaseResult>;
  getPurchases: () => Promise<NativePurchase[]>;
  /** On Android, to finish is to acknowledge. On iOS these include renewals that have since ended. */
  getUnfinished: () => Promise<NativePurchase[]>;
  finish: (token: string) => Promise<void>;
  /** On iOS this may ask for a password. */
  sync: () => Promise<void>;
  addListener: (event: 'onPurchasesChanged', listener: () => void) => { remove: () => void };
};
