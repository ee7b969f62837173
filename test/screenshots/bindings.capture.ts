import type { PlainTranslationKey } from '@/i18n/translation';
import { DAY_MS, HOUR_MS } from '@/time/durations';

import { addBinding, recordWeighIns, swipeCard } from '../e2e/support/bindingSteps';
import { type CaptureFixtures, captureState } from './captureState';

const GYM_SCALE = {
  id: 'gym',
  name: 'Gym scale',
  entityId: 'sensor.gym_scale_weight',
  sourceUnit: 'lb',
  factor: 0.45359237,
};
const SLEEP_MAT = {
  id: 'mat',
  name: 'Sleep mat',
  entityId: 'sensor.sleep_mat_duration',
  metricKey: 'sleep_duration',
  sourceUnit: 'h',
  factor: 60,
} as const;
const CUFF = {
  id: 'cuff',
  name: 'Cuff',
  entityId: 'sensor.cuff_systolic',
  diastolicEntityId: 'sensor.cuff_diastolic',
  metricKey: 'blood_pressure_systolic',
  sourceUnit: 'mmHg',
} as const;

async function openTab({ app, page, translate }: CaptureFixtures) {
  await app.launchConnected({ isPro: true, metricKeys: [], hasSamples: false });
  await page.getByRole('tab', { name: translate('navigation.tabs.bindings') }).click();
}

async function openList(fixtures: CaptureFixtures) {
  fixtures.hub.setEntity(SLEEP_MAT.entityId, '7.4', undefined, Date.now() - 3 * DAY_MS);
  await openTab(fixtures);
  for (const binding of [GYM_SCALE, SLEEP_MAT, CUFF]) await addBinding(fixtures.page, binding);
}

function pressButton({ page, translate }: CaptureFixtures, key: PlainTranslationKey) {
  return page.getByRole('button', { name: translate(key) }).click();
}

async function chooseSensor(fixtures: CaptureFixtures, name: string) {
  await openTab(fixtures);
  await pressButton(fixtures, 'bindings.add');
  await fixtures.page.getByRole('radio', { name }).click();
}

captureState('bindings-pro-gate', async ({ app, page, translate }) => {
  await app.launchConnected({ path: '/bindings' });
  await page.getByText(translate('bindings.gate.title')).waitFor();
});

captureState('bindings-pro-lost', async (fixtures) => {
  await openList(fixtures);
  await fixtures.page.evaluate(() => {
    devControls.setProOwned(false);
    return devControls.runtime.refreshEntitlement();
  });
  await fixtures.page.getByText(fixtures.translate('bindings.gate.pausedDescription')).waitFor();
});

captureState('bindings-empty', async (fixtures) => {
  await openTab(fixtures);
  await fixtures.page.getByText(fixtures.translate('bindings.empty.title')).waitFor();
});

captureState('bindings-list', openList);

captureState('bindings-swiped', async (fixtures) => {
  await openList(fixtures);
  await swipeCard(fixtures.page, SLEEP_MAT.entityId);
});

captureState('bindings-undo', async (fixtures) => {
  await openList(fixtures);
  await swipeCard(fixtures.page, SLEEP_MAT.entityId);
  await pressButton(fixtures, 'bindings.card.delete');
});

captureState('bindings-disabled-and-waiting', async (fixtures) => {
  const { page, translate } = fixtures;
  await openTab(fixtures);
  await addBinding(page, GYM_SCALE);
  await addBinding(page, {
    name: 'Cuff pulse',
    entityId: 'sensor.cuff_pulse',
    metricKey: 'heart_rate',
    sourceUnit: 'bpm',
  });
  await page.getByRole('switch', { name: translate('bindings.card.toggle', GYM_SCALE) }).click();
});

captureState('bindings-skipped-missing-and-denied', async (fixtures) => {
  const { page, hub } = fixtures;
  hub.deleteEntity(SLEEP_MAT.entityId);
  await openTab(fixtures);
  await page.evaluate(() => devControls.setAccessDenied('blood_pressure_systolic', true));
  await addBinding(page, { ...GYM_SCALE, acceptedRange: { min: 54, max: 63 } });
  await addBinding(page, SLEEP_MAT);
  await addBinding(page, CUFF);
});

captureState('bindings-sheet-loading', async (fixtures) => {
  await openTab(fixtures);
  fixtures.hub.holdRequests();
  await pressButton(fixtures, 'bindings.add');
});

captureState('bindings-sheet-error', async (fixtures) => {
  await openTab(fixtures);
  fixtures.hub.setConnectionDropped(true);
  await pressButton(fixtures, 'bindings.add');
  await fixtures.page.getByText(fixtures.translate('hubError.unreachable.hint')).waitFor();
});

captureState('bindings-sheet-sensors', async (fixtures) => {
  await openTab(fixtures);
  await pressButton(fixtures, 'bindings.add');
  await fixtures.page.getByText('Bathroom scale').waitFor();
});

captureState('bindings-sheet-no-match', async (fixtures) => {
  await openTab(fixtures);
  await pressButton(fixtures, 'bindings.add');
  await fixtures.page.getByRole('searchbox').fill('treadmill');
});

captureState('bindings-sheet-preview', (fixtures) => chooseSensor(fixtures, 'Gym scale'));

captureState('bindings-sheet-shared-scale', async (fixtures) => {
  await chooseSensor(fixtures, 'Bathroom scale');
  await fixtures.page.getByRole('switch').first().click();
});

