import { setImmediate } from 'node:timers/promises';

const TIMEOUT_MS = 10_000;

export async function waitUntil(isConditionMet: () => boolean) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!isConditionMet()) {
    if (performance.now() > deadline) {
      throw new Error(`Condition not met within ${TIMEOUT_MS} ms: ${isConditionMet.toString()}`);
    }
    await setImmediate();
  }
}
