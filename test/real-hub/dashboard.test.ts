import { getDashboardPath, saveDashboard } from '@/automations/hubDashboard';
import { buildDashboard } from '@/data/hubDashboard';

import { TRANSPORTS } from '../support/transports';
import { type RealHubApp, setUpRealHub } from './realHubFixture';

const { hub, createApp } = setUpRealHub();

async function addDashboard({ context }: RealHubApp, discardsEdits = false) {
  const urlPath = getDashboardPath(context.metricStore.getState().personName);
  const config = await buildDashboard(context);
  return config && saveDashboard(context.hub.client, urlPath, config, { discardsEdits });
}

function fetchConfig(urlPath = 'vitalume-health') {
  return hub.sendCommand('lovelace/config', { url_path: urlPath });
}

async function listIds(urlPath?: string) {
  return JSON.stringify(await fetchConfig(urlPath)).match(/(sensor\.|vitalume:)\w+/g);
}

async function addEditedDashboard(app: RealHubApp) {
  app.addSample('steps', 500);
  await app.setUpSync(['steps']);
  await addDashboard(app);
  const config = { ...(await fetchConfig()), title: 'Edited' };
  await hub.sendCommand('lovelace/config/save', { url_path: 'vitalume-health', config });
}

it.each(TRANSPORTS)(
  'names only existing entities and statistics with the %s transport',
  async (transport) => {
    const app = createApp();
    app.addSample('steps', 500);
    app.addSample('weight', 71.4);
    await app.setUpSync(['steps', 'heart_rate', 'weight', 'sleep_duration'], { transport });

    await addDashboard(app);

    expect(await listIds()).toEqual([
      'sensor.health_steps',
      'vitalume:health_steps',
      'sensor.health_weight',
      'vitalume:health_weight',
    ]);
  },
);

it('gives each household member a dashboard', async () => {
  const [firstApp, secondApp] = [createApp(), createApp()];
  firstApp.addSample('steps', 500);
  secondApp.addSample('weight', 58.2);
  await firstApp.setUpSync(['steps']);
  await secondApp.setUpSync(['weight'], { personName: 'Zoë Ann' });

  await addDashboard(firstApp);
  await addDashboard(secondApp);

  expect(await listIds()).toEqual(['sensor.health_steps', 'vitalume:health_steps']);
  expect(await listIds('vitalume-zoe-ann-health')).toEqual([
    'sensor.health_zoe_ann_weight',
    'vitalume:health_zoe_ann_weight',
  ]);
});

it('recognizes an unedited dashboard after a restart', async () => {
  const app = createApp();
  app.addSample('steps', 500);
  await app.setUpSync(['steps']);
  await addDashboard(app);
  await hub.restartHub();
  await app.runSync();

  expect(await addDashboard(app)).toBe('saved');
});

it('keeps an edited dashboard', async () => {
  const app = createApp();
  await addEditedDashboard(app);

  expect(await addDashboard(app)).toBe('edited');
  expect(await fetchConfig()).toMatchObject({ title: 'Edited' });
});

it('replaces an edited dashboard with discardsEdits', async () => {
  const app = createApp();
  await addEditedDashboard(app);

  await addDashboard(app, true);

  expect(await fetchConfig()).toMatchObject({ title: 'Health' });
});
