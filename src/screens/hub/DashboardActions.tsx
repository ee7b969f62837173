import { setStringAsync } from 'expo-clipboard';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSuccessHaptic } from '@/components/core/feedback';
import { TextLink } from '@/components/core/TextLink';
import { useShowToast } from '@/components/core/Toast';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { createDashboardYaml } from '@/hub/createDashboardYaml';
import { useErrorToast } from '@/screens/shared/userActions';
import { SPACING } from '@/theme/tokens';

import { DashboardCopiedSheet } from './DashboardCopiedSheet';
import { useOpenHub } from './useOpenHub';

/** "Copy dashboard" and "Open Home Assistant", as a row of a `ListGroup`. */
export function DashboardActions(): ReactElement {
  const { translate } = useLocalizer();
  const context = useSyncContext();
  const openHub = useOpenHub();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function copyDashboard(): Promise<void> {
    const { entityIds, personName } = context.metricStore.getState();
    const entities = context.selectionStore.getState().pushedMetrics.map((metric) => ({
      metric,
      entityId: entityIds[metric.key],
    }));
    if (entities.length === 0) {
      showToast({ message: translate('hubSettings.dashboard.noMetrics') });
      return;
    }
    await setStringAsync(createDashboardYaml(entities, personName, translate));
    playSuccessHaptic();
    setIsSheetVisible(true);
  }

  return (
    <View style={styles.row}>
      <TextLink
        label={translate('hubSettings.dashboard.copy')}
        trailingIcon={Copy}
        onPress={() => showErrorOnFailure(copyDashboard())}
      />
      <TextLink
        role="link"
        label={translate('hubSettings.dashboard.open')}
        trailingIcon={ArrowUpRight}
        onPress={openHub}
      />
      <DashboardCopiedSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.large,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.micro,
  },
});
