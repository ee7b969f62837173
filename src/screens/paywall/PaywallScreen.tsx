import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Logo } from '@/components/brand/Logo';
import { PageTitle } from '@/components/layout/PageTitle';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useLocalizer, useRuntime } from '@/data/runtime';
import { useGoBack } from '@/screens/shared/navigation';
import { SPACING } from '@/theme/tokens';

import { BenefitList } from './BenefitList';
import { CheckoutFooter } from './CheckoutFooter';
import { PriceCard } from './PriceCard';
import { PurchaseSuccess } from './PurchaseSuccess';

const LOGO_SIZE = 64;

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
    <ScrollScreen
      header={
        <View>
          <View style={styles.logo}>
            <Logo size={LOGO_SIZE} />
          </View>
          <View style={StyleSheet.absoluteFill}>{header}</View>
        </View>
      }
      footer={<CheckoutFooter />}
    >
      <PageTitle
        align="center"
        title={translate('paywall.title')}
        description={translate('paywall.description')}
      />
      <BenefitList />
      <PriceCard />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // The logo shares the close button's row, which leaves enough height for the price card.
  logo: { alignItems: 'center', paddingTop: SPACING.large, paddingBottom: SPACING.tiny },
});
