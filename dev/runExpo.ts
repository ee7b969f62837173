import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Stops the Expo CLI from contacting its servers and downloading React Native DevTools. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI in the project root. Rejects when it exits with an error. */
export async function runExpo(
  cliArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: path.dirname(__dirname),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
  const stopChild = (): boolean => child.kill();
  process.once('SIGTERM', stopChild);
  await once(child, 'exit');
  process.off('SIGTERM', stopChild);
  if (child.exitCode) {
    throw new Error(`expo ${cliArguments.join(' ')} failed: exitCode=${child.exitCode}`);
  }
}
