import { useRouter } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { IconCaption } from '@/components/core/IconCaption';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { useLocalizer } from '@/data/runtime';
import type { SyncLogEntry } from '@/stores/logStore';
import { useIsNarrowWindow } from '@/theme/textScale';
import { SPACING } from '@/theme/tokens';

import { describeLogEntry } from './logEntries';

const DIRECTION_ICONS = { push: ArrowUp, pull: ArrowDown };

const RESULT_BADGES = {
  ok: { tone: 'success', icon: Check },
  failed: { tone: 'error', icon: X },
  skipped: { tone: 'warning', icon: Minus },
} as const;

/** Opens the entry's metric. Memoized, because every appended entry renders the list again. */
export const LogRow = memo(function LogRow({ entry }: { entry: SyncLogEntry }): ReactElement {
  const router = useRouter();
  const { title, message, result, time, summary } = describeLogEntry(entry, useLocalizer());
  const isNarrow = useIsNarrowWindow();
  const outcome = (
    <View style={isNarrow ? styles.outcomeBelow : styles.outcomeBeside}>
      <Badge label={result} {...RESULT_BADGES[entry.result]} />
      <AppText variant="mono" color="textTertiary">
        {time}
      </AppText>
    </View>
  );

  return (
    <ListRow
      aria-label={summary}
      title={title}
      subtitle={
        <>
          <IconCaption icon={DIRECTION_ICONS[entry.direction]} text={message} />
          {isNarrow && outcome}
        </>
      }
      leading={<MetricIcon metricKey={entry.metricKey} />}
      accessory={!isNarrow && outcome}
      onPress={() => router.navigate(`/metric/${entry.metricKey}`)}
    />
  );
});

const styles = StyleSheet.create({
  outcomeBeside: { alignItems: 'flex-end', gap: SPACING.tiny },
  outcomeBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
    paddingTop: SPACING.tiny,
  },
});
