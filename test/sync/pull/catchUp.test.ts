import { HubError } from '@/hub/HubError';
import { BACKGROUND_TIMEOUT_MS } from '@/scheduling/backgroundDeadline';

import { app } from '../../support/testAppFixture';
import { changeScale, getBinding, getWrittenValues, parseTime } from './pullFixture';

describe('when the sensor was unavailable at the first pull', () => {
  beforeEach(async () => {
    changeScale('70.2', '06:00');
    changeScale('unavailable', '06:05');
    await app.saveBinding();
  });

  it('writes a later value from the history, and none from before the binding', async () => {
    changeScale('71.4', '07:00');
    changeScale('unavailable', '07:05');

    await app.runSync();

    expect(getWrittenValues()).toEqual([71.4]);
  });

  it('does not replay the history when the accepted range is edited', async () => {
    await app.saveBinding({ acceptedRange: { min: 66, max: 78 } });
    changeScale('57.5', '07:00');
    changeScale('58.2', '09:00');
    await app.runSync();

    await app.saveBinding({ acceptedRange: null });

    expect(getWrittenValues()).toEqual([58.2]);
  });
});

describe('after a first sample', () => {
  beforeEach(async () => {
    changeScale('71.4', '07:00');
    await app.saveBinding({ acceptedRange: { min: 66, max: 78 } });
  });

  it.each([
    ['responseTooLarge', 200, [71.4, 72.3]],
    ['rejected', 400, [71.4, 72.3]],
    ['serverError', 500, [71.4, 72.3]],
    ['serverError', 503, [71.4, 71.9, 72.3]],
  ] as const)(
    'a history failure of %s with status %d leads to the values %j',
    async (code, status, expectedValues) => {
      jest
        .spyOn(app.context.hub.client, 'getHistory')
        .mockRejectedValueOnce(new HubError(code, status));
      changeScale('71.9', '12:00');
      changeScale('72.3', '19:00');

      await app.runSync();
      await app.runSync();

      expect(getWrittenValues()).toEqual(expectedValues);
    },
  );

  it('reports the sample again when its value returns after a skipped one', async () => {
    changeScale('58.2', '12:00');
    changeScale('71.4', '19:00');

    await app.runSync();

    expect(getBinding()?.lastResult).toEqual({ outcome: 'saved', at: parseTime('07:00') });
  });

  it('keeps the newer result when an outdated copy of the binding is saved', async () => {
    const outdatedBinding = getBinding();
    changeScale('71.9', '12:00');
    await app.runSync();

    await app.saveBinding({ ...outdatedBinding, enabled: false });

    expect(getBinding()?.lastResult?.at).toBe(parseTime('12:00'));
  });
});

it('reports a catch-up that the background timeout ends as cancelled', async () => {
  changeScale('71.4', '07:00');
  await app.saveBinding();
  changeScale('71.9', '12:00');
  changeScale('72.3', '19:00');
  await app.waitUntilIdle();
  app.appState.setForeground(false);
  jest
    .spyOn(app.healthStore, 'writeSample')
    .mockImplementationOnce(async () => app.clock.advanceTime(BACKGROUND_TIMEOUT_MS));

  const { interruption } = await app.context.engine.runSync('backgroundTask');

  expect(interruption).toBe('cancelled');
});
