import pMap from 'p-map';

import type { SyncRun } from './SyncRun';

/** Android's HTTP client runs at most five requests per host, and queues the rest. */
const MAX_CONCURRENT_REQUEST_COUNT = 5;

/**
 * Calls `sendItem` for each item until the run is interrupted. A run sends its first request
 * alone, so a revoked token costs one failed login, and an unreachable hub costs one timeout.
 */
export async function sendConcurrently<Item>(
  run: SyncRun,
  items: Item[],
  sendItem: (item: Item) => Promise<void>,
): Promise<void> {
  async function sendUnlessInterrupted(item: Item): Promise<void> {
    if (!run.interruption) await sendItem(item);
  }

  const batches = run.hasHubResponded ? [items] : [items.slice(0, 1), items.slice(1)];
  for (const batch of batches) {
    // Without `stopOnError: false`, requests would still be running after a rejection ends the run.
    await pMap(batch, sendUnlessInterrupted, {
      concurrency: MAX_CONCURRENT_REQUEST_COUNT,
      stopOnError: false,
    });
  }
}
