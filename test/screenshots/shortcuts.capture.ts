import { createMetricAction, createSyncAction } from '@/commands/commandCatalog';

import { addBinding } from '../e2e/support/bindingSteps';
import { type CaptureFixtures, captureState } from './captureState';

const PATH = '/settings/shortcuts';

async function openWithBindings({ page, app }: CaptureFixtures) {
  await app.launchConnected({ path: PATH, isPro: true });
  await addBinding(page);
  await addBinding(page, {
    id: 'thermometer',
    name: 'Thermometer',
    entityId: 'sensor.thermometer_temperature',
    metricKey: 'body_temperature',
    sourceUnit: '°C',
  });
}

function getActionTitles({ translate }: CaptureFixtures) {
  return {
    sync: createSyncAction(translate).title,
    get: createMetricAction('getLatestReading', 'heart_rate', translate).title,
    push: createMetricAction('pushMetric', 'sleep_duration', translate).title,
    pull: translate('shortcuts.actions.pullBinding', { binding: 'Bathroom scale' }),
  };
}

async function runActions({ page, translate }: CaptureFixtures, titles: string[]) {
  for (const action of titles) {
    await page.getByRole('button', { name: translate('shortcuts.run', { action }) }).click();
    await page.getByRole('progressbar').waitFor({ state: 'detached' });
  }
}

captureState('shortcuts-free', ({ app }) => app.launchConnected({ path: PATH }));

captureState('shortcuts-reading', async (fixtures) => {
  await openWithBindings(fixtures);
  await runActions(fixtures, [getActionTitles(fixtures).get]);
});

captureState('shortcuts-replies', async (fixtures) => {
  const { sync, push, pull } = getActionTitles(fixtures);
  await openWithBindings(fixtures);
  await runActions(fixtures, [pull, sync]);
  await fixtures.page.evaluate(() => devControls.setOffline(true));
  await runActions(fixtures, [push]);
});

captureState('shortcuts-demo', async (fixtures) => {
  await fixtures.app.launchDemo({ path: PATH, isPro: true });
  await runActions(fixtures, [getActionTitles(fixtures).get]);
});

captureState('shortcuts-metric-picker', async (fixtures) => {
  await fixtures.app.launchConnected({ path: PATH, isPro: true });
  await fixtures.page.getByText(getActionTitles(fixtures).get, { exact: true }).click();
  await fixtures.page.getByRole('radio').first().waitFor();
});

captureState('shortcuts-binding-picker', async (fixtures) => {
  await openWithBindings(fixtures);
  await fixtures.page.getByText(getActionTitles(fixtures).pull, { exact: true }).click();
  await fixtures.page.getByRole('radio').first().waitFor();
});

captureState('shortcuts-automation', async ({ page, app, translate, setScrollTarget }) => {
  await app.launchConnected({ path: PATH });
  setScrollTarget(page.getByText(translate('shortcuts.ios.lockedNote')));
});
