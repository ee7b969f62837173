import { createServer, type RequestListener } from 'node:http';

import { startServer } from '../../dev/hub/startServer';

/** Gives each test a server for responses that no hub sends, such as those of a proxy. */
export function setUpStubServer() {
  let requestListener: RequestListener;
  let closeServer: () => Promise<void>;

  const stubServer = {
    url: '',
    setListener(listener: RequestListener) {
      requestListener = listener;
    },
    setResponse(status: number, body: unknown) {
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      requestListener = (_request, response) => response.writeHead(status).end(text);
    },
  };

  beforeEach(async () => {
    const server = createServer((request, response) => requestListener(request, response));
    const { url, close } = await startServer(server, '127.0.0.1', 0);
    stubServer.url = url;
    closeServer = close;
  });
  afterEach(() => closeServer());
  return stubServer;
}
