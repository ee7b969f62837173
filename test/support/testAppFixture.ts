import { WebSocket } from 'ws';

import type { FakeHub } from '../../dev/hub/FakeHub';
import { startFakeHub } from '../../dev/hub/startFakeHub';
import { TestApp } from './TestApp';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

// Importing this module gives each test of the file its own fake hub and a freshly installed app.
export let hub: FakeHub;
export let app: TestApp;

beforeEach(async () => {
  hub = await startFakeHub();
  app = new TestApp(hub);
  // A query's garbage collection timer would keep Jest running for five minutes.
  app.runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  await app.waitUntilIdle();
});

afterEach(async () => {
  await app.runtime.contextStore.getState().context?.stopContext();
  await hub.close();
});
