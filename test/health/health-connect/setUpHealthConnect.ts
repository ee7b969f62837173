import * as expoLinking from 'expo-linking';
import * as library from 'react-native-health-connect';
import { createStore } from 'zustand/vanilla';

import { createHealthConnectStore } from '@/health/health-connect/createHealthConnectStore';

import { FakeClock } from '../../support/FakeClock';

jest.mock('react-native', () => ({ NativeModules: {}, Platform: { select: () => undefined } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect');

export const healthConnect = jest.mocked(library);
export const linking = jest.mocked(expoLinking);

export const OWN_PACKAGE = 'app.vitalume';

export function createNativeError(code: string, message = 'The request failed') {
  return Object.assign(new Error(message), { code });
}

export function createAggregate(fields: object, dataOrigins: string[] = []) {
  return { ...fields, dataOrigins };
}

/** Queues pages of records. The last has an empty token, as it does before Android 14. */
export function mockRecordPages(...pages: object[][]) {
  pages.forEach((records, index) => {
    const pageToken = index < pages.length - 1 ? `page-${index + 1}` : '';
    healthConnect.readRecords.mockResolvedValueOnce({ records, pageToken });
  });
}

export function grantReadAccess(...recordTypes: library.RecordType[]) {
  healthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function createAppState() {
  const state = createStore(() => true);
  return {
    isInForeground: state.getState,
    setInForeground: state.setState,
    subscribeToChanges: state.subscribe,
  };
}

/** Resets the mocked library to an empty Health Connect and returns a store over it. */
export function setUpHealthConnect() {
  jest.resetAllMocks();
  healthConnect.initialize.mockResolvedValue(true);
  healthConnect.getGrantedPermissions.mockResolvedValue([]);
  healthConnect.readRecords.mockResolvedValue({ records: [] });
  healthConnect.aggregateGroupByDuration.mockResolvedValue([]);
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([]);

  const clock = new FakeClock();
  const appState = createAppState();
  const store = createHealthConnectStore({ clock, appState, packageName: OWN_PACKAGE });
  return { store, clock, appState };
}
