import { STATUS_CODES } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { z } from 'zod';

import { formatStatusText } from './formats';
import type { RecordedRequest } from './RequestLog';

const statusSchema = z.int().min(200).max(599);

/** `FakeHub` describes each setting. */
export const faultSettingsSchema = z.object({
  forcedStatus: statusSchema.nullable(),
  proxyStatus: statusSchema.nullable(),
  blockedRouteStatus: statusSchema.nullable(),
  requiredHeaders: z.record(z.string(), z.string()),
  redirect: z.object({ baseUrl: z.string(), status: statusSchema }).nullable(),
  delayMs: z.number().nonnegative(),
  isConnectionDropped: z.boolean(),
  isResponseDropped: z.boolean(),
  isLoginPageShown: z.boolean(),
  socketMessageLimit: z.int().nonnegative().nullable(),
});

export type FaultSettings = z.infer<typeof faultSettingsSchema>;

/** A number is an HTTP status. For a WebSocket command, any status becomes `unknown_error`. */
export type RequestFault = 'dropConnection' | 'dropResponse' | number;

export type RequestFilter = (request: {
  /** Such as "GET /api/", "webhook register_sensor" or "socket auth/current_user". */
  name: string;
  /** Counts HTTP requests, WebSocket handshakes and commands since the filter was set, from 1. */
  sequenceNumber: number;
}) => boolean;

interface FailureRule {
  isFailing: RequestFilter;
  fault: RequestFault;
  requestCount: number;
  failureCount: number;
}

export interface ForcedResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

const STATE_ROUTE_PATTERN = /^(GET \/api\/(states)?|(GET|POST) \/api\/states\/[^/]+)$/;

export class FaultInjector {
  settings: FaultSettings = {
    forcedStatus: null,
    proxyStatus: null,
    blockedRouteStatus: null,
    requiredHeaders: {},
    redirect: null,
    delayMs: 0,
    isConnectionDropped: false,
    isResponseDropped: false,
    isLoginPageShown: false,
    socketMessageLimit: null,
  };
  private releasePromise = Promise.resolve();
  private failureRule: FailureRule | null = null;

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

  failRequests(isFailing: RequestFilter, fault: RequestFault = 'dropConnection'): () => number {
    const rule = { isFailing, fault, requestCount: 0, failureCount: 0 };
    this.failureRule = rule;
    return () => {
      this.failureRule = null;
      return rule.failureCount;
    };
  }

  /** Resolves when held requests are released and the delay has elapsed. */
  async waitBeforeHandling(): Promise<void> {
    await this.releasePromise;
    // An unreferenced timer lets the process exit while a request is still delayed.
    if (this.settings.delayMs > 0) await setTimeout(this.settings.delayMs, null, { ref: false });
  }

  /** Counts the request or command called `name`, and returns its fault. */
  selectFault(name: string): RequestFault | null {
    const rule = this.failureRule;
    if (rule) {
      rule.requestCount += 1;
      if (rule.isFailing({ name, sequenceNumber: rule.requestCount })) {
        rule.failureCount += 1;
        return rule.fault;
      }
    }
    if (this.settings.isConnectionDropped) return 'dropConnection';
    return this.settings.isResponseDropped ? 'dropResponse' : null;
  }

  /** Returns the response that replaces the route's own, if any. */
  getForcedResponse(request: RecordedRequest, fault: RequestFault | null): ForcedResponse | null {
    const proxyResponse = getProxyResponse(this.settings, request);
    const status = typeof fault === 'number' ? fault : this.settings.forcedStatus;
    if (proxyResponse || status === null) return proxyResponse;
    return { status, headers: { 'Content-Type': 'text/plain' }, body: formatStatusText(status) };
  }
}

/** Returns null when the proxy forwards `request` to the hub. */
function getProxyResponse(
  { redirect, proxyStatus, isLoginPageShown, requiredHeaders, blockedRouteStatus }: FaultSettings,
  { method, path, headers }: RecordedRequest,
): ForcedResponse | null {
  const hasRequiredHeaders = Object.entries(requiredHeaders).every(
    ([name, value]) => headers[name.toLowerCase()] === value,
  );
  if (redirect) {
    return { status: redirect.status, headers: { Location: redirect.baseUrl + path }, body: '' };
  }
  if (proxyStatus !== null) return createProxyPage(proxyStatus);
  if (isLoginPageShown) return createProxyPage(200, 'Sign in to continue');
  if (!hasRequiredHeaders) return createProxyPage(403);
  if (blockedRouteStatus !== null && !STATE_ROUTE_PATTERN.test(`${method} ${path}`)) {
    return createProxyPage(blockedRouteStatus);
  }
  return null;
}

function createProxyPage(status: number, title = STATUS_CODES[status] ?? 'Error'): ForcedResponse {
  const body = `<!doctype html><title>${title}</title><h1>${title}</h1>`;
  return { status, headers: { 'Content-Type': 'text/html' }, body };
}
