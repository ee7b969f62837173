import { type IncomingMessage, STATUS_CODES } from 'node:http';

import type { WebSocket, WebSocketServer } from 'ws';
import { z, ZodError } from 'zod';

import type { Token } from '../auth/AuthStore';
import { CommandError } from '../errors';
import type { ForcedResponse } from '../FaultInjector';
import { parseBody } from '../formats';
import { HUB_VERSION } from '../hubConfig';
import type { HubState } from '../HubState';
import type { RequestLog, SocketMessage } from '../RequestLog';
import { AUTH_COMMANDS } from './authCommands';
import { DASHBOARD_COMMANDS } from './dashboardCommands';
import { RECORDER_COMMANDS } from './recorderCommands';
import { REGISTRY_COMMANDS } from './registryCommands';

const COMMANDS = {
  ...AUTH_COMMANDS,
  ...DASHBOARD_COMMANDS,
  ...RECORDER_COMMANDS,
  ...REGISTRY_COMMANDS,
};

const UNKNOWN_ERROR_RESULT = {
  success: false,
  error: { code: 'unknown_error', message: 'Unknown error' },
};

const messageSchema = z.looseObject({ type: z.string() }).catch({ type: '' });

/** Records a WebSocket handshake and completes it, unless a fault prevents that. */
export async function handleUpgrade(
  socketServer: WebSocketServer,
  hubState: HubState,
  request: IncomingMessage,
  head: Buffer,
): Promise<void> {
  const { faults, requestLog } = hubState;
  const { socket, headers, url: path = '' } = request;
  const recordedRequest = { method: 'GET', path, headers, rawBody: '', body: null, webhook: null };
  socket.on('error', () => socket.destroy());
  requestLog.requests.push(recordedRequest);
  await faults.waitBeforeHandling();

  const fault = faults.selectFault(`GET ${path}`);
  const forcedResponse = faults.getForcedResponse(recordedRequest, fault);
  if (fault === 'dropConnection') socket.destroy();
  else if (forcedResponse) socket.end(serializeResponse(forcedResponse));
  else socketServer.handleUpgrade(request, socket, head, (client) => serveSocket(client, hubState));
}

function serializeResponse({ status, headers, body }: ForcedResponse): string {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  const statusLine = `HTTP/1.1 ${status} ${STATUS_CODES[status]}`;
  return [statusLine, ...headerLines, 'Connection: close', '', body].join('\r\n');
}

/** Runs the login, and then executes commands. */
function serveSocket(socket: WebSocket, hubState: HubState): void {
  const { authStore, requestLog } = hubState;
  socket.on('error', () => socket.terminate());
  socket.send(JSON.stringify({ type: 'auth_required', ha_version: HUB_VERSION }));

  socket.once('message', (data: Buffer) => {
    const login = recordMessage(requestLog, data);
    const token = authStore.findToken(login.access_token);
    if (login.type === 'auth' && token) {
      socket.send(JSON.stringify({ type: 'auth_ok', ha_version: HUB_VERSION }));
      serveCommands(socket, hubState, token);
    } else {
      authStore.failedLoginCount += 1;
      const message = 'Invalid access token or password';
      socket.send(JSON.stringify({ type: 'auth_invalid', message }));
      socket.close();
    }
  });
}

function serveCommands(socket: WebSocket, hubState: HubState, token: Token): void {
  const { faults, requestLog } = hubState;
  let messageCount = 0;

  async function handleMessage(message: SocketMessage): Promise<void> {
    await faults.waitBeforeHandling();
    messageCount += 1;
    const fault = faults.selectFault(`socket ${message.type}`);
    const isOverLimit = messageCount > (faults.settings.socketMessageLimit ?? Infinity);
    if (fault === 'dropConnection' || isOverLimit) return socket.terminate();

    const { id = 0, ...command } = message;
    const result =
      typeof fault === 'number' ? UNKNOWN_ERROR_RESULT : executeCommand(hubState, command, token);
    if (fault === 'dropResponse') socket.terminate();
    else socket.send(JSON.stringify({ id, type: 'result', ...result }));
  }

  const closeSocket = (): void => socket.close();
  token.revocationListeners.add(closeSocket);
  socket.on('close', () => token.revocationListeners.delete(closeSocket));
  socket.on('message', (data: Buffer) => void handleMessage(recordMessage(requestLog, data)));
}

function recordMessage(requestLog: RequestLog, data: Buffer): SocketMessage {
  const message = messageSchema.parse(parseBody(data.toString()));
  requestLog.socketMessages.push(message);
  return message;
}

function executeCommand(
  hubState: HubState,
  { type, ...fields }: SocketMessage,
  token: Token,
): object {
  try {
    const command = COMMANDS[type];
    if (!command || (type in RECORDER_COMMANDS && hubState.settings.isRecorderDisabled)) {
      throw new CommandError('unknown_command', 'Unknown command.');
    }
    return { success: true, result: command(hubState, fields, token) ?? null };
  } catch (error) {
    return { success: false, error: serializeError(error) };
  }
}

function serializeError(error: unknown): object {
  if (error instanceof ZodError) return { code: 'invalid_format', message: z.prettifyError(error) };
  if (error instanceof CommandError) {
    return { code: error.code, message: error.message, ...error.details };
  }
  throw error;
}
