import type { MetricDef } from '@/metrics/catalog';

import type { CommandContext } from '../CommandContext';
import type { Reply } from '../commandSchema';
import { createInterruptionFailure, createMetricFailure } from '../failureReplies';

/** Sends the metric's reading, even when it is unchanged or its push is turned off. */
export async function pushMetric(context: CommandContext, metric: MetricDef): Promise<Reply> {
  const { translate } = context.localizer;
  const result = await context.runSync('command', {
    metricKeys: [],
    forcedMetricKeys: [metric.key],
    pullsAllBindings: false,
    resendsFailedPushes: false,
    checksPushedEntity: false,
  });
  const parameters = { metric: translate(`shortcuts.metricNames.${metric.key}`) };

  const readOutcome = result.readOutcomes.get(metric.key);
  // A forced push is withheld only for a total that is dated before the last delivered one.
  if (readOutcome === 'unchanged') {
    return { ok: true, message: translate('replies.pushSuperseded', parameters) };
  }
  if (readOutcome && readOutcome !== 'queued') {
    return createMetricFailure(readOutcome, metric, translate);
  }

  const sendOutcome = result.sendOutcomes.get(metric.key);
  if (sendOutcome === 'sent') return { ok: true, message: translate('replies.pushed', parameters) };
  if (sendOutcome === 'failed') return createMetricFailure('pushRejected', metric, translate);
  return createInterruptionFailure(
    result.interruption ?? 'unreachable',
    result.pendingCount,
    translate,
  );
}
