import type { HubClient } from '@/hub/HubClient';
import { HubError, type HubErrorCode } from '@/hub/HubError';
import { wrapHubClient } from '@/hub/wrapHubClient';
import { type HubStatus, isSyncPaused, type StatusStore } from '@/stores/statusStore';

const HUB_STATUS_BY_ERROR_CODE: Partial<Record<HubErrorCode, HubStatus>> = {
  unauthorized: 'unauthorized',
  banned: 'banned',
  awayFromHome: 'awayFromHome',
  unreachable: 'unreachable',
  serverError: 'unreachable',
  notAHub: 'unreachable',
  notConfirmed: 'unreachable',
};

/** Returns a client that records each result as the hub status, and sends nothing while paused. */
export function monitorHubClient(hubClient: HubClient, statusStore: StatusStore): HubClient {
  function setHubStatus(hubStatus: HubStatus): void {
    const currentStatus = statusStore.getState().hubStatus;
    // Only the user ends a pause; the response to a concurrent request does not.
    if (currentStatus !== hubStatus && !isSyncPaused(currentStatus)) {
      statusStore.setState({ hubStatus });
    }
  }

  return wrapHubClient(async (request) => {
    const { hubStatus } = statusStore.getState();
    if (isSyncPaused(hubStatus)) throw new HubError(hubStatus);
    try {
      const result = await request(hubClient);
      setHubStatus('ok');
      return result;
    } catch (error) {
      const failureStatus = error instanceof HubError && HUB_STATUS_BY_ERROR_CODE[error.code];
      if (failureStatus) setHubStatus(failureStatus);
      if (failureStatus && isSyncPaused(failureStatus)) await statusStore.saveState();
      throw error;
    }
  });
}