captureState('bindings-sheet-blood-pressure', (fixtures) =>
  chooseSensor(fixtures, 'Cuff diastolic'),
);

captureState('bindings-sheet-metrics', async (fixtures) => {
  await chooseSensor(fixtures, 'Cuff pulse');
  await pressButton(fixtures, 'bindings.sheet.metricCaption.ios');
});

captureState('bindings-sheet-out-of-range', async (fixtures) => {
  const { page, translate } = fixtures;
  await chooseSensor(fixtures, 'Gym scale');
  await pressButton(fixtures, 'bindings.conversion.detected');
  await page.getByRole('radio', { name: translate('bindings.conversion.custom') }).click();
  await page.getByRole('textbox', { name: translate('bindings.conversion.factor') }).fill('4,53');
});

captureState('bindings-sheet-no-unit', async (fixtures) => {
  fixtures.hub.setEntity('sensor.attic_weight', '157.4', { friendly_name: 'Attic scale' });
  await chooseSensor(fixtures, 'Attic scale');
  await pressButton(fixtures, 'bindings.conversion.choose');
  await fixtures.page.getByRole('radio', { name: 'lb', exact: true }).click();
});

captureState('bindings-sheet-field-errors', async (fixtures) => {
  await chooseSensor(fixtures, 'Cuff pulse');
  await fixtures.page.getByRole('switch').first().click();
  await pressButton(fixtures, 'bindings.sheet.save');
});

captureState('bindings-sheet-edit', async (fixtures) => {
  await openList(fixtures);
  await fixtures.page.getByText(SLEEP_MAT.entityId).click();
  await fixtures.page.getByText(fixtures.translate('common.loading')).waitFor({ state: 'hidden' });
});

captureState('bindings-sheet-discard', async (fixtures) => {
  await chooseSensor(fixtures, 'Gym scale');
  await pressButton(fixtures, 'common.close');
});

async function enableImport(fixtures: CaptureFixtures) {
  recordWeighIns(fixtures.hub);
  await chooseSensor(fixtures, 'Attic scale');
  await fixtures.page
    .getByRole('switch', { name: fixtures.translate('bindings.history.title') })
    .click();
}

function openReadings({ page, translate }: CaptureFixtures, name: string) {
  return page
    .getByRole('button', { name: translate('bindings.readings.linkLabel', { name }) })
    .click();
}

captureState('bindings-sheet-import', async (fixtures) => {
  await enableImport(fixtures);
  await fixtures.page
    .getByText(fixtures.translate('bindings.history.review'))
    .scrollIntoViewIfNeeded();
});

captureState('bindings-sheet-past-readings', async (fixtures) => {
  await enableImport(fixtures);
  await pressButton(fixtures, 'bindings.history.review');
});

captureState('bindings-sheet-total', async (fixtures) => {
  const attributes = { friendly_name: 'Water bottle', unit_of_measurement: 'mL' };
  fixtures.hub.setEntity('sensor.bottle', '0', attributes, Date.now() - DAY_MS);
  fixtures.hub.setEntity('sensor.bottle', '750');
  await chooseSensor(fixtures, 'Water bottle');
  await fixtures.page.getByText(fixtures.translate('bindings.history.none')).waitFor();
});

captureState('bindings-sheet-measurement-time', async (fixtures) => {
  const time = new Date(Date.now() - HOUR_MS).toISOString();
  fixtures.hub.setEntity('sensor.wake_up', time, {
    friendly_name: 'Wake-up',
    device_class: 'timestamp',
  });
  fixtures.hub.setAttributes(SLEEP_MAT.entityId, {
    friendly_name: 'Sleep mat',
    unit_of_measurement: 'h',
    end_time: time,
  });
  await chooseSensor(fixtures, 'Sleep mat');
  await pressButton(fixtures, 'bindings.time.title');
});

captureState('bindings-sheet-metric-changed', async (fixtures) => {
  const { page, translate } = fixtures;
  await openList(fixtures);
  await page.getByText(GYM_SCALE.entityId).click();
  await pressButton(fixtures, 'bindings.sheet.metricCaption.ios');
  await page.getByRole('searchbox').fill(translate('metric.names.lean_body_mass'));
  await page.getByRole('radio', { name: translate('metric.names.lean_body_mass') }).click();
});

captureState('bindings-cuff-half-missing', async (fixtures) => {
  const { hub, page } = fixtures;
  await openTab(fixtures);
  await addBinding(page, CUFF);
  await addBinding(page, GYM_SCALE);
  hub.deleteEntity(CUFF.diastolicEntityId);
  hub.setEntity(GYM_SCALE.entityId, 'unavailable');
  await pressButton(fixtures, 'common.syncNow');
  await page.getByText(fixtures.translate('bindings.missing.diastolic')).waitFor();
});

captureState('bindings-readings', async (fixtures) => {
  await enableImport(fixtures);
  await pressButton(fixtures, 'bindings.sheet.save');
  await openReadings(fixtures, 'Attic scale');
});

async function openDemoTab({ app, page, translate }: CaptureFixtures) {
  await app.launchDemo();
  await page.getByRole('tab', { name: translate('navigation.tabs.bindings') }).click();
}

captureState('bindings-demo', openDemoTab);

captureState('bindings-demo-readings', async (fixtures) => {
  await openDemoTab(fixtures);
  await openReadings(fixtures, 'Cuff');
});
