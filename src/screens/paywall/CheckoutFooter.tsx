import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { InlineMessage } from '@/components/core/InlineMessage';
import { useLocalizer } from '@/data/runtime';

import { LegalLinks } from '../shared/LegalLinks';
import { BuyButton } from './BuyButton';
import { useCheckout } from './useCheckout';

export function CheckoutFooter(): ReactElement {
  const { translate } = useLocalizer();
  const { buyPro, isBuying, restorePurchases, isRestoring, notice } = useCheckout();
  return (
    <>
      {notice && <InlineMessage {...notice} />}
      <BuyButton isBuying={isBuying} isDisabled={isRestoring} onPress={buyPro} />
      <View>
        <Button
          variant="text"
          label={translate('paywall.restore')}
          isLoading={isRestoring}
          isDisabled={isBuying}
          onPress={restorePurchases}
        />
        <LegalLinks />
      </View>
    </>
  );
}
