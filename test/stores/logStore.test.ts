import { appendLogEntry, createLogStore, type SyncLogEntry } from '@/stores/logStore';
import { createMemoryStorage } from '@/stores/storage';

const SENT: SyncLogEntry = {
  id: '1',
  at: 0,
  direction: 'push',
  metricKey: 'steps',
  value: 1,
  result: 'ok',
  message: { key: 'sent' },
};
const NO_ACCESS: SyncLogEntry = {
  ...SENT,
  value: null,
  result: 'skipped',
  message: { key: 'noAccess' },
};

function appendEntries(entries: SyncLogEntry[]) {
  const logStore = createLogStore(createMemoryStorage());
  for (const entry of entries) appendLogEntry(logStore, entry);
  return logStore.getState().entries;
}

it('keeps the newest 2,000 entries', () => {
  const entries = appendEntries(Array.from({ length: 2005 }, (_, value) => ({ ...SENT, value })));

  expect([entries.length, entries[0]?.value, entries.at(-1)?.value]).toEqual([2000, 2004, 5]);
});

it("omits a skip that repeats the metric's previous entry", () => {
  expect(appendEntries([NO_ACCESS, { ...SENT, metricKey: 'weight' }, NO_ACCESS])).toHaveLength(2);
});

it('logs the same skip again after the metric was sent', () => {
  expect(appendEntries([NO_ACCESS, SENT, NO_ACCESS])).toHaveLength(3);
});
