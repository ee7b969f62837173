import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CANVAS_HEIGHT } from '@/components/charts/TrendCanvas';
import { Skeleton } from '@/components/core/Skeleton';
import { useLocalizer } from '@/data/runtime';

const TEXT_BLOCK_HEIGHT = 36;

export function TrendSkeleton(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={styles.column}
    >
      <Skeleton height={TEXT_BLOCK_HEIGHT} width="40%" />
      <Skeleton height={CANVAS_HEIGHT} radius="input" />
      <View style={styles.statistics}>
        <Skeleton height={TEXT_BLOCK_HEIGHT} width="28%" />
        <Skeleton height={TEXT_BLOCK_HEIGHT} width="28%" />
        <Skeleton height={TEXT_BLOCK_HEIGHT} width="28%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'space-between' },
  statistics: { flexDirection: 'row', justifyContent: 'space-between' },
});
