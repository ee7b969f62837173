import { normalizeSearchText } from '@/i18n/text';
import type { Translate } from '@/i18n/translation';
import type { MetricDef } from '@/metrics/catalog';

/** Returns the metrics whose translated name and category contain every word of `searchText`. */
export function searchMetrics(
  metrics: readonly MetricDef[],
  searchText: string,
  translate: Translate,
): MetricDef[] {
  const searchWords = normalizeSearchText(searchText).split(/\s+/);
  return metrics.filter(({ labelKey, category }) => {
    const categoryName = translate(`metric.categories.${category}`);
    const metricText = normalizeSearchText(`${translate(labelKey)} ${categoryName}`);
    return searchWords.every((word) => metricText.includes(word));
  });
}
