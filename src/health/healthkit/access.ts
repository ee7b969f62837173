import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  getRequestStatusForAuthorization,
  isObjectTypeAvailable,
  requestAuthorization,
  type SampleTypeIdentifier,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';

import type { AccessRequest, AccessStatus, AccessType } from '@/health/HealthStore';
import type { MetricDef } from '@/metrics/catalog';

import {
  DIASTOLIC_MAPPING,
  MAPPING_TABLE,
  SYSTOLIC_MAPPING,
  WORKOUT_IDENTIFIER,
} from './mappingTable';

/** HealthKit authorizes a correlation through its members, and refuses the correlation type. */
const BLOOD_PRESSURE_IDENTIFIERS = [SYSTOLIC_MAPPING.identifier, DIASTOLIC_MAPPING.identifier];

export function supportsMetric(metric: MetricDef, accessType: AccessType): boolean {
  const { identifier, isReadOnly } = MAPPING_TABLE[metric.key];
  return isObjectTypeAvailable(identifier) && (accessType === 'read' || !isReadOnly);
}

/** Returns the sample types whose changes concern the metric. */
export function getObservedIdentifiers(metric: MetricDef): SampleTypeIdentifier[] {
  if (!supportsMetric(metric, 'read')) return [];
  const { identifier } = MAPPING_TABLE[metric.key];
  return metric.key === 'exercise_time' ? [identifier, WORKOUT_IDENTIFIER] : [identifier];
}

function getReadIdentifiers(metric: MetricDef): SampleTypeIdentifier[] {
  return metric.kind === 'correlation'
    ? BLOOD_PRESSURE_IDENTIFIERS
    : getObservedIdentifiers(metric);
}

/** Omits read-only types, one of which would make HealthKit reject the whole request. */
function getWriteIdentifiers(metric: MetricDef): SampleTypeIdentifierWriteable[] {
  const mapping = MAPPING_TABLE[metric.key];
  if (mapping.isReadOnly) return [];
  return metric.kind === 'correlation' ? BLOOD_PRESSURE_IDENTIFIERS : [mapping.identifier];
}

async function getReadStatus(metric: MetricDef): Promise<AccessStatus> {
  const status = await getRequestStatusForAuthorization({ toRead: getReadIdentifiers(metric) });
  return status === AuthorizationRequestStatus.unnecessary ? 'undisclosed' : 'notRequested';
}

function getWriteStatus(metric: MetricDef): AccessStatus {
  const statuses = getWriteIdentifiers(metric).map((type) => authorizationStatusFor(type));
  if (statuses.includes(AuthorizationStatus.sharingDenied)) return 'denied';
  return statuses.includes(AuthorizationStatus.notDetermined) ? 'notRequested' : 'granted';
}

export async function getAccessStatus(
  metric: MetricDef,
  accessType: AccessType,
): Promise<AccessStatus> {
  if (!supportsMetric(metric, accessType)) return 'denied';
  return accessType === 'read' ? getReadStatus(metric) : getWriteStatus(metric);
}

export async function requestAccess({ read = [], write = [] }: AccessRequest): Promise<void> {
  const toRead = [...new Set(read.flatMap(getReadIdentifiers))];
  const toShare = [...new Set(write.flatMap(getWriteIdentifiers))];
  if (toRead.length > 0 || toShare.length > 0) await requestAuthorization({ toRead, toShare });
}
