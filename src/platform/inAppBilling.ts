import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { type Billing, PRO_PRODUCT_ID } from '@/billing/Billing';

import type { StoreBillingModule } from '../../modules/store-billing/StoreBillingModule';

/** Sells Pro through StoreKit 2 on iOS and Play Billing on Android. */
export function createInAppBilling(): Billing {
  const nativeModule = requireNativeModule<StoreBillingModule>('StoreBilling');

  return {
    provider: Platform.OS === 'android' ? 'googlePlay' : 'storeKit',
    getProduct: async () => ({ displayPrice: await nativeModule.getDisplayPrice(PRO_PRODUCT_ID) }),
    buyProduct: () => nativeModule.buyProduct(PRO_PRODUCT_ID),
    restorePurchases: () => nativeModule.restorePurchases(PRO_PRODUCT_ID),
    getOwnership: () => nativeModule.getOwnership(PRO_PRODUCT_ID),
    subscribeToChanges(callback) {
      const subscription = nativeModule.addListener('onOwnershipChange', callback);
      return () => subscription.remove();
    },
  };
}
