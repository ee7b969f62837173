import { HOUR_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../support/testAppFixture';
import { connectWithPro, leaveHomeNetwork, runCommand } from './commandFixture';

setUpTestApp();

function pullBinding(bindingId = 'scale') {
  return runCommand({ name: 'pullBinding', bindingId });
}

async function setScaleState(state: string) {
  await app.advanceTime(HOUR_MS);
  hub.setEntity('sensor.scale_weight', state, undefined, app.clock.getTime());
}

beforeEach(async () => {
  hub.setRecorderEnabled(false);
  await connectWithPro();
  await setScaleState('71.4');
  await app.saveBinding({ acceptedRange: { min: 66, max: 78 } });
});

it('writes a new state to the health store and replies without the value', async () => {
  await setScaleState('72.1');

  expect(await pullBinding()).toEqual({
    ok: true,
    message: 'Saved the latest reading from Bathroom scale.',
  });
  expect(app.healthStore.getWrittenSamples().map(({ value }) => value)).toEqual([71.4, 72.1]);
});

it('saves and reports the reading on a cold start', async () => {
  await setScaleState('72.1');
  await app.restartProcess();

  expect((await pullBinding()).message).toBe('Saved the latest reading from Bathroom scale.');
});

it('succeeds when the state is unchanged', async () => {
  expect(await pullBinding()).toEqual({ ok: true, message: 'Bathroom scale has no new reading.' });
});

it.each([
  ['58.2', 'outsideAcceptedRange'],
  ['7140', 'outOfRange'],
])('reports the state %s as %s', async (state, errorCode) => {
  await setScaleState(state);

  expect(await pullBinding()).toMatchObject({ ok: false, errorCode });
});

it.each([
  ['unknownBinding', () => app.context.bindings.deleteBinding('scale')],
  ['bindingDisabled', () => app.saveBinding({ enabled: false })],
  ['entityMissing', () => hub.deleteEntity('sensor.scale_weight')],
  ['offline', () => app.networkMonitor.setNetwork('offline')],
  ['awayFromHome', leaveHomeNetwork],
  ['unauthorized', () => hub.setForcedStatus(401)],
  ['serverError', () => hub.setForcedStatus(503)],
  ['accessDenied', () => app.healthStore.setWriteError('accessDenied')],
])('fails with %s', async (errorCode, causeFailure) => {
  await setScaleState('72.1');
  await causeFailure();

  expect(await pullBinding()).toMatchObject({ ok: false, errorCode });
});
