import { z } from 'zod';

import { createListSchema, createPersistedStore, type Migration } from '@/stores/persistedStore';

import { FakeStorage } from '../support/FakeStorage';

const STORED_TEXT = '{"version":1,"state":{"title":"stored","counts":[1,2]}}';

const schema = z.object({
  title: z.string().catch('default'),
  counts: createListSchema(z.number()),
});

function createStoreOver(text: string, migrations?: Migration[]) {
  const storage = new FakeStorage([['example', text]]);
  return { storage, store: createPersistedStore({ storage, key: 'example', schema, migrations }) };
}

async function loadStoreOver(text: string) {
  const { storage, store } = createStoreOver(text);
  await store.loadState();
  return { storage, store };
}

it('loads the stored state', async () => {
  const { store } = await loadStoreOver(STORED_TEXT);

  expect(store.getState()).toEqual({ title: 'stored', counts: [1, 2] });
});

it('keeps the valid fields and items beside invalid ones', async () => {
  const { store } = await loadStoreOver('{"version":1,"state":{"title":7,"counts":[1,"two",3]}}');

  expect(store.getState()).toEqual({ title: 'default', counts: [1, 3] });
});

it.each(['{"version":1,"sta', 'null', '{"version":2,"state":{}}'])(
  'keeps a copy of the unreadable text %s',
  async (text) => {
    const { storage } = await loadStoreOver(text);

    expect(storage.items.get('example.unreadable')).toBe(text);
  },
);

it.each([
  ['an invalid field', '{"version":1,"state":{"title":7}}', 'unreadable'],
  ['an invalid list item', '{"version":1,"state":{"counts":[1,"two"]}}', 'unreadable'],
  ['an unknown field', '{"version":1,"state":{"heading":"stored"}}', 'unreadable'],
  ['truncated text', '{"version":1,"sta', 'unreadable'],
  ['a missing field', '{"version":1,"state":{"title":"stored"}}', 'intact'],
])('classifies %s', async (_description, text, expected) => {
  const { store } = createStoreOver(text);

  expect(await store.loadState()).toBe(expected);
});

it.each([
  [1, 'stored, second, third'],
  [2, 'stored, third'],
  [3, 'stored'],
])('migrates version %i to the current one', async (version, title) => {
  const { storage, store } = createStoreOver(
    JSON.stringify({ version, state: { title: 'stored', counts: [] } }),
    ['second', 'third'].map((name) => (state) => ({
      title: `${schema.parse(state).title}, ${name}`,
    })),
  );

  await store.loadState();

  expect(JSON.parse(storage.items.get('example')!)).toEqual({
    version: 3,
    state: { title, counts: [] },
  });
});

it('does not write defaults over the data after a failed read', async () => {
  const { storage, store } = createStoreOver(STORED_TEXT);
  storage.canRead = false;

  await Promise.allSettled([store.loadState(), store.saveState()]);

  expect(storage.items.get('example')).toBe(STORED_TEXT);
});

it('does not write an unchanged state', async () => {
  const { storage, store } = await loadStoreOver(STORED_TEXT);

  await store.saveState();

  expect(storage.writtenKeys).toEqual([]);
});

it('writes a state whose earlier write failed', async () => {
  const { storage, store } = await loadStoreOver(STORED_TEXT);
  store.setState({ title: 'changed' });
  storage.canWrite = false;
  await store.saveState().catch(() => undefined);

  storage.canWrite = true;
  await store.saveState();

  expect(storage.items.get('example')).toContain('changed');
});

it('leaves the state unchanged when a commit cannot be written', async () => {
  const { storage, store } = await loadStoreOver(STORED_TEXT);
  storage.canWrite = false;

  await store.commitChange(() => ({ title: 'changed' })).catch(() => undefined);

  expect(store.getState().title).toBe('stored');
});

it('stores both of two concurrent commits', async () => {
  const { storage, store } = await loadStoreOver(STORED_TEXT);

  await Promise.all([
    store.commitChange(() => ({ title: 'changed' })),
    store.commitChange(() => ({ counts: [9] })),
  ]);

  expect(storage.items.get('example')).toBe(
    '{"version":1,"state":{"title":"changed","counts":[9]}}',
  );
});

it('refuses to write after the state was deleted', async () => {
  const { store } = await loadStoreOver(STORED_TEXT);

  await store.deleteState();

  await expect(store.saveState()).rejects.toThrow('its state is not loaded');
});
