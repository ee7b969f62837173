import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { createSyncAction } from '@/commands/shortcutActions';
import { AppText } from '@/components/core/AppText';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/theme/dimensions';

import { BackHeader } from '../shared/BackHeader';
import { useLocalizer } from '../shared/runtimeHooks';
import { ActionCard } from './ActionCard';
import { AndroidTips } from './AndroidTips';
import { AutomationExample } from './AutomationExample';
import { BindingActionCard } from './BindingActionCard';
import { MetricActionCard } from './MetricActionCard';
import { OpenShortcutsButton } from './OpenShortcutsButton';

export function ShortcutsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return (
    <ScrollScreen
      header={<BackHeader title={translate(`shortcuts.${platform}.title`)} />}
      footer={platform === 'ios' ? <OpenShortcutsButton /> : undefined}
    >
      <AppText color="textSecondary" style={styles.introduction}>
        {translate(`shortcuts.${platform}.introduction`)}
      </AppText>
      <ActionCard action={createSyncAction(translate)} icon={RefreshCw} iconColor="activity" />
      <Section title={translate('shortcuts.proSection')}>
        <MetricActionCard commandName="getLatestReading" initialMetricKey="heart_rate" />
        <MetricActionCard commandName="pushMetric" initialMetricKey="sleep_duration" />
        <BindingActionCard />
      </Section>
      {platform === 'ios' ? <AutomationExample /> : <AndroidTips />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: SPACING.textInset },
});
