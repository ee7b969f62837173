import { classifyReadError, HealthStoreError, isDeferralCode } from '@/health/HealthStoreError';
import { createMetricQuery, type MetricQuery } from '@/health/MetricQuery';
import { HubError, runUntilAborted } from '@/hub/HubError';
import {
  getStatisticId,
  type StatisticMetadata,
  type StatisticRow,
  type StatisticsSession,
} from '@/hub/statisticsSession';
import { clampToRange, type MetricDef } from '@/metrics/catalog';
import type { CatalogUnit } from '@/metrics/MetricProperties';
import { findConversion } from '@/metrics/unitConversion';
import { getPreferredUnit } from '@/metrics/units';
import type { ImportCheckpoint, ImportOutcome, ImportResult } from '@/stores/statisticsStore';
import { DAY_MS, hasElapsed, MINUTE_MS, SECOND_MS } from '@/time/durations';

import type { SyncDependencies } from '../dependencies';
import { getFriendlyName } from '../push/sensorStates';
import {
  findCheckpoint,
  findResult,
  getUpdateStart,
  planImport,
  recordCheckpoint,
  saveUnconfirmedImport,
} from './checkpoints';
import { findMissingRows, includesRow, queryRows } from './rows';

/** The `UNIT_CLASS` of each converter in Home Assistant's `util/unit_conversion.py`. */
const UNIT_CLASSES: Partial<Record<CatalogUnit, string>> = {
  km: 'distance',
  cm: 'distance',
  kcal: 'energy',
  min: 'duration',
  ms: 'duration',
  mmHg: 'pressure',
  '%': 'unitless',
  'mg/dL': 'blood_glucose_concentration',
  '°C': 'temperature',
  kg: 'mass',
  g: 'mass',
  mg: 'mass',
  mL: 'volume',
};

/** Most totals have a row within this time, so an update need not download all their rows. */
const BASE_ROW_LOOKBACK_MS = 2 * DAY_MS;

/** A year of one metric takes a fast hub 5 s to store, and one on an SD card much longer. */
const STORE_TIMEOUT_MS = 5 * MINUTE_MS;
const POLL_DELAY_RANGE_MS = { min: 50, max: SECOND_MS };

export class StoreTimeoutError extends Error {
  override readonly name = 'StoreTimeoutError';

  constructor() {
    super(`The hub did not store the acknowledged rows within ${STORE_TIMEOUT_MS} ms`);
  }
}

/** One pass over the due metrics, which uses one WebSocket connection. */
export interface ImportAttempt {
  dependencies: SyncDependencies;
  session: StatisticsSession;
  signal: AbortSignal;
}

interface ImportMetadata extends StatisticMetadata {
  unit: string;
}

/** A statistic that the metric can continue. */
interface HubStatistic {
  metadata: ImportMetadata;
  /** Null when the hub lacks the last import: it is another hub, or the statistic was deleted. */
  checkpoint: ImportCheckpoint | null;
  /** The rows that an update of `checkpoint` replaces, and those shortly before them. */
  recentRows: StatisticRow[];
}

/**
 * An existing statistic keeps its unit, because the hub would relabel its older rows without
 * converting them. Returns null when `hubMetadata` describes data that `metric` cannot continue.
 */
function createMetadata(
  dependencies: SyncDependencies,
  metric: MetricDef,
  statisticId: string,
  hubMetadata: StatisticMetadata | null,
): ImportMetadata | null {
  const metadata: ImportMetadata = {
    statisticId,
    name: getFriendlyName(dependencies, metric),
    kind: metric.aggregation === 'latest' ? 'measurement' : 'total',
    unit: getPreferredUnit(metric, dependencies.getLocalizer().units),
    unitClass: UNIT_CLASSES[metric.unit] ?? null,
  };
  if (!hubMetadata) return metadata;

  const { kind, unit } = hubMetadata;
  const isCompatible = kind === metadata.kind && unit !== null && findConversion(metric.unit, unit);
  return isCompatible ? { ...metadata, unit } : null;
}

/** Version 1 accepted entity IDs of any domain, so two metrics can have the same object ID. */
function isSharedId(
  { metricStore, selectionStore }: SyncDependencies,
  statisticId: string,
): boolean {
  const { entityIds } = metricStore.getState();
  const { pushedMetrics } = selectionStore.getState();
  return (
    pushedMetrics.filter(({ key }) => getStatisticId(entityIds[key]) === statisticId).length > 1
  );
}

