import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { PageTitle } from '@/components/layout/PageTitle';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useEntitlement, usePurchaseActions } from '@/data/entitlement';
import { useAppMode, useLocalizer } from '@/data/runtime';
import { useGoBack } from '@/screens/shared/navigation';
import { useErrorToast } from '@/screens/shared/userActions';
import { SPACING } from '@/theme/tokens';

import { CheckoutFooter } from './CheckoutFooter';
import { ProOffer } from './ProOffer';
import { PurchaseSuccess } from './PurchaseSuccess';

const LOGO_SIZE = 64;

export function PaywallScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { pro } = useEntitlement();
  const { discardDeclinedActions } = usePurchaseActions();
  const showErrorOnFailure = useErrorToast();
  const handleUnmount = useEffectEvent(() => showErrorOnFailure(discardDeclinedActions()));
  const isDemo = useAppMode() === 'demo';
  const goBack = useGoBack();
  const header = (
    <StackHeader closeAction={{ label: translate('common.close'), onPress: goBack }} />
  );

  useEffect(() => () => handleUnmount(), []);

  if (pro) {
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
        description={translate(isDemo ? 'paywall.demoDescription' : 'paywall.description')}
      />
      <ProOffer />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // The logo shares the close button's row, which leaves enough height for the price card.
  logo: { alignItems: 'center', paddingTop: SPACING.large, paddingBottom: SPACING.tiny },
});
