import { isFeatureAllowed } from '@/billing/features';
import { METRICS } from '@/metrics/catalog';
import { getActiveBindings, getPushedMetrics } from '@/sync/syncSelectors';

import type { CommandContext } from './CommandContext';
import type { CommandCatalog } from './commandSchema';
import {
  createLauncherShortcut,
  createMetricAction,
  createPullAction,
  getMetricSynonyms,
  type ShortcutAction,
} from './shortcutActions';

function createLauncherActions(context: CommandContext): ShortcutAction[] {
  if (!context.canSync || !isFeatureAllowed('shortcuts', context.isPro)) return [];

  const { translate } = context.localizer;
  const pullActions = getActiveBindings(context).map((binding) =>
    createPullAction(binding, translate),
  );
  // A launcher shows about four shortcuts. The metric is one that the user already shares.
  const [metric] = getPushedMetrics(context);
  if (!metric) return pullActions;
  return [
    createMetricAction('getLatestReading', metric.key, translate),
    createMetricAction('pushMetric', metric.key, translate),
    ...pullActions,
  ];
}

/** Lists every metric and binding whatever the entitlement, so that a reply can explain a refusal. */
export function createCommandCatalog(context: CommandContext): CommandCatalog {
  const { translate } = context.localizer;
  const { bindings } = context.bindingStore.getState();
  return {
    metrics: METRICS.map(({ key, labelKey }) => ({
      id: key,
      title: translate(labelKey),
      synonyms: getMetricSynonyms(key, translate),
    })),
    bindings: bindings.map(({ id, name }) => ({ id, title: name, synonyms: [] })),
    launcherShortcuts: createLauncherActions(context).map(createLauncherShortcut),
  };
}
