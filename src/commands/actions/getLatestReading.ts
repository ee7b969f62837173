import type { MetricDef } from '@/metrics/catalog';
import { createQuantity } from '@/metrics/units';

import type { CommandContext } from '../CommandContext';
import type { Reply } from '../commandSchema';
import { createMetricFailure } from '../failureReplies';
import { formatSpokenReading } from '../formatSpokenReading';
import { queryReadingResult } from '../queryReadingResult';

export async function getLatestReading(context: CommandContext, metric: MetricDef): Promise<Reply> {
  const { translate, units } = context.localizer;
  const { reading, errorCode } = await queryReadingResult(context, metric);
  if (!reading) return createMetricFailure(errorCode, metric, translate);

  const quantity = createQuantity(metric, reading.value, units);
  return {
    ok: true,
    message: formatSpokenReading(context, metric, quantity, reading.sampleEnd),
    ...quantity,
    sampleEnd: new Date(reading.sampleEnd).toISOString(),
  };
}
