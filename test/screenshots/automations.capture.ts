import { NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import { type CaptureFixtures, captureState } from './captureState';

const AUTOMATIONS_PATH = '/settings/automations';
const HUB_PATH = '/settings/hub';

async function addStepGoal({ page, app, translate }: CaptureFixtures) {
  await app.launchConnected({ path: AUTOMATIONS_PATH });
  await page
    .getByRole('button', { name: translate('automations.add') })
    .first()
    .click();
  await page.getByText(translate('automations.neverRun')).waitFor();
}

async function addDashboard({ page, app, translate }: CaptureFixtures) {
  await app.launchConnected({ path: HUB_PATH });
  await page.getByRole('button', { name: translate('hubDashboard.add') }).click();
  await page.waitForURL('**/vitalume-health');
  await app.launchApp(HUB_PATH);
  await page.getByText(translate('hubDashboard.added')).waitFor();
}

function showDashboardSection({ page, translate, setScrollTarget }: CaptureFixtures) {
  setScrollTarget(page.getByText(translate('automations.summary')));
}

captureState('automations-list', async ({ page, app, translate }) => {
  await app.launchConnected({ path: AUTOMATIONS_PATH });
  await page
    .getByRole('button', { name: translate('automations.add') })
    .first()
    .waitFor();
});

captureState('automations-added', addStepGoal);

captureState('automations-remove-confirmation', async (fixtures) => {
  const { page, translate } = fixtures;
  await addStepGoal(fixtures);
  await page.getByRole('button', { name: translate('automations.remove') }).click();
  await page.getByRole('dialog').waitFor();
});

captureState('automations-other-sensor', async ({ page, app, hub, translate }) => {
  hub.saveAutomation({ id: 'vitalume_step_goal', variables: { sensor: 'sensor.old_steps' } });
  await app.launchConnected({ path: AUTOMATIONS_PATH });
  await page.getByText(translate('automations.otherSensor.title')).waitFor();
});

captureState('automations-metric-off', async ({ page, app, translate, setScrollTarget }) => {
  await app.launchConnected({ path: AUTOMATIONS_PATH });
  setScrollTarget(page.getByRole('button', { name: translate('automations.add') }).last());
});

captureState('automations-hub-error', async ({ page, app, hub, translate }) => {
  await app.launchConnected();
  hub.setForcedStatus(502);
  await app.launchApp(AUTOMATIONS_PATH);
  await page.getByRole('button', { name: translate('common.tryAgain') }).waitFor();
});

captureState('automations-not-administrator', ({ app }) =>
  app.launchConnected({ path: AUTOMATIONS_PATH, token: NON_ADMIN_TOKEN }),
);

captureState('automations-demo', ({ app }) => app.launchDemo({ path: AUTOMATIONS_PATH }));

captureState('automations-copied', async ({ page, app, translate }) => {
  await page.context().grantPermissions(['clipboard-write']);
  await app.launchDemo({ path: AUTOMATIONS_PATH });
  await page
    .getByRole('button', { name: translate('automations.copy') })
    .first()
    .click();
  await page.getByRole('dialog').waitFor();
});

captureState('hub-dashboard-offer', async ({ page, app, translate, setScrollTarget }) => {
  await app.launchConnected();
  setScrollTarget(page.getByRole('button', { name: translate('hubDashboard.copy') }));
});

captureState('hub-dashboard-added', async (fixtures) => {
  await addDashboard(fixtures);
  showDashboardSection(fixtures);
});

captureState('hub-dashboard-replace-confirmation', async (fixtures) => {
  const { page, hub, translate } = fixtures;
  await addDashboard(fixtures);
  hub.editDashboard('vitalume-health', { views: [] });
  await page.getByRole('button', { name: translate('hubDashboard.update') }).click();
  await page.getByRole('dialog').waitFor();
});

captureState('hub-dashboard-not-administrator', async (fixtures) => {
  await fixtures.app.launchConnected({ path: HUB_PATH, token: NON_ADMIN_TOKEN });
  showDashboardSection(fixtures);
});

captureState('hub-dashboard-demo', async (fixtures) => {
  await fixtures.app.launchDemo({ path: HUB_PATH });
  showDashboardSection(fixtures);
});

captureState('hub-dashboard-paste-steps', async ({ page, app, translate }) => {
  await page.context().grantPermissions(['clipboard-write']);
  await app.launchConnected({ path: HUB_PATH });
  await page.getByRole('button', { name: translate('hubDashboard.copy') }).click();
  await page.getByRole('dialog').waitFor();
});
