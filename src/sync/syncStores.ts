import { type BindingStore, createBindingStore } from '@/stores/bindingStore';
import { createLogStore, type LogStore } from '@/stores/logStore';
import { createMetricStore, type MetricStore } from '@/stores/metricStore';
import { createStatisticsStore, type StatisticsStore } from '@/stores/statisticsStore';
import { createStatusStore, type StatusStore } from '@/stores/statusStore';
import type { KeyValueStorage } from '@/stores/storage';
import { createWatchReadingStore, type WatchReadingStore } from '@/stores/watchReadingStore';

/** The data that belongs to one connection. Disconnect deletes all of it. */
export type SyncStores = {
  metricStore: MetricStore;
  bindingStore: BindingStore;
  logStore: LogStore;
  statusStore: StatusStore;
  watchReadingStore: WatchReadingStore;
  statisticsStore: StatisticsStore;
};

export function createSyncStores(storage: KeyValueStorage): SyncStores {
  return {
    metricStore: createMetricStore(storage),
    bindingStore: createBindingStore(storage),
    logStore: createLogStore(storage),
    statusStore: createStatusStore(storage),
    watchReadingStore: createWatchReadingStore(storage),
    statisticsStore: createStatisticsStore(storage),
  };
}
