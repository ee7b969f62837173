import { once } from 'node:events';

import { WebSocket } from 'ws';

import { startFakeHub } from '../../../dev/hub/startFakeHub';
import recording from '../../fixtures/webSocketExchanges.json';
import { setUpFakeHub } from '../../support/setUpFakeHub';
import { TOKENS_BY_AUTH } from './tokensByAuth';

async function receiveMessage(socket: WebSocket) {
  const [data] = await once(socket, 'message');
  return JSON.parse(String(data));
}

function exchangeMessage(socket: WebSocket, message: object) {
  socket.send(JSON.stringify(message));
  return receiveMessage(socket);
}

async function openSocket(baseUrl: string, auth: string) {
  const socket = new WebSocket(`${baseUrl}/api/websocket`);
  const greeting = await receiveMessage(socket);
  const loginReply = await exchangeMessage(socket, {
    type: 'auth',
    access_token: TOKENS_BY_AUTH[auth],
  });
  return { socket, greeting, loginReply };
}

describe('login', () => {
  const hub = setUpFakeHub();

  it.each(recording.logins)(
    'responds to the $auth token as recorded',
    async ({ auth, received }) => {
      const { greeting, loginReply } = await openSocket(hub.url, auth);

      expect([greeting, loginReply]).toEqual([recording.greeting, received]);
    },
  );
});

describe('commands', () => {
  const repliesByName = new Map<string, unknown>();

  // Each command depends on the earlier ones, so all are replayed once, in order.
  beforeAll(async () => {
    const hub = await startFakeHub();
    for (const { name, auth, sent } of recording.commands) {
      const { socket } = await openSocket(hub.url, auth);
      repliesByName.set(name, await exchangeMessage(socket, sent));
    }
    await hub.close();
  });

  it.each(recording.commands)('responds to $name as recorded', ({ name, received }) => {
    expect(repliesByName.get(name)).toEqual(received);
  });
});
