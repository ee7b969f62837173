import { createServer } from 'node:http';

import { WebSocketServer } from 'ws';

import { createHttpApp } from './createHttpApp';
import { EntityStore } from './EntityStore';
import type { FakeHub } from './FakeHub';
import { FaultInjector } from './FaultInjector';
import { createPageRouter } from './page/createPageRouter';
import { RequestLog } from './RequestLog';
import { createApiRouter } from './rest/createApiRouter';
import { seedEntities } from './seedEntities';
import { startServer } from './startServer';
import { StatisticsStore } from './StatisticsStore';
import { handleUpgrade } from './websocket/handleUpgrade';

interface FakeHubOptions {
  host?: string;
  /** The default, 0, selects a free port. */
  port?: number;
  /** The origins that may call the API from a browser. */
  allowedOrigins?: string[];
}

export async function startFakeHub({
  host = '127.0.0.1',
  port = 0,
  allowedOrigins = [],
}: FakeHubOptions = {}): Promise<FakeHub> {
  const entityStore = new EntityStore();
  const statisticsStore = new StatisticsStore();
  const requestLog = new RequestLog();
  const faults = new FaultInjector();
  const hubState = { entityStore, statisticsStore, requestLog, faults };
  const socketServer = new WebSocketServer({ noServer: true, path: '/api/websocket' });
  seedEntities(entityStore);

  function dropSockets(): void {
    for (const socket of socketServer.clients) socket.terminate();
  }

  function restartHub(): void {
    dropSockets();
    entityStore.deleteRestCreatedEntities();
  }

  const routers = [
    createApiRouter(hubState, allowedOrigins),
    createPageRouter(hubState, restartHub),
  ];
  const server = createServer(createHttpApp(routers));
  server.on('upgrade', (request, _socket, head) => {
    void handleUpgrade(socketServer, hubState, request, head);
  });
  const { url, close } = await startServer(server, host, port);

  return {
    url,
    requests: requestLog.requests,
    clearRequests: () => requestLog.clearRequests(),
    getMaxConcurrentRequestCount: () => requestLog.maxConcurrentCount,
    getEntity: (entityId) => entityStore.getEntity(entityId),
    listEntities: () => entityStore.listEntities(),
    setEntity: (...parameters) => entityStore.setEntity(...parameters),
    deleteEntity: (entityId) => entityStore.deleteEntity(entityId),
    getStatistics: (statisticId) => statisticsStore.getStatistic(statisticId),
    clearStatistic: (statisticId) => statisticsStore.clearStatistic(statisticId),
    restart: restartHub,
    saveStates: () => entityStore.saveStates(),
    crash: () => {
      dropSockets();
      entityStore.restoreSavedStates();
    },
    getFailedLoginCount: () => requestLog.failedLoginCount,
    setProxyStatus: (proxyStatus) => faults.updateSettings({ proxyStatus }),
    setRecorderEnabled: (isEnabled) => faults.updateSettings({ isRecorderDisabled: !isEnabled }),
    setForcedStatus: (forcedStatus) => faults.updateSettings({ forcedStatus }),
    setDelay: (delayMs) => faults.updateSettings({ delayMs }),
    setConnectionDropped: (isConnectionDropped) => faults.updateSettings({ isConnectionDropped }),
    setResponseDropped: (isResponseDropped) => faults.updateSettings({ isResponseDropped }),
    setLoginPage: (isLoginPageShown) => faults.updateSettings({ isLoginPageShown }),
    holdRequests: () => faults.holdRequests(),
    getOpenSocketCount: () => socketServer.clients.size,
    dropSockets,
    dropSocketAfterMessages: (socketMessageLimit) => faults.updateSettings({ socketMessageLimit }),
    close,
  };
}
