import { isFeatureAllowed } from '@/billing/features';
import type { Binding } from '@/bindings/binding';
import type { Translate } from '@/i18n/translation';
import { getMetric, type MetricDef, type MetricKey, METRICS } from '@/metrics/catalog';
import { getActiveBindings } from '@/sync/selection';

import type { CommandContext } from './CommandContext';
import type { ActionCommand, CommandCatalog, LauncherShortcut } from './commandSchema';

const APP_NAME = 'Vitalume';
const SYNONYM_SEPARATOR = '|';

export type MetricCommandName = 'getLatestReading' | 'pushMetric';

/** A command with its parameter chosen, as the Shortcuts screen and Android's launcher offer it. */
export interface ShortcutAction {
  /** Android keeps it in pinned shortcuts. "staticRunSync" is reserved for the static shortcut. */
  id: string;
  command: ActionCommand;
  /** The metric that `command` reads. */
  metric?: MetricDef;
  title: string;
  siriPhrase: string;
}

export function getMetricSynonyms(metricKey: MetricKey, translate: Translate): string[] {
  return translate(`shortcuts.metricSynonyms.${metricKey}`).split(SYNONYM_SEPARATOR);
}

export function createSyncAction(translate: Translate): ShortcutAction {
  return {
    id: 'runSync',
    command: { name: 'runSync' },
    title: translate('native.runSync.title'),
    siriPhrase: translate('native.runSync.phrases.first', { appName: APP_NAME }),
  };
}

export function createMetricAction(
  name: MetricCommandName,
  metricKey: MetricKey,
  translate: Translate,
): ShortcutAction {
  const metric = translate(`shortcuts.metricNames.${metricKey}`);
  // People say "my sleep", not "my sleep duration".
  const [spokenName = metric] =
    metricKey === 'sleep_duration' ? getMetricSynonyms(metricKey, translate) : [];
  return {
    id: `${name}:${metricKey}`,
    command: { name, metricKey },
    metric: getMetric(metricKey),
    title: translate(`shortcuts.actions.${name}`, { metric }),
    siriPhrase: translate(`native.${name}.phrases.first`, {
      metric: spokenName,
      appName: APP_NAME,
    }),
  };
}

export function createPullAction({ id, name }: Binding, translate: Translate): ShortcutAction {
  return {
    id: `pullBinding:${id}`,
    command: { name: 'pullBinding', bindingId: id },
    title: translate('shortcuts.actions.pullBinding', { binding: name }),
    siriPhrase: translate('native.pullBinding.phrases.first', { binding: name, appName: APP_NAME }),
  };
}

export function createLauncherShortcut({ id, title, command }: ShortcutAction): LauncherShortcut {
  return { id, label: title, commandName: command.name, commandJson: JSON.stringify(command) };
}

function createLauncherActions(context: CommandContext): ShortcutAction[] {
  if (!context.canSync || !isFeatureAllowed('shortcuts', context.isPro)) return [];

  const { translate } = context.localizer;
  const pullActions = getActiveBindings(context).map((binding) =>
    createPullAction(binding, translate),
  );
  // A launcher shows about four shortcuts. The metric is one that the user already shares.
  const [metric] = context.selectionStore.getState().pushedMetrics;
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
