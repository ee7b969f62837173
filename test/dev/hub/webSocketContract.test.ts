import { startFakeHub } from '../../../dev/hub/startFakeHub';
import recording from '../../fixtures/webSocketExchanges.json';
import { setUpFakeHub } from '../../support/setUpFakeHub';
import { openSocket, sendCommand, TOKENS_BY_AUTH } from './hubRequests';

describe('login', () => {
  const hub = setUpFakeHub();

  it.each(recording.logins)(
    'responds to the $auth token as recorded',
    async ({ auth, received }) => {
      expect(await openSocket(hub.url, TOKENS_BY_AUTH[auth])).toEqual({
        socket: expect.anything(),
        authRequiredMessage: recording.authRequiredMessage,
        authResultMessage: received,
      });
    },
  );
});

describe('commands', () => {
  const resultsByName = new Map<string, unknown>();

  // Each command depends on the earlier ones, so all are replayed once, in order.
  beforeAll(async () => {
    const hub = await startFakeHub();
    for (const { name, auth, sent } of recording.commands) {
      resultsByName.set(name, await sendCommand(hub.url, sent, TOKENS_BY_AUTH[auth]));
    }
    await hub.close();
  });

  it.each(recording.commands)('responds to $name as recorded', ({ name, received }) => {
    expect(resultsByName.get(name)).toEqual(received);
  });
});
