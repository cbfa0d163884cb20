import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../../../mobile', import.meta.url));

/** Listed by name, to exclude Pods and build output. */
const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Shared',
  'ios/Treadcast',
  'ios/TreadcastWidget',
];

/** The native source files that match `pathPattern`, relative to `MOBILE_DIRECTORY`. */
export function listNativeFiles(pathPattern) {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(join(MOBILE_DIRECTORY, directory), { recursive: true }).map(path =>
      join(directory, path),
    ),
  ).filter(path => pathPattern.test(path));
}

export function readMobileFile(path) {
  return readFileSync(resolve(MOBILE_DIRECTORY, path), 'utf8');
}

/** The first capture group of each match of `pattern` in the files at `paths`. */
export function findMatches(paths, pattern) {
  return paths.flatMap(path => [...readMobileFile(path).matchAll(pattern)].map(match => match[1]));
}
