import { captureState } from './captureState';

captureState('launch-unknown-route', async ({ page, app, translate }) => {
  await app.launchApp('/no-such-page');
  await page.getByText(translate('navigation.notFound.title')).waitFor();
});

captureState('launch-load-failed', async ({ page, app, translate }) => {
  await app.launchApp();
  await app.waitUntilIdle();
  await page.evaluate(() =>
    devControls.runtime.contextStore.setState({ context: null, hasLoadFailed: true }),
  );
  await page.getByText(translate('navigation.loadFailed.title')).waitFor();
});

captureState('launch-render-failed', async ({ page, app, translate }) => {
  await app.launchConnected({ path: '/log' });
  await page.evaluate(async () => {
    const { log } = await devControls.runtime.waitForContext();
    // React logs the caught error, which would fail the capture.
    console.error = () => {};
    log.store.setState({ entries: [null as never] });
  });
  await page.getByText(translate('navigation.renderFailed.title')).waitFor();
});
