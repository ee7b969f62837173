import {
  getGrantedPermissions,
  type Permission,
  requestPermission,
} from 'react-native-health-connect';

import type { AccessRequest, AccessStatus, AccessType } from '@/health/HealthStore';
import type { MetricDef } from '@/metrics/catalog';
import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';

import { getMapping, supportsMetric } from './getMapping';

type AnyPermission = Parameters<typeof requestPermission>[0][number];

const BACKGROUND_PERMISSION: AnyPermission = {
  accessType: 'read',
  recordType: 'BackgroundAccessPermission',
};

const HISTORY_PERMISSION: AnyPermission = {
  accessType: 'read',
  recordType: 'ReadHealthDataHistory',
};

function getPermissions(metrics: readonly MetricDef[], accessType: AccessType): Permission[] {
  const recordTypes = metrics
    .filter((metric) => supportsMetric(metric, accessType))
    .map((metric) => getMapping(metric).recordType);
  return [...new Set(recordTypes)].map((recordType) => ({ accessType, recordType }));
}

function includesPermission(permissions: AnyPermission[], expected: AnyPermission): boolean {
  return permissions.some(
    ({ accessType, recordType }) =>
      accessType === expected.accessType && recordType === expected.recordType,
  );
}

/**
 * Requests permissions and caches the granted ones, because listing them counts against the quota.
 * The user can change them only in the prompt or outside the app.
 */
export class AccessManager {
  private readonly appState: AppStateMonitor;
  /** Health Connect does not reveal past requests, so only those of this launch are known. */
  private readonly requestedPermissions: AnyPermission[] = [];
  private grantedPermissions: Promise<AnyPermission[]> | null = null;

  constructor(appState: AppStateMonitor) {
    this.appState = appState;
    appState.subscribeToChanges(() => this.clearCache());
  }

  clearCache(): void {
    this.grantedPermissions = null;
  }

  async isGranted(permission: AnyPermission): Promise<boolean> {
    this.grantedPermissions ??= getGrantedPermissions();
    try {
      return includesPermission(await this.grantedPermissions, permission);
    } catch (error) {
      this.clearCache();
      throw error;
    }
  }

  hasBackgroundAccess(): Promise<boolean> {
    return this.isGranted(BACKGROUND_PERMISSION);
  }

  async getAccessStatus(metric: MetricDef, accessType: AccessType): Promise<AccessStatus> {
    const [permission] = getPermissions([metric], accessType);
    if (!permission) return 'denied';
    if (await this.isGranted(permission)) return 'granted';
    return includesPermission(this.requestedPermissions, permission) ? 'denied' : 'notRequested';
  }

  async requestAccess(request: AccessRequest): Promise<void> {
    const permissions: AnyPermission[] = [
      ...getPermissions(request.read ?? [], 'read'),
      ...getPermissions(request.write ?? [], 'write'),
    ];
    if (request.includesBackground) permissions.push(BACKGROUND_PERMISSION);
    if (request.includesHistory) permissions.push(HISTORY_PERMISSION);

    // The library catches no exception here: an empty list or a missing Activity ends the process.
    if (permissions.length === 0) return;
    if (!this.appState.isInForeground()) await this.waitForForeground();
    await requestPermission(permissions);
    this.requestedPermissions.push(...permissions);
    this.clearCache();
  }

  /** The purchase sheet and the prompt are Activities, whose results precede the app's resume. */
  private waitForForeground(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.appState.subscribeToChanges(() => {
        if (!this.appState.isInForeground()) return;
        unsubscribe();
        resolve();
      });
    });
  }
}
