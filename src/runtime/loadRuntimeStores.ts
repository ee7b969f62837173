import { refreshNetworkState, type RuntimeDependencies } from './runtimeStores';

const INSTALL_MARKER_KEY = 'vitalume.installed';

export async function loadRuntimeStores(dependencies: RuntimeDependencies): Promise<void> {
  const { keyValueStorage, preferenceStore, connectionStore, entitlementStore } = dependencies;
  if ((await keyValueStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    // iOS keeps keychain items when the app is deleted.
    await connectionStore.deleteState();
    await keyValueStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
  await Promise.all([
    preferenceStore.loadState(),
    connectionStore.loadState(),
    entitlementStore.loadState(),
    refreshNetworkState(dependencies),
  ]);
  // Stores the default units, so that a later change of region does not change the hub's units.
  await preferenceStore.saveState();
}
