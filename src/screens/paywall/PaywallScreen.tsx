import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StackHeader } from '@/components/layout/StackHeader';

import { useLocalizer, useRuntime } from '../shared/runtimeHooks';
import { useGoBack } from '../shared/useGoBack';
import { BenefitList } from './BenefitList';
import { CheckoutFooter } from './CheckoutFooter';
import { PaywallHero } from './PaywallHero';
import { PriceCard } from './PriceCard';
import { PurchaseSuccess } from './PurchaseSuccess';

export function PaywallScreen(): ReactElement {
  const { translate } = useLocalizer();
  const isPro = useStore(useRuntime().entitlementStore, ({ pro }) => pro);
  const goBack = useGoBack();
  const header = (
    <StackHeader closeAction={{ label: translate('common.close'), onPress: goBack }} />
  );

  if (isPro) {
    return (
      <ScrollScreen header={header}>
        <PurchaseSuccess />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header} footer={<CheckoutFooter />}>
      <PaywallHero />
      <BenefitList />
      <PriceCard />
    </ScrollScreen>
  );
}
