import {
  type HaWebSocket,
  MSG_TYPE_AUTH_INVALID,
  MSG_TYPE_AUTH_OK,
  MSG_TYPE_AUTH_REQUIRED,
} from 'home-assistant-js-websocket';
import { z } from 'zod';

import type { HubEndpoint } from './HubEndpoint';
import { HubError } from './HubError';
import { parseJsonOrText } from './parseJsonOrText';

const authMessageSchema = z.object({ type: z.string(), ha_version: z.string().default('') });

/**
 * Opens a WebSocket and logs in; aborting `signal` closes it at any stage. The library's own
 * `createSocket` hides the socket until the login ends, so a stalled login could not be closed.
 */
export function createAuthenticatedSocket(
  { baseUrl, token }: HubEndpoint,
  signal: AbortSignal,
): Promise<HaWebSocket> {
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/api/websocket`);

    function handleMessage(event: MessageEvent<string>): void {
      const message = authMessageSchema.safeParse(parseJsonOrText(event.data)).data;
      if (signal.aborted) {
        // React Native on Android ignores `close` during the handshake and opens the socket anyway.
        socket.close();
      } else if (message?.type === MSG_TYPE_AUTH_REQUIRED) {
        socket.send(JSON.stringify({ type: 'auth', access_token: token }));
      } else if (message?.type === MSG_TYPE_AUTH_OK) {
        socket.removeEventListener('message', handleMessage);
        resolve(Object.assign(socket, { haVersion: message.ha_version }));
      } else {
        reject(new HubError(message?.type === MSG_TYPE_AUTH_INVALID ? 'unauthorized' : 'notAHub'));
      }
    }

    socket.addEventListener('message', handleMessage);
    socket.addEventListener('error', () => reject(new HubError('unreachable')));
    socket.addEventListener('close', () => reject(new HubError('unreachable')));
    signal.addEventListener('abort', () => socket.close());
  });
}
