import { createConnection, type HaWebSocket, type MessageBase } from 'home-assistant-js-websocket';
import type { z } from 'zod';

import { createAuthenticatedSocket } from './createAuthenticatedSocket';
import { DEFAULT_TIMEOUT_MS, type HubEndpoint } from './HubEndpoint';
import { HubError } from './HubError';
import { SocketLifecycle } from './SocketLifecycle';

/** A command can carry a year of rows, about 600 kB, so it gets more time than a request. */
const COMMAND_TIMEOUT_FACTOR = 3;

interface HubSocket {
  sendCommand<Result>(command: MessageBase, resultSchema: z.ZodType<Result>): Promise<Result>;
  close(): void;
}

/** Opens an authenticated WebSocket that never reconnects. Every failure is a `HubError`. */
export async function openHubSocket(
  endpoint: HubEndpoint,
  signal?: AbortSignal,
): Promise<HubSocket> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS } = endpoint;
  const lifecycle = new SocketLifecycle(signal);
  const createSocket = (): Promise<HaWebSocket> =>
    createAuthenticatedSocket(endpoint, lifecycle.closeSignal);

  const connection = await lifecycle
    .runOperation(() => createConnection({ createSocket }), timeoutMs)
    .catch((error: unknown) => {
      lifecycle.close('unreachable');
      throw error;
    });

  connection.addEventListener('disconnected', () => {
    // The library reconnects after this event unless the connection is closed.
    connection.close();
    lifecycle.close('unreachable');
  });

  return {
    async sendCommand(command, resultSchema) {
      const result = await lifecycle.runOperation(
        () => connection.sendMessagePromise(command),
        timeoutMs * COMMAND_TIMEOUT_FACTOR,
      );
      const parsedResult = resultSchema.safeParse(result);
      if (!parsedResult.success) throw new HubError('notAHub');
      return parsedResult.data;
    },
    close: () => lifecycle.close('cancelled'),
  };
}
