import type {
  OnChangeCallbackArgs,
  SampleTypeIdentifier,
} from '@kingstinct/react-native-healthkit';

import { healthKit } from './setUpHealthKit';

type Callback = (event: OnChangeCallbackArgs) => void;

/**
 * Models the library's native observers: a background type has one callback, which configuration
 * drops, and its events are queued while it has none. An unauthorized query never fires.
 */
export function mockObserverQueries({
  storedTypes = new Array<string>(),
  isAuthorized = true,
} = {}) {
  let backgroundQueries = { types: storedTypes, isRunning: isAuthorized };
  const backgroundCallbacks = new Map<string, Callback>();
  const queuedTypes = new Set<string>();
  const foregroundQueries = new Set<{ type: string; callback: Callback; isRunning: boolean }>();

  async function configureTypes(types: string[]) {
    await Promise.resolve();
    backgroundCallbacks.clear();
    backgroundQueries = { types, isRunning: isAuthorized };
    return true;
  }

  healthKit.configureBackgroundTypes.mockImplementation(configureTypes);
  healthKit.clearBackgroundTypes.mockImplementation(() => configureTypes([]));
  healthKit.requestAuthorization.mockImplementation(async () => {
    isAuthorized = true;
    return true;
  });
  healthKit.subscribeToChanges.mockImplementation((type, callback) => {
    if (backgroundQueries.types.includes(type)) {
      backgroundCallbacks.set(type, callback);
      if (queuedTypes.delete(type)) callback({ typeIdentifier: type });
      return { remove: () => backgroundCallbacks.delete(type) };
    }
    const query = { type, callback, isRunning: isAuthorized };
    foregroundQueries.add(query);
    return { remove: () => foregroundQueries.delete(query) };
  });

  function emitChange(type: SampleTypeIdentifier, errorMessage?: string) {
    const event = { typeIdentifier: type, errorMessage };
    for (const query of foregroundQueries) {
      if (query.isRunning && query.type === type) query.callback(event);
    }
    if (!backgroundQueries.isRunning || !backgroundQueries.types.includes(type)) return;
    const callback = backgroundCallbacks.get(type);
    if (callback) callback(event);
    else queuedTypes.add(type);
  }

  return { emitChange, getStoredTypes: () => backgroundQueries.types };
}
