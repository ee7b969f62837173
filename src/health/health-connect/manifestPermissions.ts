import type { RecordType } from 'react-native-health-connect';

import { MAPPING_TABLE } from './mappingTable';
import type { RecordMapping } from './RecordMapping';

/** Every other permission is named after its record type, in upper snake case. */
const IRREGULAR_NAMES: Partial<Record<RecordType, string>> = {
  ExerciseSession: 'EXERCISE',
  HeartRateVariabilityRmssd: 'HEART_RATE_VARIABILITY',
  MindfulnessSession: 'MINDFULNESS',
  SleepSession: 'SLEEP',
};

function getPermissionNames(mapping: RecordMapping): string[] {
  const name =
    IRREGULAR_NAMES[mapping.recordType] ??
    mapping.recordType.replace(/\B[A-Z]/g, '_$&').toUpperCase();
  return mapping.createRecord ? [`READ_${name}`, `WRITE_${name}`] : [`READ_${name}`];
}

const mappings = Object.values(MAPPING_TABLE).filter((mapping) => mapping !== null);

/** The permissions for the Android manifest. Health Connect grants only those declared there. */
export const HEALTH_CONNECT_PERMISSIONS: string[] = [
  ...new Set(mappings.flatMap(getPermissionNames)),
  'READ_HEALTH_DATA_IN_BACKGROUND',
  'READ_HEALTH_DATA_HISTORY',
].map((name) => `android.permission.health.${name}`);
