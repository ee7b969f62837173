import {
  getGrantedPermissions,
  type RecordType,
  requestPermission,
} from 'react-native-health-connect';

import type { AccessRequest, AccessStatus, AccessType } from '@/health/HealthStore';
import { HealthStoreError } from '@/health/HealthStoreError';
import { type MetricDef, METRICS } from '@/metrics/catalog';
import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';
import type { Clock } from '@/time/clock';
import { MINUTE_MS } from '@/time/durations';

import type { HealthConnectSupportModule } from '../../../modules/health-connect-support/HealthConnectSupportModule';
import { getMapping, hasMapping } from './mappingTable';
import { WORKOUT_DETAIL_TYPES } from './workouts';

type Permission = Parameters<typeof requestPermission>[0][number];

const BACKGROUND_PERMISSION: Permission = {
  accessType: 'read',
  recordType: 'BackgroundAccessPermission',
};

/** The library never lists this permission as granted. */
const HISTORY_PERMISSION: Permission = { accessType: 'read', recordType: 'ReadHealthDataHistory' };

/** Covers one sync run. The user can change access while the process stays in the background. */
const BACKGROUND_CACHE_MS = MINUTE_MS;

export interface AccessManagerOptions {
  clock: Clock;
  appState: AppStateMonitor;
  supportModule: HealthConnectSupportModule;
  /** Calls `openPrompt` once the app has a resumed Activity, without which the library crashes. */
  showSystemPrompt: <Result>(openPrompt: () => Promise<Result>) => Promise<Result>;
}

interface PromptResult {
  newlyReadableTypes: RecordType[];
  hasRequestedHistory: boolean;
}

function getPermissionKey({ accessType, recordType }: Permission): string {
  return `${accessType} ${recordType}`;
}

/** Requests permissions and caches the granted ones, because listing them counts against the quota. */
export class AccessManager {
  private readonly options: AccessManagerOptions;
  /** Health Connect does not reveal past requests, so only those of this launch are known. */
  private readonly requestedKeys = new Set<string>();
  private cache: { permissions: Promise<Permission[]>; readAt: number } | null = null;

  constructor(options: AccessManagerOptions) {
    this.options = options;
    options.appState.subscribeToChanges(() => this.clearCache());
  }

  clearCache(): void {
    this.cache = null;
  }

  supportsMetric(metric: MetricDef, accessType: AccessType): boolean {
    if (!hasMapping(metric, accessType)) return false;
    return metric.key !== 'mindful_minutes' || this.options.supportModule.hasFeature('mindfulness');
  }

  hasBackgroundAccess(): Promise<boolean> {
    return this.isGranted(BACKGROUND_PERMISSION);
  }

  /** Returns the granted record types of the catalog, in its order. */
  async getReadableTypes(): Promise<RecordType[]> {
    const grantedKeys = await this.getGrantedKeys();
    return this.getRecordTypes(METRICS, 'read').filter((recordType) =>
      grantedKeys.has(getPermissionKey({ accessType: 'read', recordType })),
    );
  }

  async getAccessStatus(metric: MetricDef, accessType: AccessType): Promise<AccessStatus> {
    const [recordType] = this.getRecordTypes([metric], accessType);
    if (!recordType) return 'denied';
    const permission = { accessType, recordType };
    if (await this.isGranted(permission)) return 'granted';
    return this.requestedKeys.has(getPermissionKey(permission)) ? 'denied' : 'notRequested';
  }

  /** Without access, Android 14 can return only this app's own records instead of an error. */
  async assertReadable(metric: MetricDef): Promise<void> {
    const { recordType } = getMapping(metric);
    if (!(await this.isGranted({ accessType: 'read', recordType }))) {
      throw new HealthStoreError('accessDenied', `Reading ${recordType} is not granted`);
    }
    if (!(await this.canReadNow())) {
      throw new HealthStoreError('deferred', 'Reading in the background is not granted');
    }
  }

  /** A launcher shortcut's Activity counts as the foreground, although `appState` does not report it. */
  async canReadNow(): Promise<boolean> {
    return (await this.hasBackgroundAccess()) || this.options.supportModule.isProcessInForeground();
  }

  async requestAccess(request: AccessRequest): Promise<PromptResult> {
    const grantedKeys = await this.getGrantedKeys();
    const permissions = this.listPermissions(request);
    // The library ends the process for an empty list.
    if (permissions.every((permission) => grantedKeys.has(getPermissionKey(permission)))) {
      return { newlyReadableTypes: [], hasRequestedHistory: false };
    }

    const previousTypes = await this.getReadableTypes();
    await this.options.showSystemPrompt(() => requestPermission(permissions));
    for (const permission of permissions) this.requestedKeys.add(getPermissionKey(permission));
    this.clearCache();
    const readableTypes = await this.getReadableTypes();
    return {
      newlyReadableTypes: readableTypes.filter((recordType) => !previousTypes.includes(recordType)),
      hasRequestedHistory: permissions.includes(HISTORY_PERMISSION),
    };
  }

  private listPermissions({
    read = [],
    write = [],
    includesBackground,
    includesHistory,
  }: AccessRequest): Permission[] {
    const readTypes = new Set(this.getRecordTypes(read, 'read'));
    if (readTypes.has('ExerciseSession')) {
      for (const recordType of WORKOUT_DETAIL_TYPES) readTypes.add(recordType);
    }
    const permissions: Permission[] = [
      ...[...readTypes].map((recordType) => ({ accessType: 'read' as const, recordType })),
      ...this.getRecordTypes(write, 'write').map((recordType) => ({
        accessType: 'write' as const,
        recordType,
      })),
    ];

    const { supportModule } = this.options;
    if (includesBackground && supportModule.hasFeature('background')) {
      permissions.push(BACKGROUND_PERMISSION);
    }
    // The latest height or weight can be older than the 30 days that are readable without history.
    const readsLatestSample = read.some(
      (metric) => metric.aggregation === 'latest' && this.supportsMetric(metric, 'read'),
    );
    const wasHistoryRequested = this.requestedKeys.has(getPermissionKey(HISTORY_PERMISSION));
    const needsHistory = includesHistory || (readsLatestSample && !wasHistoryRequested);
    if (needsHistory && supportModule.hasFeature('history')) permissions.push(HISTORY_PERMISSION);
    return permissions;
  }

  private getRecordTypes(metrics: readonly MetricDef[], accessType: AccessType): RecordType[] {
    const recordTypes = metrics
      .filter((metric) => this.supportsMetric(metric, accessType))
      .map((metric) => getMapping(metric).recordType);
    return [...new Set(recordTypes)];
  }

  private async isGranted(permission: Permission): Promise<boolean> {
    const grantedKeys = await this.getGrantedKeys();
    return grantedKeys.has(getPermissionKey(permission));
  }

  private async getGrantedKeys(): Promise<Set<string>> {
    const { clock, appState } = this.options;
    const now = clock.getTime();
    if (
      this.cache &&
      !appState.isInForeground() &&
      Math.abs(now - this.cache.readAt) > BACKGROUND_CACHE_MS
    ) {
      this.clearCache();
    }
    this.cache ??= { permissions: getGrantedPermissions(), readAt: now };
    try {
      return new Set((await this.cache.permissions).map(getPermissionKey));
    } catch (error) {
      this.clearCache();
      throw error;
    }
  }
}
