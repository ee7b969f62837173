import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { TextLink } from '@/components/core/TextLink';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { useMetricStatus } from '@/screens/shared/metricStatus';
import { MetricStatusBadge } from '@/screens/shared/MetricStatusBadge';
import { useOpenHealthSettings } from '@/screens/shared/userActions';
import { SPACING } from '@/theme/tokens';

import { CardTitle, MetricLink } from './CardLayout';

const NOTICES = {
  accessDenied: { titleKey: 'common.noAccess', hasSettingsLink: true },
  noData: { titleKey: 'common.noData', hasSettingsLink: false },
  noDataOrAccess: { titleKey: 'common.noData', hasSettingsLink: true },
  totalCaloriesOnly: { titleKey: 'common.noData', hasSettingsLink: false },
  noDataSource: { titleKey: 'dashboard.card.readFailed', hasSettingsLink: true },
  paused: { titleKey: 'metrics.statuses.paused', hasSettingsLink: false },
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
  const status = useMetricStatus(metric);

  const { titleKey, hasSettingsLink } = NOTICES[noticeName];
  const metricName = translate(metric.labelKey);
  const title = translate(titleKey);
  const hint = translate(`dashboard.card.${noticeName}Hint`, { metric: metricName });
  const summary = translate('dashboard.card.noticeSummary', { metric: metricName, title, hint });
  // Any other push status would repeat the notice.
  const showsStatus =
    status?.direction === 'pull' || status?.name === 'pending' || status?.reason === 'pushFailed';

  return (
    <Card style={styles.card}>
      <MetricLink metric={metric} summary={summary}>
        <View style={styles.text}>
          <CardTitle
            metric={metric}
            isMuted={noticeName === 'accessDenied' || noticeName === 'paused'}
          />
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {hint}
          </AppText>
        </View>
      </MetricLink>
      {status && showsStatus && <MetricStatusBadge status={status} variant="plain" />}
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
