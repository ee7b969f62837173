import type { Page } from '@playwright/test';

import { FREE_METRICS, type MetricKey } from '@/metrics/catalog';

import type { FakeHub } from '../../../dev/hub/FakeHub';
import { ADMIN_TOKEN } from '../../../dev/hub/tokens';
import type { Transport } from '../../support/transports';

interface LaunchOptions {
  /** The route to show. */
  path?: string;
  isPro?: boolean;
}

interface ConnectedLaunchOptions extends LaunchOptions {
  metricKeys?: readonly MetricKey[];
  baseUrl?: string;
  transport?: Transport;
  token?: string;
  /** False empties the health store, which otherwise has 30 days of generated samples. */
  hasSamples?: boolean;
}

/** Brings the app into a state without going through the screens that a test is not about. */
export class AppDriver {
  private readonly page: Page;
  private readonly hub: FakeHub;

  constructor(page: Page, hub: FakeHub) {
    this.page = page;
    this.hub = hub;
  }

  /** Loads the app with whatever it has stored; at first that is a fresh installation. */
  async launchApp(path = '/') {
    await this.page.goto(path);
    await this.page.getByTestId('dev-panel-handle').waitFor();
  }

  async launchConnected({
    path,
    isPro = false,
    metricKeys = FREE_METRICS.map((metric) => metric.key),
    baseUrl = this.hub.url,
    transport = 'states',
    token = ADMIN_TOKEN,
    hasSamples = true,
  }: ConnectedLaunchOptions = {}) {
    await this.launchApp();
    await this.acceptDisclaimer();
    if (!hasSamples) await this.page.evaluate(() => devControls.clearSamples());
    if (isPro) await this.buyPro();
    await this.page.evaluate((credentials) => devControls.runtime.connectHub(credentials), {
      kind: 'local' as const,
      baseUrl,
      token,
    });
    if (transport === 'device') {
      const conflict = await this.page.evaluate(() => devControls.runtime.addDevice());
      if (conflict) throw new Error(`Cannot add the device: conflict=${JSON.stringify(conflict)}`);
    }
    await this.page.evaluate((keys) => devControls.runtime.completeSetup(keys), metricKeys);
    await this.finishLaunch(path);
  }

  async launchDemo({ path, isPro = false }: LaunchOptions = {}) {
    await this.launchApp();
    await this.acceptDisclaimer();
    if (isPro) await this.buyPro();
    await this.page.evaluate(() => devControls.runtime.setDemoMode(true));
    await this.finishLaunch(path);
  }

  async acceptDisclaimer() {
    await this.waitUntilIdle();
    await this.page.evaluate(() =>
      devControls.runtime.preferenceStore.commitChange(() => ({
        disclaimerAcceptedAt: Date.now(),
      })),
    );
  }

  async buyPro() {
    await this.waitUntilIdle();
    await this.page.evaluate(() => devControls.runtime.buyPro());
  }

  /** Adds a sample that ends now. */
  async addSample(metricKey: MetricKey, value: number) {
    await this.page.evaluate(
      (sample) => {
        const now = new Date().toISOString();
        devControls.addSample({ ...sample, startTime: now, endTime: now });
      },
      { metricKey, value },
    );
  }

  /** Waits for the sync runs that have been requested so far. */
  async waitUntilIdle() {
    await this.page.evaluate(async () =>
      (await devControls.runtime.waitForContext()).waitUntilIdle(),
    );
  }

  private async finishLaunch(path: string | undefined) {
    await this.waitUntilIdle();
    if (path === undefined) return;
    await this.launchApp(path);
    await this.waitUntilIdle();
  }
}
