import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT } from './projectFiles';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'modules',
  'native',
  'plugins',
  'src',
  'targets',
];

/**
 * Runs `expo prebuild` in a temporary copy of the project before the calling file's tests. Returns
 * a function that resolves a path in that copy.
 */
export function setUpPrebuild(platform: 'ios' | 'android', variables: Record<string, string>) {
  let copyRoot: string;

  beforeAll(() => {
    copyRoot = mkdtempSync(path.join(tmpdir(), 'vitalume-prebuild-'));
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, input), path.join(copyRoot, input), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(copyRoot, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install', '--platform', platform], {
      cwd: copyRoot,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
      stdio: 'pipe',
    });
  });

  afterAll(() => rmSync(copyRoot, { recursive: true }));

  return (relativePath: string) => path.join(copyRoot, relativePath);
}
