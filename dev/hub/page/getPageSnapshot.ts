import { entityStateListSchema } from '@/hub/entityStateSchema';
import type { EntityState } from '@/hub/HubClient';

import type { FaultSettings } from '../FaultInjector';
import type { HubState } from '../HubState';
import type { Statistic } from '../StatisticsStore';

const CHART_ROW_COUNT = 48;

interface StatisticSummary {
  statisticId: string;
  name: string | null;
  unit: string | null;
  rowCount: number;
  firstRowTime: number | null;
  lastRowTime: number | null;
  /** The mean or the change of the sum in each of the newest rows. */
  recentValues: number[];
}

interface PageSnapshot {
  entities: EntityState[];
  statistics: StatisticSummary[];
  faults: FaultSettings;
}

export function getPageSnapshot({ entityStore, statisticsStore, faults }: HubState): PageSnapshot {
  return {
    entities: entityStateListSchema.parse(entityStore.listEntities()),
    statistics: statisticsStore.listStatistics().map(summarizeStatistic),
    faults: faults.settings,
  };
}

function summarizeStatistic({ metadata, rows }: Statistic): StatisticSummary {
  const values = rows.map((row, index) => row.mean ?? (row.sum ?? 0) - (rows[index - 1]?.sum ?? 0));
  return {
    statisticId: metadata.statistic_id,
    name: metadata.name,
    unit: metadata.unit_of_measurement,
    rowCount: rows.length,
    firstRowTime: rows.at(0)?.start ?? null,
    lastRowTime: rows.at(-1)?.start ?? null,
    recentValues: values.slice(-CHART_ROW_COUNT),
  };
}
