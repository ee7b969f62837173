import { getMetricSynonyms } from '@/commands/commandCatalog';
import { normalizeSearchText } from '@/i18n/text';
import type { Translate } from '@/i18n/translation';
import type { MetricDef } from '@/metrics/catalog';

/** Returns the metrics whose name, synonyms and category contain every word of `searchText`. */
export function searchMetrics(
  metrics: readonly MetricDef[],
  searchText: string,
  translate: Translate,
): MetricDef[] {
  const searchWords = normalizeSearchText(searchText).split(/\s+/);
  return metrics.filter(({ key, labelKey, category }) => {
    const names = [
      translate(labelKey),
      ...getMetricSynonyms(key, translate),
      translate(`metric.categories.${category}`),
    ];
    const metricText = normalizeSearchText(names.join(' '));
    return searchWords.every((word) => metricText.includes(word));
  });
}
