import type { WebSocket } from 'ws';
import { z } from 'zod';

import { parseJsonOrText } from '@/hub/parseJsonOrText';

import { HUB_CONFIG } from '../hubConfig';
import type { HubState } from '../HubState';
import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../tokens';
import { executeCommand } from './executeCommand';

const loginSchema = z.object({
  type: z.literal('auth'),
  access_token: z.literal([ADMIN_TOKEN, NON_ADMIN_TOKEN]),
});

/** Runs the login, and then executes commands. */
export function serveSocket(socket: WebSocket, hubState: HubState): void {
  socket.on('error', () => socket.terminate());
  socket.send(JSON.stringify({ type: 'auth_required', ha_version: HUB_CONFIG.version }));

  socket.once('message', (data: Buffer) => {
    const login = loginSchema.safeParse(parseJsonOrText(data.toString())).data;
    if (login) {
      socket.send(JSON.stringify({ type: 'auth_ok', ha_version: HUB_CONFIG.version }));
      serveCommands(socket, hubState, login.access_token === ADMIN_TOKEN);
    } else {
      hubState.requestLog.failedLoginCount += 1;
      const message = 'Invalid access token or password';
      socket.send(JSON.stringify({ type: 'auth_invalid', message }));
      socket.close();
    }
  });
}

function serveCommands(socket: WebSocket, hubState: HubState, isAdministrator: boolean): void {
  const { faults } = hubState;
  let messageCount = 0;

  async function handleMessage(message: unknown): Promise<void> {
    await faults.waitBeforeHandling();
    messageCount += 1;
    const { isConnectionDropped, isResponseDropped, socketMessageLimit } = faults.settings;
    const isOverLimit = socketMessageLimit !== null && messageCount > socketMessageLimit;
    if (isConnectionDropped || isOverLimit) return socket.terminate();

    const reply = executeCommand(hubState, message, isAdministrator);
    if (isResponseDropped) socket.terminate();
    else socket.send(JSON.stringify(reply));
  }

  socket.on('message', (data: Buffer) => void handleMessage(parseJsonOrText(data.toString())));
}
