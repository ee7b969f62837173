import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import { waitUntil } from '../../support/waitUntil';
import {
  addOldSample,
  addSampleAt,
  connectWithPro,
  getImportCommands,
  getStatistic,
  getSums,
  importHistory,
  syncAfterDelay,
} from './statisticsFixture';

setUpTestApp();

async function reconnectAndClaim() {
  await app.connectHub(['steps']);
  await app.context.household.claimEntities();
  await app.waitUntilIdle();
}

let deleteOldestSample: () => void;
let deleteYesterdaySample: () => void;
let deleteTodaySample: () => void;

beforeEach(async () => {
  deleteOldestSample = addOldSample('steps', 9000, 200);
  addSampleAt('steps', 1000, '1 09:50');
  deleteYesterdaySample = addSampleAt('steps', 5000, '7 18:00');
  deleteTodaySample = addSampleAt('steps', 500, '8 09:00');
  await connectWithPro(['steps']);
});

describe('an update', () => {
  beforeEach(() => importHistory('month'));

  it('raises every later sum after a late sample', async () => {
    addSampleAt('steps', 2000, '7 12:00');
    await syncAfterDelay();

    expect(getSums('steps')).toEqual([1000, 3000, 8000, 8500]);
  });

  it('lowers every later sum after a deleted sample', async () => {
    deleteYesterdaySample();
    await syncAfterDelay();

    expect(getSums('steps')).toEqual([1000, 1000, 1500]);
  });

  it('levels the sums when every recent sample was deleted', async () => {
    deleteYesterdaySample();
    deleteTodaySample();
    await syncAfterDelay();

    expect(getSums('steps')).toEqual([1000, 1000, 1000]);
  });

  it.each([true, false])(
    'keeps the rows after a denied read when isDisclosed=%s',
    async (isDisclosed) => {
      app.healthStore.setReadAccessDisclosed(isDisclosed);
      app.healthStore.setAccessDenied('steps', true);
      await syncAfterDelay();

      expect(getSums('steps')).toEqual([1000, 6000, 6500]);
    },
  );

  it('sends the whole range after the statistic was deleted on the hub', async () => {
    app.hub.clearStatistic('vitalume:health_steps');

    await syncAfterDelay();

    expect(getSums('steps')).toEqual([1000, 6000, 6500]);
  });
});

describe('a second import', () => {
  it('gives the same rows for the same range', async () => {
    await importHistory();
    const firstRows = getStatistic('steps')?.rows;

    await importHistory();

    expect(getStatistic('steps')?.rows).toEqual(firstRows);
  });

  it.each([
    ['month', 'year'],
    ['year', 'month'],
  ] as const)('gives one running sum for a %s after a %s', async (secondRange, firstRange) => {
    await importHistory(firstRange);
    await importHistory(secondRange);

    expect(getSums('steps')).toEqual([9000, 10000, 15000, 15500]);
  });

  it('continues the rows that an earlier connection sent', async () => {
    await importHistory('year');
    await app.runtime.disconnectHub();
    await reconnectAndClaim();

    await importHistory('month');

    expect(getSums('steps')).toEqual([9000, 10000, 15000, 15500]);
  });

  it('covers a year that the hub has acknowledged but not yet stored', async () => {
    const storeHeldRows = hub.holdStatistics();
    await app.context.statistics.startImport('year');
    await waitUntil(() => getImportCommands().length === 1);

    await app.context.statistics.startImport('month');
    await waitUntil(() => getImportCommands().length === 2);
    storeHeldRows();

    expect(getSums('steps')).toEqual([9000, 10000, 15000, 15500]);
  });

  it('keeps the rows of a previous phone, whose samples the new one lacks', async () => {
    await importHistory('month');
    await app.runtime.disconnectHub();
    app.healthStore.clearSamples();
    addSampleAt('steps', 300, '8 11:00');
    await reconnectAndClaim();

    await importHistory('month');

    expect(getSums('steps')).toEqual([1000, 6000, 6500, 6800]);
  });

  it('keeps the rows that are older than the health store’s history limit', async () => {
    await importHistory('year');

    deleteOldestSample();
    addSampleAt('steps', 300, '8 11:00');
    await importHistory('year');

    expect(getSums('steps')).toEqual([9000, 10000, 15000, 15500, 15800]);
  });

  it('keeps the hour in which the history limit falls', async () => {
    const deleteSampleBeforeLimit = addSampleAt('steps', 400, '1 09:10');
    await importHistory('year');

    deleteOldestSample();
    deleteSampleBeforeLimit();
    await importHistory('year');

    expect(getSums('steps')).toEqual([9000, 10400, 15400, 15900]);
  });
});
