import { range } from 'd3-array';

import { createSyncLog, type LogEvent } from '@/stores/logStore';

import { FakeStorage } from '../support/FakeStorage';

const SENT: LogEvent = {
  at: 0,
  direction: 'push',
  metricKey: 'steps',
  value: 500,
  result: 'ok',
  code: 'sent',
};
const DENIED: LogEvent = { ...SENT, value: null, result: 'skipped', code: 'accessDenied' };
const FAILED: LogEvent = { ...SENT, result: 'failed', code: 'serverError' };

let storage: FakeStorage;
let reportUnreadableKeys: jest.Mock;

function openLog() {
  return createSyncLog({ storage, reportError: jest.fn(), reportUnreadableKeys });
}

async function appendEvents(events: LogEvent[], log = openLog()) {
  events.forEach(log.addEntry);
  await log.saveEntries();
  return log.store.getState().entries ?? [];
}

/** Returns what a new process finds in storage. */
function loadEntries() {
  return appendEvents([]);
}

function createDistinctEvents(event: LogEvent, count: number) {
  return range(count).map((value) => ({ ...event, value }));
}

beforeEach(() => {
  storage = new FakeStorage();
  reportUnreadableKeys = jest.fn();
});

it('keeps the newest 2,000 entries, newest first', async () => {
  await appendEvents(createDistinctEvents(SENT, 2100));

  expect((await loadEntries()).map(({ value }) => value)).toEqual(range(2099, 99, -1));
});

it('does not evict the newest 200 failures for successes', async () => {
  await appendEvents(createDistinctEvents(FAILED, 250));
  await appendEvents(createDistinctEvents(SENT, 2500));
  await appendEvents(createDistinctEvents(SENT, 2500));

  const failures = (await loadEntries()).filter(({ result }) => result === 'failed');

  expect(failures.map(({ value }) => value)).toEqual(range(249, 49, -1));
});

it('merges identical repeats of one source into a count', async () => {
  await appendEvents([DENIED, ...createDistinctEvents({ ...SENT, metricKey: 'weight' }, 40)]);
  await appendEvents([DENIED, { ...DENIED, at: 7 }]);

  const stepsEntries = (await loadEntries()).filter(({ metricKey }) => metricKey === 'steps');

  expect(stepsEntries).toMatchObject([{ code: 'accessDenied', at: 7, count: 3 }]);
});

it.each<[string, LogEvent[]]>([
  ['different values', [{ ...FAILED, value: 1 }, FAILED]],
  [
    'different bindings',
    [
      { ...DENIED, bindingId: 'scale' },
      { ...DENIED, bindingId: 'mat' },
    ],
  ],
  ['a condition that ended in between', [DENIED, SENT, DENIED]],
])('does not merge %s', async (_description, events) => {
  expect(await appendEvents(events)).toHaveLength(events.length);
});

it('writes one segment for an append to a full log', async () => {
  const log = openLog();
  await appendEvents(createDistinctEvents(SENT, 2000), log);
  storage.writtenKeys.length = 0;

  await appendEvents([SENT], log);

  expect(storage.writtenKeys).toEqual(['vitalume.log.63']);
});

it('writes an entry whose earlier write failed', async () => {
  const log = openLog();
  storage.canWrite = false;
  await appendEvents([SENT], log);
  storage.canWrite = true;

  await log.saveEntries();

  expect(await loadEntries()).toMatchObject([SENT]);
});

it('removes every key when it is cleared', async () => {
  await appendEvents(createDistinctEvents(SENT, 100));

  await openLog().deleteEntries();

  expect([...storage.items.keys()]).toEqual([]);
});

describe('with a damaged segment', () => {
  beforeEach(async () => {
    await appendEvents(createDistinctEvents(SENT, 40));
    storage.items.set('vitalume.log.1', '{"version":2,"sta');
  });

  it('keeps the entries of the other segments', async () => {
    expect(await loadEntries()).toHaveLength(9);
  });

  it('reports the log as unreadable', async () => {
    await loadEntries();

    expect(reportUnreadableKeys).toHaveBeenCalledWith(['vitalume.log']);
  });
});
