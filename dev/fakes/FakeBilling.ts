import type { Billing, Ownership, Product, PurchaseOutcome } from '@/billing/Billing';

import { ChangeEmitter } from './ChangeEmitter';

export type FakePurchaseOutcome = PurchaseOutcome | 'failed';

export class FakeBilling extends ChangeEmitter implements Billing {
  provider: Billing['provider'] = 'storeKit';
  purchaseOutcome: FakePurchaseOutcome = 'purchased';
  /** The state of the store account. */
  ownership: Ownership = 'notOwned';
  isStoreAvailable = true;
  /** Every call waits for this promise, so a test can keep the store busy. */
  responseGate: Promise<void> = Promise.resolve();
  callCount = 0;

  async getProduct(): Promise<Product> {
    await this.simulateStoreRequest();
    return { displayPrice: '$9.99' };
  }

  async buyProduct(): Promise<PurchaseOutcome> {
    await this.simulateStoreRequest();
    if (this.purchaseOutcome === 'failed') {
      throw new Error('buyProduct failed: purchaseOutcome=failed');
    }
    if (this.purchaseOutcome === 'purchased') this.ownership = 'owned';
    if (this.purchaseOutcome === 'pending') this.ownership = 'pending';
    return this.purchaseOutcome;
  }

  restorePurchases(): Promise<Ownership> {
    return this.getOwnership();
  }

  async getOwnership(): Promise<Ownership> {
    await this.simulateStoreRequest();
    // StoreKit does not list a purchase that awaits approval.
    if (this.ownership === 'pending' && this.provider === 'storeKit') return 'notOwned';
    return this.ownership;
  }

  private async simulateStoreRequest(): Promise<void> {
    this.callCount += 1;
    await this.responseGate;
    if (!this.isStoreAvailable) throw new Error('Store request failed: isStoreAvailable=false');
  }
}
