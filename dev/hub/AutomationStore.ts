import type { SensorRegistry } from './devices/SensorRegistry';
import type { EntityStore } from './EntityStore';

export interface AutomationConfig {
  id: string;
  alias?: string;
  [key: string]: unknown;
}

/** The hub's `automations.yaml`. Each automation has an entity, and none runs. */
export class AutomationStore {
  private readonly automations = new Map<string, { config: AutomationConfig; entityId: string }>();

  constructor(
    private readonly entityStore: EntityStore,
    private readonly sensorRegistry: SensorRegistry,
  ) {}

  listAutomations(): AutomationConfig[] {
    return [...this.automations.values()].map(({ config }) => config);
  }

  getAutomation(automationId: string): AutomationConfig | undefined {
    return this.automations.get(automationId)?.config;
  }

  saveAutomation(config: AutomationConfig): void {
    const { id, alias = id, mode = 'single' } = config;
    const entityId =
      this.automations.get(id)?.entityId ?? this.sensorRegistry.createEntityId('automation', alias);
    const state = this.entityStore.getEntity(entityId)?.state ?? 'on';
    this.automations.set(id, { config, entityId });
    this.entityStore.setEntity(entityId, state, {
      id,
      last_triggered: null,
      mode,
      current: 0,
      friendly_name: alias,
    });
  }

  deleteAutomation(automationId: string): void {
    const automation = this.automations.get(automationId);
    if (automation) this.entityStore.deleteEntity(automation.entityId);
    this.automations.delete(automationId);
  }
}
