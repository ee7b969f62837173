import type { Billing } from '@/billing/Billing';
import type { CompanionBridge } from '@/commands/CompanionBridge';
import type { HealthStore } from '@/health/HealthStore';
import type { NetworkMonitor } from '@/hub/NetworkMonitor';
import type { SystemLocale } from '@/i18n/languages';
import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';
import type { KeyValueStorage } from '@/stores/storage';
import type { Clock } from '@/time/clock';

export interface BackgroundScheduler {
  /** Sets the function that the OS runs periodically. It must be called at module scope. */
  defineTask(task: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
  /**
   * Calls `task` immediately, and asks the OS to keep the app running until it settles. The OS
   * allows about 30 seconds for each stay in the background, however many tasks there are.
   */
  runProtected<Result>(task: () => Promise<Result>): Promise<Result>;
}

export interface DeviceInfo {
  manufacturer: string;
  model: string;
  osName: string;
  osVersion: string;
  appVersion: string;
}

/** `denied` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Android's settings list the notification under this name. */
  channelName: string;
  /** A time that is not in the future delivers the notification immediately. */
  deliveryTime: number;
}

/** Local notifications. The OS delivers them also when the app is not running. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the pending notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is pending or delivered. */
  cancelNotification(id: string): Promise<void>;
  openSettings(): Promise<void>;
}

/** `batteryOptimization` and `unusedApp` exist on Android, and `backgroundRefresh` on iOS. */
export const POWER_RESTRICTIONS = [
  'batteryOptimization',
  'unusedApp',
  'backgroundRefresh',
] as const;

export type PowerRestriction = (typeof POWER_RESTRICTIONS)[number];

/** The system settings that delay or stop the app's background work. */
export interface PowerRestrictions {
  getActiveRestrictions(): Promise<PowerRestriction[]>;
  openSettings(restriction: PowerRestriction): Promise<void>;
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
  powerRestrictions: PowerRestrictions;
  notifier: Notifier;
  companionBridge: CompanionBridge;
  deviceInfo: DeviceInfo;
  clock: Clock;
  getLocales: () => SystemLocale[];
  createUuid: () => string;
  /** Returns cryptographically secure bytes. */
  getRandomBytes: (byteCount: number) => Uint8Array;
}
