import { SECOND_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../support/testAppFixture';
import { waitUntil } from '../support/waitUntil';
import { connectWithPro, runCommand } from './commandFixture';

setUpTestApp();

const RUN_SYNC = { name: 'runSync', caller: 'siri' };
const GET_HEART_RATE = { name: 'getLatestReading', metricKey: 'heart_rate', caller: 'siri' };
const PRO_COMMANDS = [
  GET_HEART_RATE,
  { name: 'pushMetric', metricKey: 'steps' },
  { name: 'pullBinding', bindingId: 'scale' },
];

describe('preconditions', () => {
  it.each([null, 'runSync', {}, { name: 'disconnectHub' }, { name: 'pushMetric', metricKey: 7 }])(
    'refuses the invalid command %j',
    async (command) => {
      expect(await runCommand(command)).toMatchObject({ ok: false, errorCode: 'invalidCommand' });
    },
  );

  it.each([RUN_SYNC, ...PRO_COMMANDS])('refuses $name without a connection', async (command) => {
    await app.buyPro();

    expect(await runCommand(command)).toMatchObject({ ok: false, errorCode: 'notConnected' });
    expect(app.healthStore.callCount).toBe(0);
  });

  it.each(PRO_COMMANDS)('refuses $name without Pro', async (command) => {
    await app.connectHub(['steps', 'heart_rate']);

    expect(await runCommand(command)).toEqual({
      ok: false,
      errorCode: 'proRequired',
      message: 'This action needs Vitalume Pro. You can unlock it in the app.',
    });
  });
});

describe('demo mode', () => {
  it.each(PRO_COMMANDS)('refuses $name without Pro', async (command) => {
    await app.startDemoMode();

    expect(await runCommand(command)).toMatchObject({ errorCode: 'proRequired' });
  });

  it('marks the reading as demo data and does not read the real health store', async () => {
    await app.buyPro();
    await app.startDemoMode();

    const { message } = await runCommand(GET_HEART_RATE);

    expect(message).toMatch(/^This is demo data\. Your heart rate was \d+ beats per minute/);
    expect(app.healthStore.callCount).toBe(0);
  });
});

describe('cold start', () => {
  beforeEach(async () => {
    app.addSample('heart_rate', 68);
    await connectWithPro();
  });

  it('waits for the stores, with no component mounted', async () => {
    await app.restartProcess();
    expect(app.runtime.contextStore.getState().context).toBeNull();

    expect(await runCommand(GET_HEART_RATE)).toMatchObject({ ok: true, value: 68 });
  });

  it('reports an unreadable keychain', async () => {
    await app.restartProcess();
    app.secureStorage.canRead = false;

    expect(await runCommand(GET_HEART_RATE)).toMatchObject({ errorCode: 'storageUnreadable' });
  });

  it('reads the keychain again for the command after a failed one', async () => {
    await app.restartProcess();
    app.secureStorage.canRead = false;
    await runCommand(GET_HEART_RATE);
    app.secureStorage.canRead = true;

    expect(await runCommand(GET_HEART_RATE)).toMatchObject({ ok: true, value: 68 });
  });
});

describe('slow work', () => {
  let releaseRequests: () => void;

  beforeEach(async () => {
    await connectWithPro(['steps']);
    app.addSample('steps', 500);
    releaseRequests = hub.holdRequests();
  });

  it('fails for Siri after 7.5 s, with the reading queued', async () => {
    const reply = runCommand(RUN_SYNC);
    await waitUntil(() => hub.requests.length === 1);

    app.clock.advanceTime(7.5 * SECOND_MS);

    expect(await reply).toEqual({
      ok: false,
      errorCode: 'noResponse',
      message: 'Your hub hasn’t answered yet. 1 reading is queued.',
    });
  });

  it('lets any other caller wait for the result', async () => {
    const reply = runCommand({ name: 'runSync' });
    await waitUntil(() => hub.requests.length === 1);

    app.clock.advanceTime(9 * SECOND_MS);
    releaseRequests();

    expect(await reply).toMatchObject({ ok: true, message: 'Synced. Your hub is up to date.' });
  });

  it('counts from invokedAt, replies once, and resolves when the sync run ends', async () => {
    const setCommandHandler = jest.spyOn(app.companionBridge, 'setCommandHandler');
    await app.restartProcess();
    const handleCommand = setCommandHandler.mock.calls[0]?.[0];
    const sendReply = jest.fn();

    const completion = handleCommand?.(RUN_SYNC, sendReply, app.clock.getTime() - 6 * SECOND_MS);
    app.clock.advanceTime(2 * SECOND_MS);
    await waitUntil(() => sendReply.mock.calls.length > 0);
    releaseRequests();
    await completion;

    expect(app.getHubState('steps')).toBe('500');
    expect(sendReply).toHaveBeenCalledTimes(1);
  });

  it('fails a query that the health store does not complete in 8 s', async () => {
    jest.spyOn(app.healthStore, 'queryLatestSample').mockReturnValue(new Promise(() => {}));
    const reply = runCommand(GET_HEART_RATE);

    app.clock.advanceTime(8 * SECOND_MS);

    expect(await reply).toMatchObject({ ok: false, errorCode: 'timedOut' });
  });

  it('returns a reading without waiting for the active sync run', async () => {
    app.addSample('heart_rate', 68);
    void app.runSync();
    await waitUntil(() => hub.requests.length === 1);

    expect(await runCommand(GET_HEART_RATE)).toMatchObject({ value: 68 });
  });

  it('sends a sample that the active sync run has missed', async () => {
    void app.runSync();
    await waitUntil(() => hub.requests.length === 1);
    app.addSample('steps', 250);

    const reply = runCommand(RUN_SYNC);
    releaseRequests();

    expect(await reply).toMatchObject({ ok: true });
    expect(app.getHubState('steps')).toBe('750');
  });

  it('fails with an empty snapshot when Disconnect cancels the sync run', async () => {
    const reply = runCommand(RUN_SYNC);
    await waitUntil(() => hub.requests.length === 1);

    await app.runtime.disconnectHub();

    expect(await reply).toMatchObject({ errorCode: 'notSynced', watchSnapshot: { rows: [] } });
  });
});
