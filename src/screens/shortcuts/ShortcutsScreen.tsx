import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createSyncAction } from '@/commands/commandCatalog';
import { AppText } from '@/components/core/AppText';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { BackHeader } from '@/screens/shared/headers';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { SPACING } from '@/theme/tokens';

import { ActionCard } from './ActionCard';
import { AndroidTips } from './AndroidTips';
import { AutomationExample } from './AutomationExample';
import { BindingActionCard } from './BindingActionCard';
import { MetricActionCard } from './MetricActionCard';
import { OpenShortcutsButton } from './OpenShortcutsButton';

export function ShortcutsScreen(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <ScrollScreen
      header={<BackHeader title={translate(`shortcuts.${PLATFORM_NAME}.title`)} />}
      footer={PLATFORM_NAME === 'ios' ? <OpenShortcutsButton /> : undefined}
    >
      <AppText color="textSecondary" style={styles.introduction}>
        {translate(`shortcuts.${PLATFORM_NAME}.introduction`)}
      </AppText>
      <ActionCard action={createSyncAction(translate)} icon={RefreshCw} iconColor="activity" />
      <Section title={translate('shortcuts.proSection')}>
        <MetricActionCard commandName="getLatestReading" initialMetricKey="heart_rate" />
        <MetricActionCard commandName="pushMetric" initialMetricKey="sleep_duration" />
        <BindingActionCard />
      </Section>
      {PLATFORM_NAME === 'ios' ? <AutomationExample /> : <AndroidTips />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: SPACING.textInset },
});
