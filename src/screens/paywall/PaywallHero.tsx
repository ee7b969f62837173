import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { PageTitle } from '@/components/layout/PageTitle';
import { SPACING } from '@/theme/dimensions';

import { useLocalizer } from '../shared/runtimeHooks';

const LOGO_SIZE = 64;

export function PaywallHero(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <View style={styles.hero}>
      <Logo size={LOGO_SIZE} />
      <PageTitle
        align="center"
        title={translate('paywall.title')}
        description={translate('paywall.description')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.small, paddingTop: SPACING.small },
});
