import { type CaptureFixtures, captureState } from './captureState';

/** Runs in the page. Every later store request stays pending. */
function blockStoreResponses() {
  devControls.services.billing.responseGate = new Promise(() => {});
}

/** `configureStore` runs in the page before the Paywall requests the price. */
async function openPaywall({ page, app, translate }: CaptureFixtures, configureStore?: () => void) {
  await app.launchDemo({ path: '/metrics' });
  if (configureStore) await page.evaluate(configureStore);
  await page.getByRole('button', { name: translate('metrics.proBanner.action') }).click();
}

async function pressBuy({ page, translate }: CaptureFixtures, configureStore: () => void) {
  const buyButton = page.getByText(translate('paywall.buy', { price: '$9.99' }));
  await buyButton.waitFor();
  await page.evaluate(configureStore);
  await buyButton.click();
}

captureState('paywall-ready', openPaywall);

captureState('paywall-loading-price', (fixtures) => openPaywall(fixtures, blockStoreResponses));

captureState('paywall-store-error', (fixtures) =>
  openPaywall(fixtures, () => (devControls.services.billing.isStoreAvailable = false)),
);

captureState('paywall-buying', async (fixtures) => {
  await openPaywall(fixtures);
  await pressBuy(fixtures, blockStoreResponses);
});

captureState('paywall-pending', async (fixtures) => {
  await openPaywall(fixtures);
  await pressBuy(fixtures, () => devControls.setPurchaseOutcome('pending'));
});

captureState('paywall-purchase-failed', async (fixtures) => {
  await openPaywall(fixtures);
  await pressBuy(fixtures, () => devControls.setPurchaseOutcome('failed'));
});

captureState('paywall-success', async (fixtures) => {
  await openPaywall(fixtures);
  // Without timers, the Paywall does not close before the screenshot.
  await pressBuy(fixtures, () => (devControls.services.clock.startTimer = () => () => {}));
  await fixtures.page.getByText(fixtures.translate('paywall.success.title')).waitFor();
});

captureState('paywall-nothing-to-restore', async (fixtures) => {
  await openPaywall(fixtures);
  await fixtures.page.getByRole('button', { name: fixtures.translate('paywall.restore') }).click();
});
