import { HEALTH_CONNECT_PERMISSIONS } from '@/health/health-connect/manifestPermissions';

const READ_WRITE_NAMES = [
  'ACTIVE_CALORIES_BURNED',
  'BASAL_BODY_TEMPERATURE',
  'BLOOD_GLUCOSE',
  'BLOOD_PRESSURE',
  'BODY_FAT',
  'BODY_TEMPERATURE',
  'DISTANCE',
  'FLOORS_CLIMBED',
  'HEART_RATE',
  'HEART_RATE_VARIABILITY',
  'HEIGHT',
  'HYDRATION',
  'LEAN_BODY_MASS',
  'NUTRITION',
  'OXYGEN_SATURATION',
  'RESPIRATORY_RATE',
  'RESTING_HEART_RATE',
  'SLEEP',
  'STEPS',
  'VO2_MAX',
  'WEIGHT',
];

describe('HEALTH_CONNECT_PERMISSIONS', () => {
  it('lists each permission that the store uses once, and no other', () => {
    const expectedPermissions = [
      ...READ_WRITE_NAMES.flatMap((name) => [`READ_${name}`, `WRITE_${name}`]),
      'READ_BASAL_METABOLIC_RATE',
      'READ_EXERCISE',
      'READ_MINDFULNESS',
      'READ_WHEELCHAIR_PUSHES',
      'READ_HEALTH_DATA_HISTORY',
      'READ_HEALTH_DATA_IN_BACKGROUND',
    ].map((name) => `android.permission.health.${name}`);

    expect([...HEALTH_CONNECT_PERMISSIONS].sort()).toEqual(expectedPermissions.sort());
  });
});
