import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { IconCaption } from '@/components/core/IconCaption';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import { useStatisticsActions } from '@/data/statistics';
import { useOpenPaywall } from '@/screens/shared/proGate';
import { useErrorToast } from '@/screens/shared/userActions';
import { IMPORT_RANGES, type ImportRange } from '@/stores/statisticsStore';
import { SPACING } from '@/theme/tokens';

const LIMIT_KEY =
  Platform.OS === 'android' ? 'statistics.history.limitAndroid' : 'statistics.history.limitIos';

interface SendHistoryCardProps {
  range: ImportRange;
  onRangeChange: (range: ImportRange) => void;
}

export function SendHistoryCard({ range, onRangeChange }: SendHistoryCardProps): ReactElement {
  const { translate } = useLocalizer();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <View style={styles.header}>
          <AppText role="heading" variant="row" style={styles.title}>
            {translate('statistics.history.title')}
          </AppText>
          <Badge tone="accent" icon={Sparkles} label={translate('common.pro')} />
        </View>
        <AppText variant="bodySmall" color="textSecondary">
          {translate('statistics.history.description')}
        </AppText>
      </View>
      <SegmentedControl
        label={translate('statistics.history.rangeLabel')}
        options={IMPORT_RANGES.map((value) => ({
          value,
          label: translate(`statistics.history.${value}`),
        }))}
        value={range}
        onChange={onRangeChange}
      />
      {range === 'year' && <IconCaption icon={Info} text={translate(LIMIT_KEY)} />}
    </Card>
  );
}

interface SendHistoryButtonProps {
  range: ImportRange;
  isSending: boolean;
}

/** Stays in place while sending, so that a second tap cannot reach Cancel. */
export function SendHistoryButton({ range, isSending }: SendHistoryButtonProps): ReactElement {
  const { translate } = useLocalizer();
  const isEntitled = useIsEntitled('statistics');
  const openPaywall = useOpenPaywall();
  const showErrorOnFailure = useErrorToast();
  const startMutation = useMutation({ mutationFn: useStatisticsActions().startImport });
  return isEntitled ? (
    <Button
      icon={Upload}
      label={translate('statistics.history.send')}
      isLoading={isSending || startMutation.isPending}
      onPress={() => showErrorOnFailure(startMutation.mutateAsync(range))}
    />
  ) : (
    <Button
      variant="brand"
      icon={Lock}
      label={translate('statistics.history.unlock')}
      onPress={() => openPaywall({ name: 'sendHistory', range })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium },
  text: { gap: SPACING.micro },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
});
