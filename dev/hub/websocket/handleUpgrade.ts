import { type IncomingMessage, STATUS_CODES } from 'node:http';

import type { WebSocketServer } from 'ws';

import type { HubState } from '../HubState';
import { serveSocket } from './serveSocket';

/** Records a WebSocket handshake and completes it, unless a fault prevents that. */
export async function handleUpgrade(
  socketServer: WebSocketServer,
  hubState: HubState,
  request: IncomingMessage,
  head: Buffer,
): Promise<void> {
  const { faults, requestLog } = hubState;
  const { socket } = request;
  socket.on('error', () => socket.destroy());
  requestLog.requests.push({ method: 'GET', path: request.url ?? '', body: null });
  await faults.waitBeforeHandling();

  const status = faults.getForcedResponse()?.status;
  if (faults.settings.isConnectionDropped) {
    socket.destroy();
  } else if (status !== undefined) {
    socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`);
  } else {
    socketServer.handleUpgrade(request, socket, head, (client) => serveSocket(client, hubState));
  }
}
