import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Returns the absolute paths of the files that match a git pathspec and are not ignored. */
export function listFiles(...pathspecs: string[]): string[] {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard', ...pathspecs];
  const output = execFileSync('git', gitArguments, { cwd: PROJECT_ROOT, encoding: 'utf8' }).trim();
  if (output === '') throw new Error(`No file matches ${pathspecs.join(', ')}`);
  return output.split('\n').map((filePath) => path.join(PROJECT_ROOT, filePath));
}

/** Returns the concatenated text of the files that match a git pathspec. */
export function readSources(...pathspecs: string[]): string {
  return listFiles(...pathspecs)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

/** Returns the first capture group of every match of `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}
