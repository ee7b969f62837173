import { WebSocket } from 'ws';
import { z } from 'zod';

import { openHubSocket } from '@/hub/hubSocket';

import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import { setUpFakeHub } from '../support/setUpFakeHub';
import { waitUntil } from '../support/waitUntil';

const hub = setUpFakeHub();
let controller: AbortController;

async function openSocket(token = ADMIN_TOKEN) {
  const socket = await openHubSocket({ baseUrl: hub.url, token }, controller.signal);
  return {
    close: socket.close,
    sendCommand: (resultSchema: z.ZodType = z.null()) =>
      socket.sendCommand({ type: 'recorder/clear_statistics', statistic_ids: [] }, resultSchema),
  };
}

beforeEach(() => {
  controller = new AbortController();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('login', () => {
  it('reports an invalid token as unauthorized', async () => {
    await expect(openSocket('invalid')).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it.each([
    ['a refused connection', () => hub.close()],
    ['a dropped connection', () => hub.setConnectionDropped(true)],
    ['a refused upgrade', () => hub.setForcedStatus(502)],
  ])('reports %s as unreachable', async (_description, injectFault) => {
    await injectFault();

    await expect(openSocket()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('sends the custom headers with the handshake', async () => {
    const headers = [{ name: 'CF-Access-Client-Id', value: 'client' }];

    const socket = await openHubSocket({ baseUrl: hub.url, token: ADMIN_TOKEN, headers });
    socket.close();

    expect(hub.requests).toMatchObject([{ headers: { 'cf-access-client-id': 'client' } }]);
  });

  it('times out after 10 s', async () => {
    hub.holdRequests();
    const socketPromise = openSocket();

    jest.advanceTimersByTime(10_000);

    await expect(socketPromise).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('does not connect when the signal is already aborted', async () => {
    controller.abort();

    await expect(openSocket()).rejects.toMatchObject({ code: 'cancelled' });
    expect(hub.requests).toEqual([]);
  });

  it('sends no token when the socket opens after an abort, as it does on Android', async () => {
    const closeSpy = jest.spyOn(WebSocket.prototype, 'close').mockImplementationOnce(() => {});
    const sendSpy = jest.spyOn(WebSocket.prototype, 'send');
    const socketPromise = openSocket();

    controller.abort();

    await expect(socketPromise).rejects.toMatchObject({ code: 'cancelled' });
    await waitUntil(() => closeSpy.mock.calls.length > 1);
    expect(sendSpy).not.toHaveBeenCalledWith(expect.stringContaining(ADMIN_TOKEN));
  });
});

describe('commands', () => {
  it('reports a user who is not an administrator', async () => {
    const socket = await openSocket(NON_ADMIN_TOKEN);

    await expect(socket.sendCommand()).rejects.toMatchObject({ code: 'notAdministrator' });
  });

  it('reports a hub without the recorder', async () => {
    hub.setRecorderEnabled(false);
    const socket = await openSocket();

    await expect(socket.sendCommand()).rejects.toMatchObject({ code: 'recorderMissing' });
  });

  it('rejects a result that does not match its schema', async () => {
    const socket = await openSocket();

    await expect(socket.sendCommand(z.string())).rejects.toMatchObject({ code: 'notAHub' });
  });

  it('accepts a command after a refused one', async () => {
    const socket = await openSocket();
    hub.setRecorderEnabled(false);
    await socket.sendCommand().catch(() => undefined);
    hub.setRecorderEnabled(true);

    expect(await socket.sendCommand()).toBeNull();
  });
});

type TestSocket = Awaited<ReturnType<typeof openSocket>>;

describe.each<[string, string, (socket: TestSocket) => void]>([
  ['a dropped socket', 'unreachable', () => hub.dropSockets()],
  ['a command timeout', 'unreachable', () => jest.advanceTimersByTime(30_000)],
  ['an abort', 'cancelled', () => controller.abort()],
  ['close', 'cancelled', (socket) => socket.close()],
])('after %s', (_description, code, interruptSocket) => {
  let socket: TestSocket;
  let pendingCommandError: unknown;

  beforeEach(async () => {
    socket = await openSocket();
    const releaseRequests = hub.holdRequests();
    const resultPromise = socket.sendCommand();
    interruptSocket(socket);
    pendingCommandError = await resultPromise.catch((error) => error);
    releaseRequests();
  });

  it(`rejects the pending command as ${code}`, () => {
    expect(pendingCommandError).toMatchObject({ code });
  });

  it(`rejects a later command as ${code}`, async () => {
    await expect(socket.sendCommand()).rejects.toMatchObject({ code });
  });

  it('closes the socket and opens no other', async () => {
    const constructorSpy = jest.spyOn(globalThis, 'WebSocket');

    await waitUntil(() => hub.getOpenSocketCount() === 0);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(constructorSpy).not.toHaveBeenCalled();
  });
});
