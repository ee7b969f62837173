import type { HealthStore } from '@/health/HealthStore';
import { getMetric } from '@/metrics/catalog';

import { healthKit, linking, setUpHealthKit } from './setUpHealthKit';

const { AuthorizationRequestStatus, AuthorizationStatus } = healthKit;

let store: HealthStore;

beforeEach(() => {
  store = setUpHealthKit();
});

describe('getAvailability', () => {
  it.each([
    [true, 'available'],
    [false, 'missing'],
  ])('maps %s to %s', async (isAvailable, expected) => {
    healthKit.isHealthDataAvailable.mockReturnValue(isAvailable);

    expect(await store.getAvailability()).toBe(expected);
  });
});

describe('getAccessStatus', () => {
  it.each([
    [AuthorizationRequestStatus.unknown, 'notRequested'],
    [AuthorizationRequestStatus.shouldRequest, 'notRequested'],
    [AuthorizationRequestStatus.unnecessary, 'undisclosed'],
  ])('maps read request status %d to %s', async (status, expected) => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(status);

    expect(await store.getAccessStatus(getMetric('steps'), 'read')).toBe(expected);
  });

  it.each([
    [AuthorizationStatus.notDetermined, 'notRequested'],
    [AuthorizationStatus.sharingDenied, 'denied'],
    [AuthorizationStatus.sharingAuthorized, 'granted'],
  ])(
    'maps diastolic write status %d to %s when systolic is authorized',
    async (status, expected) => {
      healthKit.authorizationStatusFor.mockImplementation((type) =>
        type.endsWith('Diastolic') ? status : AuthorizationStatus.sharingAuthorized,
      );

      expect(await store.getAccessStatus(getMetric('blood_pressure_systolic'), 'write')).toBe(
        expected,
      );
    },
  );

  it('denies write access to a read-only type', async () => {
    expect(await store.getAccessStatus(getMetric('stand_time'), 'write')).toBe('denied');
  });
});

describe('requestAccess', () => {
  it('authorizes blood pressure through its two quantity types', async () => {
    await store.requestAccess({ write: [getMetric('blood_pressure_systolic')] });

    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: [],
      toShare: [
        'HKQuantityTypeIdentifierBloodPressureSystolic',
        'HKQuantityTypeIdentifierBloodPressureDiastolic',
      ],
    });
  });

  it('never asks to share a read-only type', async () => {
    const metrics = [getMetric('exercise_time')];

    await store.requestAccess({ read: metrics, write: metrics });

    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKQuantityTypeIdentifierAppleExerciseTime', 'HKWorkoutTypeIdentifier'],
      toShare: [],
    });
  });

  it('opens no prompt when the request names no type', async () => {
    await store.requestAccess({ includesBackground: true, includesHistory: true });

    expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('openSettings', () => {
  it('opens the Health app', async () => {
    linking.openURL.mockResolvedValue(true);

    await store.openSettings();

    expect(linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});
