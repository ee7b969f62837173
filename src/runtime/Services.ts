import type { Billing } from '@/billing/Billing';
import type { CompanionBridge } from '@/commands/CompanionBridge';
import type { HealthStore } from '@/health/HealthStore';
import type { NetworkMonitor } from '@/hub/NetworkMonitor';
import type { SystemLocale } from '@/i18n/resolveLocale';
import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';
import type { KeyValueStorage } from '@/stores/KeyValueStorage';
import type { Clock } from '@/time/clock';

export interface BackgroundScheduler {
  /** Sets the function that the OS runs periodically. It must be called at module scope. */
  defineTask(task: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** What differs between a phone and a stand-in. An entry point passes it to `createRuntime`. */
export interface Services {
  healthStore: HealthStore;
  billing: Billing;
  secureStorage: KeyValueStorage;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  appState: AppStateMonitor;
  backgroundScheduler: BackgroundScheduler;
  companionBridge: CompanionBridge;
  clock: Clock;
  getLocales: () => SystemLocale[];
  createUuid: () => string;
}
