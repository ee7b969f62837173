import { z } from 'zod';

import type { Entity } from './EntityStore';
import { createTimestampSchema } from './formats';
import { findUnitClass } from './units';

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
  state: z.number().optional(),
  sum: z.number().optional(),
});

export type StatisticMetadata = z.infer<typeof metadataSchema>;

export interface Statistic {
  /** As the last import sent it. */
  metadata: StatisticMetadata;
  /** Oldest first; `start` is in epoch milliseconds. */
  rows: z.infer<typeof rowSchema>[];
}

/** The recorder's imported statistics, and the metadata of those that it compiles for sensors. */
export class StatisticsStore {
  private readonly statistics = new Map<string, Statistic>();
  private readonly sensorMetadata = new Map<string, StatisticMetadata>();
  /** Null while writes are applied immediately. */
  private queuedWrites: (() => void)[] | null = null;

  getStatistic(statisticId: string): Statistic | undefined {
    return this.statistics.get(statisticId);
  }

  listStatistics(): Statistic[] {
    return [...this.statistics.values()];
  }

  /** Includes each of `entities` that will have statistics after the next compilation. */
  listMetadata(entities: Entity[]): StatisticMetadata[] {
    return [
      ...this.listStatistics().map(({ metadata }) => metadata),
      ...this.sensorMetadata.values(),
      ...listSensorMetadata(entities).filter((item) => !this.sensorMetadata.has(item.statistic_id)),
    ];
  }

  getQueuedWriteCount(): number {
    return this.queuedWrites?.length ?? 0;
  }

  holdWrites(): () => void {
    const writes = (this.queuedWrites ??= []);
    return () => {
      this.queuedWrites = null;
      for (const applyWrite of writes.splice(0)) applyWrite();
    };
  }

  /** Replaces the metadata and the rows of the same hours. */
  importStatistic({ metadata, rows }: Statistic): void {
    this.queueWrite(() => {
      const storedRows = this.statistics.get(metadata.statistic_id)?.rows ?? [];
      const rowsByStart = new Map([...storedRows, ...rows].map((row) => [row.start, row]));
      const mergedRows = [...rowsByStart.values()].sort(
        (first, second) => first.start - second.start,
      );
      this.statistics.set(metadata.statistic_id, { metadata, rows: mergedRows });
    });
  }

  clearStatistic(statisticId: string): void {
    this.queueWrite(() => {
      this.statistics.delete(statisticId);
      this.sensorMetadata.delete(statisticId);
    });
  }

  compileSensorStatistics(entities: Entity[]): void {
    for (const metadata of listSensorMetadata(entities)) {
      this.sensorMetadata.set(metadata.statistic_id, metadata);
    }
  }

  /** Has no effect when `newEntityId` has statistics, which then continue. */
  renameSensorStatistic(entityId: string, newEntityId: string): void {
    const metadata = this.sensorMetadata.get(entityId);
    if (!metadata || this.sensorMetadata.has(newEntityId)) return;
    this.sensorMetadata.delete(entityId);
    this.sensorMetadata.set(newEntityId, { ...metadata, statistic_id: newEntityId });
  }

  private queueWrite(applyWrite: () => void): void {
    if (this.queuedWrites) this.queuedWrites.push(applyWrite);
    else applyWrite();
  }
}

function listSensorMetadata(entities: Entity[]): StatisticMetadata[] {
  return entities
    .filter((entity) => entity.entity_id.startsWith('sensor.') && entity.attributes.state_class)
    .map(({ entity_id: entityId, attributes }) => {
      const unit = z.string().safeParse(attributes.unit_of_measurement).data ?? null;
      const isMeasurement = attributes.state_class === 'measurement';
      return {
        source: 'recorder',
        statistic_id: entityId,
        name: null,
        mean_type: isMeasurement ? 1 : 0,
        has_sum: !isMeasurement,
        unit_class: findUnitClass(unit),
        unit_of_measurement: unit,
      };
    });
}
