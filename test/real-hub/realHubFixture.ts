import { WebSocket } from 'ws';

import type { MetricKey } from '@/metrics/catalog';
import { getDayStart } from '@/time/days';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

import type { FakeHub } from '../../dev/hub/FakeHub';
import { TestApp } from '../support/TestApp';
import type { Transport } from '../support/transports';
import { RealHub } from './RealHub';

interface SetupOptions {
  transport?: Transport;
  personName?: string;
}

const CLOCK_TICK_MS = 10;
const START_HOUR = 11;

/** The hub's clock cannot be set, so hub and phone use the zone in which it is now 11 o'clock. */
function selectTimeZone() {
  // The sign in an Etc/GMT name is the opposite of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - START_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

const TIME_ZONE = selectTimeZone();

/** Returns the time of `clockTime`, such as "06:30", on the local day `dayOffset` days from today. */
export function getLocalTime(clockTime: string, dayOffset = 0) {
  const [hour = 0, minute = 0] = clockTime.split(':').map(Number);
  return getDayStart(Date.now(), TIME_ZONE, dayOffset) + hour * HOUR_MS + minute * MINUTE_MS;
}

/** A `TestApp` whose clock follows real time. The members that read the fake hub do not work. */
export class RealHubApp extends TestApp {
  private readonly clockTimerId: NodeJS.Timeout;
  private clockOffsetMs = 0;

  constructor(hub: RealHub) {
    super({ url: hub.url } as FakeHub);
    this.token = hub.token;
    this.clock.setTimeZone(TIME_ZONE);
    this.updateClock();
    this.clockTimerId = setInterval(() => this.updateClock(), CLOCK_TICK_MS);
    // A query's garbage collection timer would keep Jest running for five minutes.
    this.runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  }

  /** Sets the phone's clock, which continues from `time`. */
  setTime(time: number) {
    this.clockOffsetMs = time - Date.now();
    this.updateClock();
  }

  /** Connects as the administrator, enables `metricKeys`, and waits for the first sync run. */
  async setUpSync(
    metricKeys: readonly MetricKey[],
    { transport = 'states', personName }: SetupOptions = {},
  ) {
    this.transport = transport;
    await this.startSetup();
    if (personName) await this.context.household.setPersonName(personName);
    await this.finishSetup(metricKeys);
  }

  async stopApp() {
    await this.runtime.contextStore.getState().context?.stopContext();
    clearInterval(this.clockTimerId);
  }

  private updateClock() {
    this.clock.advanceTime(Date.now() + this.clockOffsetMs - this.clock.getTime());
  }
}

/** Resets the hub before each test of the file. `createApp` installs the app on another phone. */
export function setUpRealHub() {
  // Node 20 has no global WebSocket.
  Object.assign(globalThis, { WebSocket });
  const hub = new RealHub(String(process.env.HUB_URL), String(process.env.HUB_TOKEN));
  const apps: RealHubApp[] = [];

  beforeEach(async () => {
    await hub.sendCommand('config/core/update', { time_zone: TIME_ZONE, unit_system: 'metric' });
    await hub.resetHub();
  });
  afterEach(() => Promise.all(apps.splice(0).map((app) => app.stopApp())));

  function createApp() {
    const app = new RealHubApp(hub);
    apps.push(app);
    return app;
  }

  return { hub, createApp };
}
