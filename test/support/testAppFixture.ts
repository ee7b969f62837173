import { setUpFakeHub } from './setUpFakeHub';
import { TestApp } from './TestApp';

// Importing this module gives each test of the file its own fake hub and a freshly installed app.
export let app: TestApp;

// Declared before the hub's hooks, so that the app stops before its hub closes.
afterEach(() => app.runtime.contextStore.getState().context?.stopContext());

export const hub = setUpFakeHub();

beforeEach(async () => {
  app = new TestApp(hub);
  // A query's garbage collection timer would keep Jest running for five minutes.
  app.runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  await app.waitUntilIdle();
});
