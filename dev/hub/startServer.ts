import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { format } from 'node:url';

interface RunningServer {
  url: string;
  close: () => Promise<void>;
}

export async function startServer(
  server: Server,
  host: string,
  port: number,
): Promise<RunningServer> {
  // `server.closeAllConnections` omits connections that have requested an upgrade.
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;

  return {
    url: format({ protocol: 'http', hostname: host, port: address.port }),
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        for (const socket of sockets) socket.destroy();
      }),
  };
}
