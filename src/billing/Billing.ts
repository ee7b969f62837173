/** The one non-consumable product, with the same ID in both app stores. */
export const PRO_PRODUCT_ID = 'app.vitalume.pro';

export interface Product {
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export type Ownership = 'owned' | 'pending' | 'notOwned' | 'revoked';

/** The app store's billing service. Methods reject when the store fails. */
export interface Billing {
  /**
   * Google Play refunds a purchase that no query acknowledges, such as a promo code. StoreKit
   * reports a purchase that awaits approval as `notOwned`.
   */
  readonly provider: 'storeKit' | 'googlePlay';
  getProduct(): Promise<Product>;
  buyProduct(): Promise<PurchaseOutcome>;
  /** Can prompt for the store account, which the user can cancel. Call it only from a button. */
  restorePurchases(): Promise<Ownership | 'cancelled'>;
  /** Reads ownership without a prompt. */
  getOwnership(): Promise<Ownership>;
  /** Calls `callback` when a transaction completes or is revoked outside `buyProduct`. */
  subscribeToChanges(callback: () => void): () => void;
}
