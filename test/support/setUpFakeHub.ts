import { WebSocket } from 'ws';

import type { FakeHub } from '../../dev/hub/FakeHub';
import { startFakeHub } from '../../dev/hub/startFakeHub';

/** Gives each test of a file its own fake hub, through the one returned object. */
export function setUpFakeHub(allowedOrigins?: string[], hub = {} as FakeHub): FakeHub {
  // Node 20 has no global WebSocket.
  Object.assign(globalThis, { WebSocket });

  beforeEach(async () => {
    Object.assign(hub, await startFakeHub({ allowedOrigins }));
  });
  afterEach(() => hub.close());
  return hub;
}
