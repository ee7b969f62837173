import type { MetricKey } from '@/metrics/catalog';

/** The prefix of every health store query. A sync run invalidates it. */
export const HEALTH_QUERY_KEY = ['health'];

/** Returns the key of a query that a change notification for `metricKey` invalidates. */
export function getHealthQueryKey(metricKey: MetricKey, ...details: string[]): string[] {
  return [...HEALTH_QUERY_KEY, metricKey, ...details];
}
