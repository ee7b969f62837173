import type { HubClient } from './HubClient';

/** Calls `request` with a client of its choice, and can act before and after the call. */
type SendRequest = <Result>(request: (client: HubClient) => Promise<Result>) => Promise<Result>;

/** Returns a client whose every method goes through `sendRequest`. */
export function wrapHubClient(sendRequest: SendRequest): HubClient {
  return {
    getConfig: (...parameters) => sendRequest((client) => client.getConfig(...parameters)),
    getState: (...parameters) => sendRequest((client) => client.getState(...parameters)),
    listStates: (...parameters) => sendRequest((client) => client.listStates(...parameters)),
    getHistory: (...parameters) => sendRequest((client) => client.getHistory(...parameters)),
    postState: (...parameters) => sendRequest((client) => client.postState(...parameters)),
    openStatisticsSession: (...parameters) =>
      sendRequest((client) => client.openStatisticsSession(...parameters)),
  };
}
