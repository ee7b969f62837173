import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PressableScale } from '@/components/core/PressableScale';
import type { MetricDef } from '@/metrics/catalog';

interface MetricLinkProps {
  metric: MetricDef;
  /** The sentence that a screen reader speaks instead of `children`. */
  summary: string;
  children: ReactNode;
}

/** Opens the metric's detail screen. */
export function MetricLink({ metric, summary, children }: MetricLinkProps): ReactElement {
  const router = useRouter();
  return (
    <PressableScale
      aria-label={summary}
      onPress={() => router.navigate(`/metric/${metric.key}`)}
      style={styles.link}
    >
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, justifyContent: 'flex-start' },
});
