import { openHubSocket } from '@/hub/hubSocket';
import {
  createStatisticsSession,
  type StatisticMetadata,
  type StatisticsSession,
} from '@/hub/statisticsSession';
import { HOUR_MS } from '@/time/durations';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import recording from '../fixtures/webSocketExchanges.json';
import { setUpFakeHub } from '../support/setUpFakeHub';

const STEPS: StatisticMetadata = {
  statisticId: 'vitalume:health_steps',
  name: 'Steps',
  kind: 'total',
  unit: 'steps',
  unitClass: null,
};
const WEIGHT: StatisticMetadata = {
  statisticId: 'vitalume:health_weight',
  name: 'Weight',
  kind: 'measurement',
  unit: 'kg',
  unitClass: 'mass',
};

const getHourStart = (hour: number) => Date.parse('2026-12-01T00:00:00Z') + hour * HOUR_MS;
const createTotalRows = (sums: number[]) =>
  sums.map((sum, hour) => ({ startTime: getHourStart(hour), sum }));

const hub = setUpFakeHub();
let session: StatisticsSession;

beforeEach(async () => {
  session = createStatisticsSession(await openHubSocket({ baseUrl: hub.url, token: ADMIN_TOKEN }));
});

it.each([
  ['import_sum', STEPS],
  ['import_with_unit_class', WEIGHT],
])('sends the metadata that a real hub accepted in %s', async (exchangeName, metadata) => {
  await session.importRows(metadata, []);

  const exchange = recording.commands.find(({ name }) => name === exchangeName);
  expect(hub.getStatistics(metadata.statisticId)).toEqual({
    metadata: exchange?.sent.metadata,
    rows: [],
  });
});

it('imports the minimum, mean and maximum of an hour', async () => {
  await session.importRows(WEIGHT, [{ startTime: getHourStart(2), min: 71, mean: 71.5, max: 72 }]);

  expect(hub.getStatistics(WEIGHT.statisticId)?.rows).toEqual([
    { start: Date.parse('2026-12-01T02:00:00Z'), min: 71, mean: 71.5, max: 72 },
  ]);
});

it('imports a year of rows in one call', async () => {
  await session.importRows(STEPS, createTotalRows(Array(8760).fill(0)));

  expect(hub.getStatistics(STEPS.statisticId)?.rows).toHaveLength(8760);
});

it('is rejected for a row that does not start on a whole hour', async () => {
  const rows = [{ startTime: getHourStart(2.5), sum: 1 }];

  await expect(session.importRows(STEPS, rows)).rejects.toMatchObject({ code: 'rejected' });
});

it.each([STEPS, WEIGHT])('reads back the metadata of a $kind statistic', async (metadata) => {
  await session.importRows(metadata, []);

  expect(await session.getMetadata(metadata.statisticId)).toEqual(metadata);
});

it('lists the sums from a start time on', async () => {
  await session.importRows(STEPS, createTotalRows([0, 0, 500]));

  expect(await session.listRows(STEPS.statisticId, getHourStart(1))).toEqual([
    { startTime: getHourStart(1), sum: 0 },
    { startTime: getHourStart(2), sum: 500 },
  ]);
});

it('lists the rows of a measurement', async () => {
  const rows = [{ startTime: getHourStart(1), min: 71.2, mean: 71.3, max: 71.4 }];
  await session.importRows(WEIGHT, rows);

  expect(await session.listRows(WEIGHT.statisticId, 0)).toEqual(rows);
});

it('finds no metadata for an unknown statistic', async () => {
  expect(await session.getMetadata(STEPS.statisticId)).toBeNull();
});

it('finds no rows for an unknown statistic', async () => {
  expect(await session.listRows(STEPS.statisticId, 0)).toEqual([]);
});
