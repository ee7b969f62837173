import type { WebSocket } from 'ws';

import { AuthStore } from './auth/AuthStore';
import { LoginFlows } from './auth/LoginFlows';
import { AutomationStore } from './AutomationStore';
import { DeviceRegistry } from './devices/DeviceRegistry';
import { SensorRegistry } from './devices/SensorRegistry';
import { EntityStore } from './EntityStore';
import { FaultInjector } from './FaultInjector';
import type { HubSettings } from './hubConfig';
import { RequestLog } from './RequestLog';
import { StatisticsStore } from './StatisticsStore';
import { TemplateRenderer } from './templates/TemplateRenderer';

export interface Dashboard {
  /** The dashboard's item in `lovelace/dashboards/list`. */
  listItem: { id: string; url_path: string; title: string };
  /** Null until the first save. */
  config: object | null;
}

interface LifecycleEvent {
  message: 'started' | 'stopped';
  time: number;
}

/** What the HTTP routes, the WebSocket commands and the page of one fake hub share. */
export class HubState {
  readonly settings: HubSettings = {
    isRecorderDisabled: false,
    isLogbookDisabled: false,
    isMobileAppDisabled: false,
    unitSystem: 'metric',
  };
  readonly faults = new FaultInjector();
  readonly requestLog = new RequestLog();
  readonly statisticsStore = new StatisticsStore();
  readonly dashboardsByUrlPath = new Map<string, Dashboard>();
  readonly lifecycleEvents: LifecycleEvent[] = [];
  readonly entityStore: EntityStore;
  readonly authStore: AuthStore;
  readonly loginFlows: LoginFlows;
  readonly sensorRegistry: SensorRegistry;
  readonly deviceRegistry: DeviceRegistry;
  readonly automationStore: AutomationStore;
  readonly templateRenderer: TemplateRenderer;

  constructor(
    private readonly getTime: () => number,
    readonly openSockets: ReadonlySet<WebSocket>,
  ) {
    this.entityStore = new EntityStore(getTime);
    this.authStore = new AuthStore(getTime);
    this.loginFlows = new LoginFlows(this.authStore);
    this.sensorRegistry = new SensorRegistry(this.entityStore, this.statisticsStore, this.settings);
    this.deviceRegistry = new DeviceRegistry(this.entityStore, this.sensorRegistry, getTime);
    this.automationStore = new AutomationStore(this.entityStore, this.sensorRegistry);
    this.templateRenderer = new TemplateRenderer(this.entityStore, this.deviceRegistry);
  }

  updateSettings(changes: Partial<HubSettings>): void {
    Object.assign(this.settings, changes);
  }

  dropSockets(): void {
    for (const socket of this.openSockets) socket.terminate();
  }

  saveStates(): void {
    this.entityStore.saveStates();
    this.sensorRegistry.saveStates();
    this.statisticsStore.compileSensorStatistics(this.entityStore.listEntities());
  }

  restart(startedAt = this.getTime()): void {
    this.saveStates();
    this.lifecycleEvents.push({ message: 'stopped', time: startedAt - 1 });
    this.startFromSavedStates(startedAt);
  }

  startFromSavedStates(startedAt = this.getTime()): void {
    this.dropSockets();
    this.loginFlows.clearFlows();
    this.entityStore.restoreStates(startedAt);
    this.sensorRegistry.restoreStates();
    this.deviceRegistry.loadRemovedWebhookIds();
    this.lifecycleEvents.push({ message: 'started', time: startedAt });
  }
}
