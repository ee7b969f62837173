import { randomUUID } from 'node:crypto';

import * as expoLinking from 'expo-linking';
import * as library from 'react-native-health-connect';
import { createStore } from 'zustand/vanilla';

import { createHealthConnectStore } from '@/health/health-connect/healthConnectStore';
import { MAPPING_TABLE } from '@/health/health-connect/mappingTable';

import { FakeClock } from '../../support/FakeClock';
import { FakeStorage } from '../../support/FakeStorage';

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

export function grantReadAccess(
  ...recordTypes: (library.RecordType | 'BackgroundAccessPermission')[]
) {
  healthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

const NO_CHANGES: library.GetChangesResults = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'token',
  changesTokenExpired: false,
  hasMore: false,
};

/** Queues one page of changes. */
export function mockChanges(changes: object) {
  healthConnect.getChanges.mockResolvedValueOnce({ ...NO_CHANGES, ...changes });
}

export function getSentTokens() {
  return healthConnect.getChanges.mock.calls.map(([request]) => request.changesToken);
}

function createAppState() {
  const state = createStore(() => true);
  return {
    isInForeground: state.getState,
    setInForeground: state.setState,
    subscribeToChanges: state.subscribe,
  };
}

/** Resets the mocked library to an empty, readable Health Connect and returns a store over it. */
export function setUpHealthConnect() {
  jest.resetAllMocks();
  healthConnect.initialize.mockResolvedValue(true);
  grantReadAccess(...Object.values(MAPPING_TABLE).flatMap((mapping) => mapping?.recordType ?? []));
  healthConnect.getChanges.mockResolvedValue(NO_CHANGES);
  healthConnect.readRecords.mockResolvedValue({ records: [] });
  healthConnect.aggregateGroupByDuration.mockResolvedValue([]);
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([]);

  const clock = new FakeClock();
  const appState = createAppState();
  const storage = new FakeStorage();
  const supportModule = {
    hasFeature: jest.fn(() => true),
    isProcessInForeground: jest.fn(appState.isInForeground),
  };

  /** A second store stands for the next process, which has only the storage of the first. */
  function createHealthStore() {
    return createHealthConnectStore({
      clock,
      appState,
      storage,
      supportModule,
      packageName: OWN_PACKAGE,
      createUuid: randomUUID,
      showSystemPrompt: (openPrompt) => openPrompt(),
    });
  }

  return { store: createHealthStore(), createHealthStore, clock, appState, storage, supportModule };
}
