import type { HubDevice } from './connection';
import { fetchAuthProviders } from './discovery';
import { getAddressType, isProtectedAddress } from './hubAddress';
import { HubError } from './HubError';
import type { HubAddress } from './hubHttp';
import type { NetworkMonitor, NetworkState } from './NetworkMonitor';
import { sendChallenge } from './webhook';

/** A check of one address on one network, which is valid for the requests that share `signal`. */
export interface Verification {
  address: HubAddress;
  device: HubDevice | null;
  network: NetworkState;
  signal: AbortSignal | undefined;
}

/** Establishes who is at a plain http address before it receives the token. */
export interface AddressVerifier {
  /** Rejects with `HubError` unless the address may receive the token. */
  verifyAddress: (verification: Verification) => Promise<void>;
  /** Awaits a webhook `request` that carries a challenge. Its success verifies the address. */
  awaitChallenge: <Result>(verification: Verification, request: Promise<Result>) => Promise<Result>;
}

/** Identifies the host that `baseUrl` reaches on `network`. */
export function getPeerKey({ baseUrl }: HubAddress, { type, wifiAddress }: NetworkState): string {
  return `${baseUrl} ${type} ${wifiAddress}`;
}

/** The verifier stays subscribed to `networkMonitor`, so create it once for a runtime. */
export function createAddressVerifier(
  networkMonitor: NetworkMonitor,
  getRandomBytes: (byteCount: number) => Uint8Array,
): AddressVerifier {
  let checksBySignal = new WeakMap<AbortSignal, Map<string, Promise<void>>>();
  // Two networks can give the phone the same IP address.
  networkMonitor.subscribeToChanges(() => (checksBySignal = new WeakMap()));

  function getChecks(signal: AbortSignal | undefined): Map<string, Promise<void>> {
    const checks = (signal && checksBySignal.get(signal)) ?? new Map<string, Promise<void>>();
    if (signal) checksBySignal.set(signal, checks);
    return checks;
  }

  async function runCheck({ address, device, signal }: Verification): Promise<void> {
    if (getAddressType(address.baseUrl) === 'https') return;
    if (device) await sendChallenge({ address, device, getRandomBytes }, signal);
    else if (!isProtectedAddress(address.baseUrl)) await fetchAuthProviders(address, signal);
  }

  async function verifyAddress(verification: Verification): Promise<void> {
    const checksOfNetwork = checksBySignal;
    const checks = getChecks(verification.signal);
    const peerKey = getPeerKey(verification.address, verification.network);
    const check = checks.get(peerKey) ?? runCheck(verification);
    checks.set(peerKey, check);
    try {
      await check;
    } catch (error) {
      checks.delete(peerKey);
      throw error;
    }
    if (checksBySignal === checksOfNetwork) return;

    // The network changed during the check. On another one, the address may not even be allowed.
    const network = await networkMonitor.getNetworkState();
    if (getPeerKey(verification.address, network) !== peerKey) throw new HubError('unreachable');
    await verifyAddress(verification);
  }

  return {
    verifyAddress,

    async awaitChallenge({ address, network, signal }, request) {
      // Read before the response, so that a network change in between discards the result.
      const checks = getChecks(signal);
      const result = await request;
      checks.set(getPeerKey(address, network), Promise.resolve());
      return result;
    },
  };
}
