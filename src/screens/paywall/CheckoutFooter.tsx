import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { InlineMessage } from '@/components/core/InlineMessage';
import { useProduct } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';

import { LegalLinks } from '../shared/LegalLinks';
import { useCheckout } from './checkout';

interface BuyButtonProps {
  onPress: () => void;
  isBuying: boolean;
  isDisabled: boolean;
}

/** Offers the purchase once the price is known, and a retry when the price failed to load. */
function BuyButton({ onPress, isBuying, isDisabled }: BuyButtonProps): ReactElement {
  const { translate } = useLocalizer();
  const { data: product, isError, refetch } = useProduct();

  function getLabel(): string {
    if (!product) return translate('paywall.loadingPrice');
    if (isBuying) return translate('paywall.buying');
    return translate('paywall.buy', { price: product.displayPrice });
  }

  if (isError) {
    return (
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={translate('common.tryAgain')}
        onPress={() => void refetch()}
      />
    );
  }
  return (
    <Button
      variant="brand"
      label={getLabel()}
      isLoading={!product || isBuying}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}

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