/** Returns null when `statisticId` belongs to other data. */
async function fetchStatistic(
  { dependencies, session }: ImportAttempt,
  { metric, now }: MetricQuery,
  statisticId: string,
): Promise<HubStatistic | null> {
  if (isSharedId(dependencies, statisticId)) return null;
  const checkpoint = findCheckpoint(
    dependencies.statisticsStore.getState(),
    metric.key,
    statisticId,
  );
  const [hubMetadata, recentRows] = await Promise.all([
    session.getMetadata(statisticId),
    checkpoint
      ? session.listRows(statisticId, getUpdateStart(checkpoint, now) - BASE_ROW_LOOKBACK_MS)
      : [],
  ]);
  const metadata = createMetadata(dependencies, metric, statisticId, hubMetadata);
  const isCheckpointStored = checkpoint?.lastRow && includesRow(recentRows, checkpoint.lastRow);
  return metadata && { metadata, checkpoint: isCheckpointStored ? checkpoint : null, recentRows };
}

/** The hub acknowledges rows before it stores them, and then stores them in one transaction. */
async function storeRows(
  { dependencies: { clock }, session, signal }: ImportAttempt,
  metadata: StatisticMetadata,
  rows: readonly StatisticRow[],
): Promise<void> {
  const lastRow = rows.at(-1);
  if (!lastRow) return;
  await session.importRows(metadata, rows);

  const sentAt = clock.getTime();
  while (!includesRow(await session.listRows(metadata.statisticId, lastRow.startTime), lastRow)) {
    if (hasElapsed(sentAt, STORE_TIMEOUT_MS, clock.getTime())) throw new StoreTimeoutError();
    const delayMs = clampToRange(clock.getTime() - sentAt, POLL_DELAY_RANGE_MS);
    await runUntilAborted(
      () => new Promise<void>((resolve) => clock.startTimer(resolve, delayMs)),
      signal,
    );
  }
}

/** Sends the rows that the hub lacks, and records a checkpoint once it has stored them. */
async function updateStatistic(
  attempt: ImportAttempt,
  query: MetricQuery,
  { metadata, checkpoint, recentRows }: HubStatistic,
): Promise<ImportOutcome> {
  const { dependencies, session, signal } = attempt;
  const { statisticId, unit } = metadata;
  const plan = planImport(dependencies, query, checkpoint);
  const { startTime } = plan;

  const hasBaseRow = recentRows.some((row) => row.startTime < startTime);
  const hubRows = hasBaseRow ? recentRows : await session.listRows(statisticId, 0);
  const target = { unit, startTime, hubRows, oldestOwnRowTime: checkpoint?.oldestRowTime ?? null };
  const rows = await runUntilAborted(() => queryRows(query, target), signal);
  const firstRow = rows.at(0);
  // An empty read can be a denied one, so the checkpoint stays and its hours are read again.
  if (!firstRow) return checkpoint ? 'stored' : 'noData';

  const { statisticsStore } = dependencies;
  if (plan.isBackfill) await saveUnconfirmedImport(statisticsStore, plan);
  await storeRows(attempt, metadata, findMissingRows(rows, hubRows));
  recordCheckpoint(statisticsStore, plan, {
    statisticId,
    importedAt: query.now,
    oldestRowTime: Math.min(firstRow.startTime, checkpoint?.oldestRowTime ?? firstRow.startTime),
    lastRow: rows.at(-1) ?? firstRow,
  });
  return 'stored';
}

/** Returns the outcome of an error that concerns one metric, and throws any other error again. */
function requireMetricFailure(error: unknown): ImportOutcome {
  if (error instanceof HubError && error.code === 'rejected') return 'rejected';
  const failure = error instanceof HealthStoreError ? classifyReadError(error) : null;
  if (failure === null || isDeferralCode(failure)) throw error;
  return failure;
}

/**
 * Brings one metric's statistic up to date. Rejects only with an error that affects every metric.
 */
export async function importMetric(
  attempt: ImportAttempt,
  metric: MetricDef,
): Promise<ImportResult> {
  const { healthStore, clock, metricStore, statisticsStore, pushQueue, reportError } =
    attempt.dependencies;
  const query = createMetricQuery(healthStore, metric, clock, { excludesOwnSamples: true });
  const statisticId = getStatisticId(metricStore.getState().entityIds[metric.key]);
  const resultBase = { statisticId, checkedAt: query.now, fingerprint: null };
  try {
    const statistic = await fetchStatistic(attempt, query, statisticId);
    if (!statistic) return { ...resultBase, outcome: 'idConflict' };

    const fingerprint = pushQueue.getState().reads[metric.key]?.fingerprint ?? null;
    const lastResult = findResult(statisticsStore.getState(), metric.key, statisticId);
    const hubOutcome = statistic.checkpoint ? 'stored' : 'noData';
    const isCurrent =
      fingerprint !== null &&
      lastResult?.fingerprint === fingerprint &&
      lastResult.outcome === hubOutcome;
    const outcome = isCurrent ? hubOutcome : await updateStatistic(attempt, query, statistic);
    return { ...resultBase, outcome, fingerprint };
  } catch (error) {
    const outcome = requireMetricFailure(error);
    if (outcome === 'readFailed') reportError(error, 'importStatistics');
    return { ...resultBase, outcome };
  }
}
