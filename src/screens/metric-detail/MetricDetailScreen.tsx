import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useLocalizer } from '@/data/runtime';
import { getMetric, metricKeySchema } from '@/metrics/catalog';
import { NotFoundScreen } from '@/screens/navigation/NotFoundScreen';
import { BackHeader } from '@/screens/shared/headers';

import { MetricSections } from './MetricSections';

/** From iOS 26 a swipe anywhere goes back, which would compete with scrubbing. The edge still does. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function MetricDetailScreen(): ReactElement {
  const { translate } = useLocalizer();
  const metricKey = metricKeySchema.safeParse(useLocalSearchParams().key).data;
  if (!metricKey) return <NotFoundScreen />;

  const metric = getMetric(metricKey);
  return (
    <ScrollScreen header={<BackHeader title={translate(metric.labelKey)} />}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <MetricSections key={metricKey} metric={metric} />
    </ScrollScreen>
  );
}
