import { z } from 'zod';

import { createTimestampSchema } from './createTimestampSchema';

export const metadataSchema = z.strictObject({
  source: z.string(),
  statistic_id: z.string(),
  name: z.string().nullable(),
  mean_type: z.literal([0, 1, 2]),
  has_sum: z.boolean(),
  unit_class: z.string().nullable(),
  unit_of_measurement: z.string().nullable(),
});

export const rowSchema = z.strictObject({
  start: createTimestampSchema('Invalid start'),
  min: z.number().optional(),
  mean: z.number().optional(),
  max: z.number().optional(),
  sum: z.number().optional(),
});

export interface Statistic {
  /** As the last import sent it. */
  metadata: z.infer<typeof metadataSchema>;
  /** Oldest first; `start` is in epoch milliseconds. */
  rows: z.infer<typeof rowSchema>[];
}

/** The recorder's external statistics. */
export class StatisticsStore {
  private readonly statistics = new Map<string, Statistic>();

  getStatistic(statisticId: string): Statistic | undefined {
    return this.statistics.get(statisticId);
  }

  listStatistics(): Statistic[] {
    return [...this.statistics.values()];
  }

  /** Replaces the metadata and the rows of the same hours. */
  importStatistic({ metadata, rows }: Statistic): void {
    const storedRows = this.statistics.get(metadata.statistic_id)?.rows ?? [];
    const rowsByStart = new Map([...storedRows, ...rows].map((row) => [row.start, row]));
    const mergedRows = [...rowsByStart.values()].sort(
      (first, second) => first.start - second.start,
    );
    this.statistics.set(metadata.statistic_id, { metadata, rows: mergedRows });
  }

  clearStatistic(statisticId: string): void {
    this.statistics.delete(statisticId);
  }
}
