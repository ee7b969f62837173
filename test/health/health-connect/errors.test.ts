import { getMetric } from '@/metrics/catalog';

import { createMeasurement, SAMPLE_METADATA } from '../sampleFixtures';
import {
  createNativeError,
  grantReadAccess,
  healthConnect,
  setUpHealthConnect,
} from './setUpHealthConnect';

const weight = getMetric('weight');

describe('errors', () => {
  it.each([
    ['PERMISSION_ERROR', 'Caller lacks READ_WEIGHT', 'accessDenied'],
    ['SERVICE_UNAVAILABLE', 'Service not available', 'unavailable'],
    ['SDK_VERSION_ERROR', 'Feature not available', 'unavailable'],
    ['CLIENT_NOT_INITIALIZED', 'Client is not initialized', 'unavailable'],
    ['SERVICE_UNAVAILABLE', 'API call quota exceeded', 'deferred'],
    ['UNDERLYING_ERROR', 'Rate limited request', 'deferred'],
    ['UNDERLYING_ERROR', 'app.vitalume must be in foreground to read [Weight]', 'deferred'],
    ['PERMISSION_ERROR', 'app.vitalume must be in foreground to call aggregate method', 'deferred'],
    ['UNDERLYING_ERROR', 'Binding died', 'unknown'],
    ['ARGUMENT_VALIDATION_ERROR', 'Invalid page size', 'unknown'],
    ['IO_EXCEPTION', 'Disk is full', 'unknown'],
  ])('rejects a read that fails with %s "%s" as %s', async (nativeCode, message, code) => {
    const { store } = setUpHealthConnect();
    healthConnect.readRecords.mockRejectedValue(createNativeError(nativeCode, message));

    await expect(store.queryLatestSample(weight)).rejects.toMatchObject({ code });
  });

  it.each([
    ['accessDenied', ['Steps', 'BackgroundAccessPermission']],
    ['accessDenied', ['Steps']],
    ['deferred', ['Weight']],
  ] as const)(
    'rejects a background read of weight as %s with access to %j',
    async (code, recordTypes) => {
      const { store, appState } = setUpHealthConnect();
      appState.setInForeground(false);
      grantReadAccess(...recordTypes);

      await expect(store.querySamples(weight, 0)).rejects.toMatchObject({ code });
    },
  );

  it('reads without background access while a launcher shortcut is in the foreground', async () => {
    const { store, appState, supportModule } = setUpHealthConnect();
    appState.setInForeground(false);
    supportModule.isProcessInForeground.mockReturnValue(true);

    expect(await store.querySamples(weight, 0)).toEqual([]);
  });

  it('denies a write that lacks permission in the background', async () => {
    const { store, appState } = setUpHealthConnect();
    appState.setInForeground(false);
    healthConnect.insertRecords.mockRejectedValue(createNativeError('PERMISSION_ERROR'));

    const result = store.writeSamples(weight, [
      { measurement: createMeasurement(71.4), metadata: SAMPLE_METADATA },
    ]);

    await expect(result).rejects.toMatchObject({ code: 'accessDenied' });
  });

  it('initializes the client again after a failure, and not after a success', async () => {
    const { store } = setUpHealthConnect();
    healthConnect.initialize.mockRejectedValueOnce(createNativeError('SERVICE_UNAVAILABLE'));

    await expect(store.queryLatestSample(weight)).rejects.toMatchObject({ code: 'unavailable' });
    await store.queryLatestSample(weight);
    await store.queryLatestSample(weight);

    expect(healthConnect.initialize).toHaveBeenCalledTimes(2);
  });
});
