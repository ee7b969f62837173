import { rollup } from 'd3-array';
import { dump } from 'js-yaml';

import type { ActiveContext } from './contextManager';
import type { Runtime } from './runtime';

/** Enough to show a pattern, and short enough to paste into a message. */
const MAX_RUN_COUNT = 50;

/** Returns text for a bug report. It has no address, credential, name or health value. */
export function createDiagnosticReport(
  {
    services,
    connectionStore,
    preferenceStore,
    entitlementStore,
    networkStore,
    diagnostics,
  }: Runtime,
  { mode, status, runHistory, activityStore, bindingStore }: ActiveContext,
  checkResults: Record<string, string>,
): string {
  const { connection } = connectionStore.getState();
  const { code, lastSyncAt, pushStatuses, pullStatuses } = status.getStatus();
  const formatTime = (time: number): string => new Date(time).toISOString();

  /** Which metrics a user tracks is health data too, so only their number is reported. */
  function countStatuses(statuses: string[]): Record<string, number> {
    return Object.fromEntries(
      rollup(
        statuses,
        (group) => group.length,
        (name) => name,
      ),
    );
  }

  return dump(
    {
      createdAt: formatTime(services.clock.getTime()),
      ...services.deviceInfo,
      mode,
      isPro: entitlementStore.getState().pro,
      network: networkStore.getState().type,
      connection: connection && {
        kind: connection.kind,
        protocol: new URL(connection.baseUrl).protocol,
        hasRemoteUrl: connection.remoteUrl !== null,
        isAdministrator: connection.isAdministrator,
      },
      backgroundEnabled: preferenceStore.getState().backgroundEnabled,
      hasBackgroundRegistrationFailed: activityStore.getState().hasBackgroundRegistrationFailed,
      status: code,
      lastSyncAt: lastSyncAt && formatTime(lastSyncAt),
      checks: checkResults,
      pushes: countStatuses(Object.values(pushStatuses)),
      pulls: countStatuses(Object.values(pullStatuses)),
      bindingCount: bindingStore.getState().bindings.length,
      runs: runHistory.store
        .getState()
        .entries?.slice(0, MAX_RUN_COUNT)
        .map(
          (run) =>
            `${formatTime(run.finishedAt)} ${run.trigger} ${run.isInBackground ? 'background' : 'foreground'} ` +
            `${run.failureCode ?? run.readDeferral ?? 'ok'} sent=${run.sentCount} pending=${run.pendingCount}`,
        ),
      errors: diagnostics.store
        .getState()
        .errors.map(
          ({ at, operation, description, count }) =>
            `${formatTime(at)} ${operation} ${description} count=${count}`,
        ),
    },
    { lineWidth: -1 },
  );
}
