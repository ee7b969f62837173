import { commandCatalogSchema } from '@/commands/commandSchema';

import { connectWithPro, runCommand } from '../../commands/commandFixture';
import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

function getCatalog() {
  return commandCatalogSchema.parse(app.companionBridge.catalog);
}

it('lists all 38 metrics at the first launch', () => {
  expect(getCatalog().metrics).toHaveLength(38);
});

it.each([
  ['pulse', 'heart_rate'],
  ['sleep', 'sleep_duration'],
])('has "%s" as a synonym of %s alone', (synonym, metricKey) => {
  const options = getCatalog().metrics.filter(({ synonyms }) => synonyms.includes(synonym));

  expect(options.map(({ id }) => id)).toEqual([metricKey]);
});

describe('with Pro and a binding', () => {
  beforeEach(async () => {
    app.addSample('steps', 500);
    await connectWithPro(['steps']);
    await app.saveBinding();
  });

  it('offers a launcher shortcut for each Pro action', () => {
    expect(getCatalog().launcherShortcuts.map(({ label }) => label)).toEqual([
      'Get latest steps',
      'Push steps',
      'Pull Bathroom scale',
    ]);
  });

  it('gives each launcher shortcut a command that succeeds', async () => {
    const replies = await Promise.all(
      getCatalog().launcherShortcuts.map(({ commandJson }) => runCommand(JSON.parse(commandJson))),
    );

    expect(replies.map(({ ok }) => ok)).toEqual([true, true, true]);
  });

  it('removes the launcher shortcuts when Pro is revoked', async () => {
    await app.revokePro();

    expect(getCatalog().launcherShortcuts).toEqual([]);
  });

  it('follows a renamed binding', async () => {
    await app.saveBinding({ name: 'Upstairs scale' });

    expect(getCatalog().bindings).toEqual([{ id: 'scale', title: 'Upstairs scale', synonyms: [] }]);
  });

  it('is not published again by a sync run', async () => {
    const publishCatalog = jest.spyOn(app.companionBridge, 'publishCatalog');
    app.addSample('steps', 250);

    await app.runSync();

    expect(publishCatalog).not.toHaveBeenCalled();
  });

  it('loses its bindings and launcher shortcuts on Disconnect', async () => {
    await app.runtime.disconnectHub();

    expect(getCatalog()).toMatchObject({ bindings: [], launcherShortcuts: [] });
  });
});
