import { setTimeout } from 'node:timers/promises';

import { z } from 'zod';

import { getStatusText } from './statusText';

/** `FakeHub` describes each setting. */
export const faultSettingsSchema = z.object({
  forcedStatus: z.int().min(200).max(599).nullable(),
  proxyStatus: z.int().min(200).max(599).nullable(),
  delayMs: z.number().nonnegative(),
  isConnectionDropped: z.boolean(),
  isResponseDropped: z.boolean(),
  isLoginPageShown: z.boolean(),
  isRecorderDisabled: z.boolean(),
  socketMessageLimit: z.int().nonnegative().nullable(),
});

export type FaultSettings = z.infer<typeof faultSettingsSchema>;

interface ForcedResponse {
  status: number;
  contentType: string;
  body: string;
}

const LOGIN_PAGE: ForcedResponse = {
  status: 200,
  contentType: 'text/html',
  body: '<!doctype html><title>Sign in</title><h1>Sign in to continue</h1>',
};

export class FaultInjector {
  settings: FaultSettings = {
    forcedStatus: null,
    proxyStatus: null,
    delayMs: 0,
    isConnectionDropped: false,
    isResponseDropped: false,
    isLoginPageShown: false,
    isRecorderDisabled: false,
    socketMessageLimit: null,
  };
  private releasePromise = Promise.resolve();

  updateSettings(changes: Partial<FaultSettings>): void {
    this.settings = { ...this.settings, ...changes };
  }

  holdRequests(): () => void {
    let releaseRequests: () => void;
    this.releasePromise = new Promise((resolve) => {
      releaseRequests = resolve;
    });
    return () => releaseRequests();
  }

  /** Resolves when held requests are released and the delay has elapsed. */
  async waitBeforeHandling(): Promise<void> {
    await this.releasePromise;
    // An unreferenced timer lets the process exit while a request is still delayed.
    if (this.settings.delayMs > 0) await setTimeout(this.settings.delayMs, null, { ref: false });
  }

  /** Returns the response that replaces the API's own, if any. */
  getForcedResponse(): ForcedResponse | null {
    const { forcedStatus: status, proxyStatus, isLoginPageShown } = this.settings;
    if (proxyStatus !== null) {
      const body = `<html><body><h1>Proxy error ${proxyStatus}</h1></body></html>`;
      return { status: proxyStatus, contentType: 'text/html', body };
    }
    if (status !== null) return { status, contentType: 'text/plain', body: getStatusText(status) };
    return isLoginPageShown ? LOGIN_PAGE : null;
  }
}
