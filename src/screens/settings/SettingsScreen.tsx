import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { InlineMessage } from '@/components/core/InlineMessage';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useConnection } from '@/data/connection';
import { useEntitlement } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import { HubCard } from '@/screens/hub/HubCard';
import { useRestorePurchases } from '@/screens/paywall/checkout';
import { BackHeader } from '@/screens/shared/headers';
import { NavigationRow } from '@/screens/shared/navigation';
import { useOpenPaywall } from '@/screens/shared/proGate';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { AppSection } from './AppSection';
import { DisconnectCard } from './DisconnectCard';
import { SyncSection } from './SyncSection';

function ProRow(): ReactElement {
  const { translate } = useLocalizer();
  const { pro, isPurchasePending } = useEntitlement();
  const openPaywall = useOpenPaywall();
  const rowProps = {
    icon: Sparkles,
    iconColor: 'accent',
    title: translate('settings.pro.title'),
  } as const;

  if (pro) {
    const badge = <Badge tone="success" icon={Check} label={translate('settings.pro.owned')} />;
    return <ListRow {...rowProps} accessory={badge} />;
  }
  return (
    <ListRow
      {...rowProps}
      value={translate(isPurchasePending ? 'settings.pro.pending' : 'settings.pro.upgrade')}
      hasChevron
      onPress={() => openPaywall()}
    />
  );
}

function RestorePurchasesRow(): ReactElement {
  const { translate } = useLocalizer();
  const { colors } = useTheme();
  const { restorePurchases, isRestoring, notice } = useRestorePurchases();

  return (
    <>
      <ListRow
        icon={RotateCcw}
        iconColor="nutrition"
        title={translate('settings.restorePurchases')}
        accessory={isRestoring && <ActivityIndicator aria-hidden color={colors.textPrimary} />}
        isDisabled={isRestoring}
        onPress={restorePurchases}
      />
      {notice && (
        <View style={styles.notice}>
          <InlineMessage {...notice} />
        </View>
      )}
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const connection = useConnection();
  return (
    <ScrollScreen header={<BackHeader title={translate('common.settings')} />}>
      <HubCard />
      <SyncSection />
      <AppSection />
      <ListGroup>
        <ProRow />
        <RestorePurchasesRow />
        <NavigationRow href="/settings/about" icon={Info} title={translate('legal.about.title')} />
      </ListGroup>
      {connection && <DisconnectCard />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.cardPadding, paddingTop: 0 },
});
