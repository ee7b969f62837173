import {
  createConnection,
  type HaWebSocket,
  type MessageBase,
  MSG_TYPE_AUTH_INVALID,
  MSG_TYPE_AUTH_OK,
  MSG_TYPE_AUTH_REQUIRED,
} from 'home-assistant-js-websocket';
import { z } from 'zod';

import { HubError, type HubErrorCode, runUntilAborted } from './HubError';
import { DEFAULT_TIMEOUT_MS, getHeaderRecord, type HubEndpoint, parseJsonOrText } from './hubHttp';

/** A command can carry a year of rows, about 600 kB, so it gets more time than a request. */
const COMMAND_TIMEOUT_FACTOR = 3;

const CODES_BY_COMMAND_ERROR: Partial<Record<string, HubErrorCode>> = {
  unauthorized: 'notAdministrator',
  timeout: 'serverError',
  unknown_error: 'serverError',
};

const authMessageSchema = z.object({ type: z.string(), ha_version: z.string().default('') });
const commandErrorSchema = z.object({ code: z.string() });

/** React Native's constructor has a third parameter, which the DOM's type omits. */
type NativeWebSocketClass = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket;

/** An authenticated WebSocket. It never reconnects: after a timeout or a drop, commands reject. */
export interface HubSocket {
  sendCommand<Result>(command: MessageBase, resultSchema: z.ZodType<Result>): Promise<Result>;
  /** Pending commands reject with `cancelled`. */
  close(): void;
}

/**
 * Opens a WebSocket and logs in; aborting `signal` closes it at any stage. The library's own
 * `createSocket` hides the socket until the login ends, so a stalled login could not be closed.
 */
function createAuthenticatedSocket(
  endpoint: HubEndpoint,
  signal: AbortSignal,
): Promise<HaWebSocket> {
  return new Promise((resolve, reject) => {
    const url = `${endpoint.baseUrl.replace(/^http/, 'ws')}/api/websocket`;
    const NativeWebSocket: NativeWebSocketClass = WebSocket;
    const socket = new NativeWebSocket(url, [], { headers: getHeaderRecord(endpoint) });

    function handleMessage(event: MessageEvent<string>): void {
      const message = authMessageSchema.safeParse(parseJsonOrText(event.data)).data;
      if (signal.aborted) {
        // React Native on Android ignores `close` during the handshake and opens the socket anyway.
        socket.close();
      } else if (message?.type === MSG_TYPE_AUTH_REQUIRED) {
        socket.send(JSON.stringify({ type: 'auth', access_token: endpoint.token }));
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

function classifyCommandError(command: MessageBase, error: unknown): HubErrorCode {
  // Only an error that the hub sent has a string code.
  const code = commandErrorSchema.safeParse(error).data?.code;
  if (code === undefined) return 'unreachable';
  if (code === 'unknown_command' && command.type.startsWith('recorder/')) return 'recorderMissing';
  return CODES_BY_COMMAND_ERROR[code] ?? 'rejected';
}

/** Opens a socket, which aborting `signal` closes. Every failure is a `HubError`. */
export async function openHubSocket(
  endpoint: HubEndpoint,
  signal?: AbortSignal,
): Promise<HubSocket> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS } = endpoint;
  const closeController = new AbortController();
  let closeError: HubError | undefined;

  /** Does not wait for the `close` event, which can take minutes when the peer is gone. */
  function closeSocket(code: HubErrorCode): void {
    closeError ??= new HubError(code);
    signal?.removeEventListener('abort', cancelSocket);
    closeController.abort();
  }

  function cancelSocket(): void {
    closeSocket('cancelled');
  }

  async function runOperation<Result>(
    operation: () => Promise<Result>,
    limitMs: number,
  ): Promise<Result> {
    const timerId = setTimeout(() => closeSocket('unreachable'), limitMs);
    try {
      return await runUntilAborted(operation, closeController.signal);
    } catch (error) {
      throw closeError ?? error;
    } finally {
      clearTimeout(timerId);
    }
  }

  signal?.addEventListener('abort', cancelSocket);
  if (signal?.aborted) cancelSocket();

  const createSocket = (): Promise<HaWebSocket> =>
    createAuthenticatedSocket(endpoint, closeController.signal);
  const connection = await runOperation(() => createConnection({ createSocket }), timeoutMs).catch(
    (error: unknown) => {
      cancelSocket();
      throw error instanceof HubError ? error : new HubError('unreachable');
    },
  );
  connection.addEventListener('disconnected', () => {
    // The library reconnects after this event unless the connection is closed.
    connection.close();
    closeSocket('unreachable');
  });

  async function sendMessage(command: MessageBase): Promise<unknown> {
    try {
      return await connection.sendMessagePromise(command);
    } catch (error) {
      throw new HubError(classifyCommandError(command, error));
    }
  }

  return {
    async sendCommand(command, resultSchema) {
      const result = await runOperation(
        () => sendMessage(command),
        timeoutMs * COMMAND_TIMEOUT_FACTOR,
      );
      const parsedResult = resultSchema.safeParse(result);
      if (!parsedResult.success) throw new HubError('notAHub');
      return parsedResult.data;
    },
    close: cancelSocket,
  };
}
