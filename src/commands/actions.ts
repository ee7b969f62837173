import { isFeatureAllowed } from '@/billing/features';
import { HUB_ERROR_POLICIES, isHubErrorCode } from '@/hub/HubError';
import { type MetricDef, METRICS } from '@/metrics/catalog';

import type { CommandContext } from './CommandContext';
import type { ActionCommand, Reply } from './commandSchema';
import { handleGetLatestReading } from './latestReading';
import { createPullReply } from './pullReply';
import { createFailure, createMetricFailure, createStatusReply } from './replies';

async function handlePushMetric(
  { engine, localizer }: CommandContext,
  metric: MetricDef,
): Promise<Reply> {
  const { translate } = localizer;
  const { outcome, failureCode } = await engine.pushMetric(metric.key);

  if (outcome === 'sent' || outcome === 'fromHub') {
    const message = translate(`replies.push.${outcome}`, {
      metric: translate(`shortcuts.metricNames.${metric.key}`),
    });
    return { ok: true, message };
  }
  if (!failureCode) return createMetricFailure(outcome ?? 'failed', metric, translate);

  const isQueued =
    outcome === 'failed' &&
    isHubErrorCode(failureCode) &&
    HUB_ERROR_POLICIES[failureCode].retry !== 'never';
  return createFailure(failureCode, translate, isQueued ? 1 : 0);
}

async function handlePullBinding(
  { engine, bindingStore, localizer }: CommandContext,
  bindingId: string,
): Promise<Reply> {
  const { translate } = localizer;
  const binding = bindingStore.getState().bindings.find(({ id }) => id === bindingId);
  if (!binding) return createFailure('unknownBinding', translate);

  const { outcome, failureCode } = await engine.pullBinding(bindingId);
  if (failureCode && !outcome?.savedCount) return createFailure(failureCode, translate);
  if (outcome) return createPullReply(outcome, binding, localizer);

  const message = translate('replies.bindingDisabled', { binding: binding.name });
  return { ok: false, errorCode: 'bindingDisabled', message };
}

async function dispatchCommand(context: CommandContext, command: ActionCommand): Promise<Reply> {
  const { translate } = context.localizer;
  if (command.name === 'runSync') {
    return createStatusReply(await context.engine.runSync('command'), translate);
  }
  if (command.name === 'pullBinding') return handlePullBinding(context, command.bindingId);

  const metric = METRICS.find(({ key }) => key === command.metricKey);
  if (!metric) return createFailure('unknownMetric', translate);
  if (!context.healthStore.supportsMetric(metric, 'read')) {
    return createMetricFailure('unsupportedMetric', metric, translate);
  }
  return command.name === 'pushMetric'
    ? handlePushMetric(context, metric)
    : handleGetLatestReading(context, metric);
}

/** Checks the connection and the entitlement, runs `command`, and marks a reply of demo mode. */
export async function executeCommand(
  context: CommandContext,
  command: ActionCommand,
): Promise<Reply> {
  const { translate } = context.localizer;
  if (!context.canSync) return createFailure('notConnected', translate);
  if (command.name !== 'runSync' && !isFeatureAllowed('shortcuts', context.isPro)) {
    return createFailure('proRequired', translate);
  }

  const reply = await dispatchCommand(context, command);
  if (!context.isDemo) return reply;
  return { ...reply, message: translate('replies.demo', { message: reply.message }) };
}
