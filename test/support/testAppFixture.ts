import type { FakeHub } from '../../dev/hub/FakeHub';
import { setUpFakeHub } from './setUpFakeHub';
import { TestApp } from './TestApp';

/** The current test's app and hub, in a file that calls `setUpTestApp`. */
export const app: TestApp = Object.create(TestApp.prototype);
export const hub = {} as FakeHub;

/** Gives each test of the file its own fake hub and a freshly installed app. */
export function setUpTestApp() {
  // Declared before the hub's hooks, so that the app stops before its hub closes.
  afterEach(() => app.runtime.contextStore.getState().context?.stopContext());
  setUpFakeHub([], hub);

  beforeEach(async () => {
    Object.assign(app, new TestApp(hub));
    // A query's garbage collection timer would keep Jest running for five minutes.
    app.runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
    await app.waitUntilIdle();
  });
}
