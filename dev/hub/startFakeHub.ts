import { createServer, type RequestListener } from 'node:http';

import { WebSocketServer } from 'ws';

import type { FakeHub } from './FakeHub';
import { createHttpApp } from './http/httpApp';
import { HubState } from './HubState';
import { seedEntities } from './seedEntities';
import { startServer } from './startServer';
import { getDashboard } from './websocket/dashboardCommands';
import { handleUpgrade } from './websocket/sockets';

interface FakeHubOptions {
  host?: string;
  /** The default, 0, selects a free port. */
  port?: number;
  /** The origins that may call the API from a browser. */
  allowedOrigins?: string[];
  /** The hub's clock, in epoch milliseconds. */
  getTime?: () => number;
}

interface HubInstance {
  hubState: HubState;
  socketServer: WebSocketServer;
  handleRequest: RequestListener;
}

export async function startFakeHub({
  host = '127.0.0.1',
  port = 0,
  allowedOrigins = [],
  getTime = () => Date.now(),
}: FakeHubOptions = {}): Promise<FakeHub> {
  const homeInstance = createInstance(getTime, allowedOrigins);
  let activeInstance = homeInstance;

  const server = createServer((request, response) =>
    activeInstance.handleRequest(request, response),
  );
  server.on('upgrade', (request, _socket, head) => {
    void handleUpgrade(activeInstance.socketServer, activeInstance.hubState, request, head);
  });
  const { url, close } = await startServer(server, host, port);

  function activateInstance(instance: HubInstance): void {
    activeInstance.hubState.dropSockets();
    activeInstance = instance;
  }

  function startOtherHub(): FakeHub {
    activateInstance(createInstance(getTime, allowedOrigins));
    const controls = createControls(activeInstance.hubState);
    for (const token of controls.listTokens()) controls.revokeToken(token.accessToken);
    return { ...controls, url, startOtherHub, close: async () => activateInstance(homeInstance) };
  }

  return { ...createControls(homeInstance.hubState), url, startOtherHub, close };
}

function createInstance(getTime: () => number, allowedOrigins: string[]): HubInstance {
  const socketServer = new WebSocketServer({ noServer: true, path: '/api/websocket' });
  const hubState = new HubState(getTime, socketServer.clients);
  seedEntities(hubState.entityStore);
  return { hubState, socketServer, handleRequest: createHttpApp(hubState, allowedOrigins) };
}

function createControls(hubState: HubState): Omit<FakeHub, 'url' | 'startOtherHub' | 'close'> {
  const { requestLog, authStore, entityStore, statisticsStore, faults } = hubState;
  const { deviceRegistry, sensorRegistry, automationStore, dashboardsByUrlPath } = hubState;
  return {
    requests: requestLog.requests,
    socketMessages: requestLog.socketMessages,
    clearRequests: () => requestLog.clearRequests(),
    getMaxConcurrentRequestCount: () => requestLog.maxConcurrentCount,
    getOpenSocketCount: () => hubState.openSockets.size,

    getFailedLoginCount: () => authStore.failedLoginCount,
    listTokens: () => authStore.listTokens(),
    revokeToken: (accessToken) => authStore.revokeToken('accessToken', accessToken),
    expireLogins: () => hubState.loginFlows.expireFlows(),

    getEntity: (entityId) => entityStore.getEntity(entityId),
    listEntities: () => entityStore.listEntities(),
    setEntity: (...parameters) => entityStore.setEntity(...parameters),
    setAttributes: (...parameters) => entityStore.setAttributes(...parameters),
    deleteEntity: (entityId) => entityStore.deleteEntity(entityId),
    getStatistics: (statisticId) => statisticsStore.getStatistic(statisticId),
    listStatisticIds: () =>
      statisticsStore.listMetadata(entityStore.listEntities()).map((item) => item.statistic_id),
    clearStatistic: (statisticId) => statisticsStore.clearStatistic(statisticId),
    holdStatistics: () => statisticsStore.holdWrites(),

    listDevices: () => deviceRegistry.listDevices(),
    editDevice: (deviceId, changes) => deviceRegistry.editDevice(deviceId, changes),
    removeDevice: (deviceId) => deviceRegistry.removeDevice(deviceId),
    editSensor: (entityId, edit) => sensorRegistry.editSensor(entityId, edit),
    removeSensor: (entityId) => sensorRegistry.removeSensor(sensorRegistry.getSensor(entityId)),
    listDashboards: () => [...dashboardsByUrlPath.values()],
    editDashboard: (urlPath, config) => Object.assign(getDashboard(hubState, urlPath), { config }),
    deleteDashboard: (urlPath) => dashboardsByUrlPath.delete(urlPath),
    listAutomations: () => automationStore.listAutomations(),
    saveAutomation: (config) => automationStore.saveAutomation(config),
    deleteAutomation: (automationId) => automationStore.deleteAutomation(automationId),

    saveStates: () => hubState.saveStates(),
    restart: (startedAt) => hubState.restart(startedAt),
    crash: (startedAt) => hubState.startFromSavedStates(startedAt),
    setRecorderEnabled: (isEnabled) => hubState.updateSettings({ isRecorderDisabled: !isEnabled }),
    setLogbookEnabled: (isEnabled) => hubState.updateSettings({ isLogbookDisabled: !isEnabled }),
    setMobileAppEnabled: (isEnabled) =>
      hubState.updateSettings({ isMobileAppDisabled: !isEnabled }),
    setUnitSystem: (unitSystem) => hubState.updateSettings({ unitSystem }),

    setProxyStatus: (proxyStatus) => faults.updateSettings({ proxyStatus }),
    setBlockedRouteStatus: (blockedRouteStatus) => faults.updateSettings({ blockedRouteStatus }),
    setLoginPage: (isLoginPageShown) => faults.updateSettings({ isLoginPageShown }),
    setRequiredHeaders: (requiredHeaders) => faults.updateSettings({ requiredHeaders }),
    setRedirect: (baseUrl, status = 302) =>
      faults.updateSettings({ redirect: baseUrl === null ? null : { baseUrl, status } }),

    setForcedStatus: (forcedStatus) => faults.updateSettings({ forcedStatus }),
    setDelay: (delayMs) => faults.updateSettings({ delayMs }),
    setConnectionDropped: (isConnectionDropped) => faults.updateSettings({ isConnectionDropped }),
    setResponseDropped: (isResponseDropped) => faults.updateSettings({ isResponseDropped }),
    holdRequests: () => faults.holdRequests(),
    failRequests: (isFailing, fault) => faults.failRequests(isFailing, fault),
    dropSockets: () => hubState.dropSockets(),
    dropSocketAfterMessages: (socketMessageLimit) => faults.updateSettings({ socketMessageLimit }),
  };
}
