import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { TextLink } from '@/components/core/TextLink';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { SyncStatusBadge } from '@/screens/shared/SyncStatusBadge';
import { useMetricSyncStatus } from '@/screens/shared/useMetricSyncStatus';
import { useOpenHealthSettings } from '@/screens/shared/userActions';
import { SPACING } from '@/theme/tokens';

import { CardTitle } from './CardTitle';
import { MetricLink } from './MetricLink';

const NOTICES = {
  noAccess: { titleKey: 'common.noAccess', hasSettingsLink: true },
  noData: { titleKey: 'common.noData', hasSettingsLink: false },
  noDataOrAccess: { titleKey: 'common.noData', hasSettingsLink: true },
  deferred: { titleKey: 'dashboard.card.deferred', hasSettingsLink: false },
  readFailed: { titleKey: 'dashboard.card.readFailed', hasSettingsLink: true },
} as const;

export type NoticeName = keyof typeof NOTICES;

interface NoticeCardProps {
  metric: MetricDef;
  noticeName: NoticeName;
}

/** Explains why a metric has no value. */
export function NoticeCard({ metric, noticeName }: NoticeCardProps): ReactElement {
  const { translate } = useLocalizer();
  const openHealthSettings = useOpenHealthSettings();
  const status = useMetricSyncStatus(metric.key);

  const { titleKey, hasSettingsLink } = NOTICES[noticeName];
  const metricName = translate(metric.labelKey);
  const title = translate(titleKey);
  const hint = translate(`dashboard.card.${noticeName}Hint`, { metric: metricName });
  const summary = translate('dashboard.card.noticeSummary', { metric: metricName, title, hint });
  const showsStatus = !hasSettingsLink || status?.name === 'pending' || status?.name === 'failed';

  return (
    <Card style={styles.card}>
      <MetricLink metric={metric} summary={summary}>
        <View style={styles.text}>
          <CardTitle metric={metric} isMuted={noticeName === 'noAccess'} />
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {hint}
          </AppText>
        </View>
      </MetricLink>
      {status && showsStatus && <SyncStatusBadge status={status} variant="plain" />}
      {hasSettingsLink && (
        <View style={styles.settingsLink}>
          <TextLink label={translate('common.openSettings')} onPress={openHealthSettings} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.small },
  text: { gap: SPACING.tiny },
  title: { paddingTop: SPACING.tiny },
  // The touch target extends into the card's padding instead of adding to its height.
  settingsLink: { marginTop: -SPACING.small, marginBottom: -SPACING.cardPadding },
});
