import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { OFFLINE_ENVIRONMENT } from '../../dev/runExpo';

const EXPORT_TIMEOUT_MS = 600_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'vitalume-export-'));

function getBundlePath(platform: string) {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

function listSourcePaths(platform: string): string[] {
  return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

beforeAll(async () => {
  const exportArguments = [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  await promisify(execFile)('npx', ['expo', ...exportArguments], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, NODE_ENV: 'production' },
  });
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('holds the native services', () => {
    expect(listSourcePaths(platform)).toContain('/src/platform/nativeServices.ts');
  });

  it('holds no module from dev/, test/ or bench/', () => {
    expect(
      listSourcePaths(platform).filter((source) => /^\/(dev|test|bench)\//.test(source)),
    ).toEqual([]);
  });

  it('has less than 8 MB of bytecode', () => {
    expect(statSync(getBundlePath(platform)).size).toBeLessThan(8_000_000);
  });
});
