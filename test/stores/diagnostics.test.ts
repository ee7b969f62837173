import { range } from 'd3-array';

import { HubError } from '@/hub/HubError';

import { app, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

function getRecords() {
  return app.runtime.diagnostics.store.getState();
}

it('records an error without its message', async () => {
  const error = new TypeError(
    'Cannot send 71.4 kg of Anna to http://192.168.1.5 with secret-token',
  );

  app.runtime.diagnostics.reportError(error, 'publishCatalog');
  await app.runtime.diagnostics.store.saveState();

  expect(app.keyValueStorage.items.get('vitalume.diagnostics')).not.toMatch(
    /71\.4|Anna|192\.168|secret/,
  );
});

it('records the code and the status of a hub error', () => {
  app.runtime.diagnostics.reportError(new HubError('serverError', 502), 'addDashboard');

  expect(getRecords().errors).toMatchObject([
    { operation: 'addDashboard', description: expect.stringMatching(/^HubError serverError 502/) },
  ]);
});

it('merges repeats of an error into a count', () => {
  const error = new Error('Session is inactive');

  app.runtime.diagnostics.reportError(error, 'publishCatalog');
  app.runtime.diagnostics.reportError(error, 'publishCatalog');

  expect(getRecords().errors).toMatchObject([{ count: 2 }]);
});

it('keeps the newest 30 errors', () => {
  for (const index of range(40)) {
    app.runtime.diagnostics.reportError(new Error(), `operation${index}`);
  }

  expect(getRecords().errors).toHaveLength(30);
});

it('remembers an unreadable store across launches', async () => {
  app.keyValueStorage.items.set('vitalume.bindings', '{"version":1,"sta');

  await app.relaunchApp();
  await app.relaunchApp();

  expect(getRecords().unreadableKeys).toEqual(['vitalume.bindings']);
});

describe('when reading the log throws', () => {
  beforeEach(async () => {
    app.addSample('steps', 500);
    await app.connectHub(['steps']);
    await app.restartProcess();
    const { items } = app.keyValueStorage;
    jest.spyOn(app.keyValueStorage, 'getItem').mockImplementation(async (key) => {
      if (key.startsWith('vitalume.log') && items.has(key)) throw new Error('Row too big');
      return items.get(key) ?? null;
    });
    await app.waitUntilIdle();
  });

  it('still launches and syncs', () => {
    expect(app.getStatus().code).toBe('upToDate');
  });

  it('reports the log as unreadable', () => {
    expect(getRecords().unreadableKeys).toEqual(['vitalume.log']);
  });

  it('still disconnects', async () => {
    await app.runtime.disconnectHub();

    expect(app.context.mode).toBe('disconnected');
  });
});
