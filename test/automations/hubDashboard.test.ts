import { getDashboardPath, saveDashboard } from '@/automations/hubDashboard';

import { app, hub, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

const URL_PATH = 'vitalume-health';

function saveWithTitle(title: string, discardsEdits = false) {
  return saveDashboard(app.context.hub.client, URL_PATH, { title, views: [] }, { discardsEdits });
}

function getStoredConfig() {
  return hub.listDashboards().find(({ listItem }) => listItem.url_path === URL_PATH)?.config;
}

beforeEach(() => app.connectHub());

it.each([
  [null, 'vitalume-health'],
  ['Zoë Ann', 'vitalume-zoe-ann-health'],
])('gives the name %s the path %s', (personName, expectedPath) => {
  expect(getDashboardPath(personName)).toBe(expectedPath);
});

it('replaces a dashboard that nobody has edited', async () => {
  await saveWithTitle('First');

  await saveWithTitle('Second');

  expect(getStoredConfig()).toMatchObject({ title: 'Second' });
});

it('does not treat a different order of keys as an edit', async () => {
  await saveWithTitle('First');
  hub.editDashboard(URL_PATH, { views: [], ...getStoredConfig() });

  expect(await saveWithTitle('Second')).toBe('saved');
});

it.each([
  ['keeps', () => ({ ...getStoredConfig(), title: 'Edited' })],
  ['lacks', () => ({ title: 'Edited', views: [] })],
])('does not replace an edited dashboard that %s its checksum', async (_verb, createEdit) => {
  await saveWithTitle('First');
  hub.editDashboard(URL_PATH, createEdit());

  expect(await saveWithTitle('Second')).toBe('edited');
  expect(getStoredConfig()).toMatchObject({ title: 'Edited' });
});

it('does not replace a dashboard that it cannot read', async () => {
  await saveWithTitle('First');
  hub.failRequests(({ name }) => name === 'socket lovelace/config', 500);

  await expect(saveWithTitle('Second')).rejects.toMatchObject({ code: 'serverError' });
  expect(getStoredConfig()).toMatchObject({ title: 'First' });
});

it('completes a dashboard whose first save was interrupted', async () => {
  const stopFailing = hub.failRequests(({ name }) => name === 'socket lovelace/config/save');
  await saveWithTitle('First').catch(stopFailing);

  expect(await saveWithTitle('Second')).toBe('saved');
});
