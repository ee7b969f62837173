import { isFeatureAllowed } from '@/billing/features';
import { METRICS } from '@/metrics/catalog';

import type { CommandContext } from '../CommandContext';
import type { ActionCommand, Reply } from '../commandSchema';
import { createFailure, createMetricFailure } from '../failureReplies';
import { getLatestReading } from './getLatestReading';
import { pullBinding } from './pullBinding';
import { pushMetric } from './pushMetric';
import { runSync } from './runSync';

async function dispatchAction(context: CommandContext, command: ActionCommand): Promise<Reply> {
  if (command.name === 'runSync') return runSync(context);
  if (command.name === 'pullBinding') return pullBinding(context, command.bindingId);

  const { translate } = context.localizer;
  const metric = METRICS.find(({ key }) => key === command.metricKey);
  if (!metric) return createFailure('unknownMetric', translate);
  if (!context.healthStore.supportsMetric(metric, 'read')) {
    return createMetricFailure('unsupportedMetric', metric, translate);
  }
  return command.name === 'pushMetric'
    ? pushMetric(context, metric)
    : getLatestReading(context, metric);
}

/** Only the message of `getLatestReading` has a health value: the others run on a locked phone. */
export async function runAction(context: CommandContext, command: ActionCommand): Promise<Reply> {
  const { translate } = context.localizer;
  if (!context.canSync) return createFailure('notConnected', translate);
  if (command.name !== 'runSync' && !isFeatureAllowed('shortcuts', context.isPro)) {
    return createFailure('proRequired', translate);
  }

  const reply = await dispatchAction(context, command);
  if (!context.isDemo) return reply;
  return { ...reply, message: translate('replies.demo', { message: reply.message }) };
}
