import { isFeatureAllowed } from '@/billing/features';
import { METRIC_KEYS } from '@/metrics/catalog';
import { HOUR_MS } from '@/time/durations';

import { app, setUpTestApp } from '../support/testAppFixture';
import { waitUntil } from '../support/waitUntil';

setUpTestApp();

function getEntitlement() {
  return app.runtime.entitlementStore.getState();
}

it('allows five metrics and no other feature without Pro', () => {
  const features = [...METRIC_KEYS, 'bindings', 'shortcuts', 'statistics'] as const;

  expect(features.filter((feature) => isFeatureAllowed(feature, false))).toEqual([
    'steps',
    'active_energy',
    'heart_rate',
    'weight',
    'sleep_duration',
  ]);
});

it('does not query StoreKit before a purchase or a restore', async () => {
  await app.relaunchApp();

  expect(app.billing.callCount).toBe(0);
});

it.each([
  ['purchased', { pro: true, isPurchasePending: false }],
  ['pending', { pro: false, isPurchasePending: true }],
  ['cancelled', { pro: false, isPurchasePending: false }],
] as const)('after the outcome %s has the entitlement %j', async (outcome, expectedEntitlement) => {
  app.billing.purchaseOutcome = outcome;

  await app.runtime.buyPro();

  expect(getEntitlement()).toMatchObject(expectedEntitlement);
});

it.each([
  ['the store reports the transaction', () => app.billing.emitChange()],
  [
    'the app returns to the foreground',
    () => [false, true].forEach((isInForeground) => app.appState.setForeground(isInForeground)),
  ],
  ['the app is relaunched', () => app.relaunchApp()],
])('completes an approved pending purchase when %s', async (_condition, triggerRead) => {
  app.billing.purchaseOutcome = 'pending';
  await app.runtime.buyPro();

  app.billing.ownership = 'owned';
  await triggerRead();
  await waitUntil(() => !getEntitlement().isPurchasePending);

  expect(getEntitlement().pro).toBe(true);
});

it('completes a purchase during which the process ended', async () => {
  app.billing.responseGate = new Promise(() => {});
  void app.runtime.buyPro();
  await waitUntil(() => app.billing.callCount === 1);

  app.billing.responseGate = Promise.resolve();
  app.billing.ownership = 'owned';
  await app.relaunchApp();
  await app.runtime.refreshEntitlement();

  expect(getEntitlement().pro).toBe(true);
});

it('keeps a purchase that completes while an empty result is being verified', async () => {
  jest.spyOn(app.networkMonitor, 'getNetworkState').mockImplementationOnce(async () => {
    await app.runtime.buyPro();
    return { type: 'cellular', wifiAddress: null };
  });

  await app.runtime.readOwnership();

  expect(getEntitlement().pro).toBe(true);
});

it('restores a purchase from another installation', async () => {
  app.billing.ownership = 'owned';

  await app.runtime.restorePurchases();

  expect(getEntitlement().pro).toBe(true);
});

it('queries Google Play without an earlier purchase, which finds a promo code', async () => {
  app.billing.provider = 'googlePlay';
  app.billing.ownership = 'owned';

  await app.runtime.refreshEntitlement();

  expect(getEntitlement().pro).toBe(true);
});

it.each([
  ['storeKit', 23, true],
  ['storeKit', 25, false],
  ['googlePlay', 1, false],
] as const)(
  'when %s reports a pending purchase as notOwned after %i hours, has isPurchasePending=%s',
  async (provider, elapsedHours, expectedPending) => {
    app.billing.provider = provider;
    app.billing.purchaseOutcome = 'pending';
    await app.runtime.buyPro();
    app.billing.ownership = 'notOwned';
    await app.advanceTime(elapsedHours * HOUR_MS);

    await app.runtime.refreshEntitlement();

    expect(getEntitlement().isPurchasePending).toBe(expectedPending);
  },
);

it('rejects a restore that finds no purchase while offline', async () => {
  app.networkMonitor.setNetwork('offline');

  await expect(app.runtime.restorePurchases()).rejects.toThrow('the network type is "none"');
});

describe('the action that opened the Paywall', () => {
  beforeEach(() => app.runtime.addPendingAction({ name: 'openBindings' }));

  it('is discarded when the Paywall closes before a purchase starts', async () => {
    await app.runtime.discardDeclinedActions();

    expect(getEntitlement().pendingActions).toEqual([]);
  });

  it('is discarded when the purchase is cancelled', async () => {
    app.billing.purchaseOutcome = 'cancelled';

    await app.runtime.buyPro();

    expect(getEntitlement().pendingActions).toEqual([]);
  });

  it('persists across a relaunch while the purchase is pending', async () => {
    app.billing.purchaseOutcome = 'pending';
    await app.runtime.buyPro();
    await app.runtime.discardDeclinedActions();

    await app.relaunchApp();

    expect(getEntitlement().pendingActions).toEqual([{ name: 'openBindings' }]);
  });
});

describe('with Pro', () => {
  beforeEach(() => app.buyPro());

  it('keeps it when the store fails', async () => {
    app.billing.isStoreAvailable = false;

    await expect(app.runtime.refreshEntitlement()).rejects.toThrow('Store request failed');

    expect(getEntitlement().pro).toBe(true);
  });

  it.each([
    ['notOwned', 'offline', true],
    ['notOwned', 'homeWifi', false],
    ['revoked', 'offline', false],
  ] as const)(
    'when the store reports %s on the network %s, has pro=%s',
    async (ownership, networkName, expectedPro) => {
      app.billing.ownership = ownership;
      app.networkMonitor.setNetwork(networkName);

      await app.runtime.refreshEntitlement();

      expect(getEntitlement().pro).toBe(expectedPro);
    },
  );
});

describe('after losing Pro', () => {
  beforeEach(async () => {
    await app.buyPro();
    await app.connectHub(['blood_oxygen']);
    await app.saveBinding();
    await app.revokePro();
    app.addSample('blood_oxygen', 97);
    app.hub.clearRequests();
    await app.runSync();
  });

  it('pushes no Pro metric', () => {
    expect(app.getHubState('blood_oxygen')).toBeUndefined();
  });

  it('pulls no binding', () => {
    expect(app.hub.requests.filter(({ path }) => path.includes('scale_weight'))).toEqual([]);
  });

  it('keeps the bindings', () => {
    expect(app.context.bindingStore.getState().bindings).toMatchObject([
      { id: 'scale', enabled: true },
    ]);
  });

  it('pushes with the kept settings when Pro returns', async () => {
    await app.buyPro();

    expect(app.getHubState('blood_oxygen')).toBe('97');
  });
});
