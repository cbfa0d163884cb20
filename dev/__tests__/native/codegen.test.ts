import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { findMatches, listNativeFiles, MOBILE_DIRECTORY } from './projectFiles.ts';

const CODEGEN_SCRIPT = '../node_modules/react-native/scripts/generate-codegen-artifacts.js';

let outputDirectory;

beforeAll(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'treadcast-codegen-'));
  execFileSync(
    process.execPath,
    [CODEGEN_SCRIPT, '--path', '.', '--targetPlatform', 'all', '--outputPath', outputDirectory],
    { cwd: MOBILE_DIRECTORY },
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function listGeneratedFiles(fileName) {
  return readdirSync(outputDirectory, { recursive: true })
    .filter(path => basename(path) === fileName)
    .map(path => join(outputDirectory, path));
}

function listObjectiveCMethods(paths) {
  return findMatches(paths, /- \(void\)([^;{]+\)reject)/g).map(method =>
    method.replace(/\s+/g, ' '),
  );
}

test('the iOS module implements the generated protocol', () => {
  const expectedMethods = listObjectiveCMethods(listGeneratedFiles('TreadcastSpecs.h'));
  expect(expectedMethods).not.toEqual([]);
  expect(listObjectiveCMethods(listNativeFiles(/WidgetBridgeModule\.mm$/))).toEqual(
    expectedMethods,
  );
});

test('the Android module overrides the generated methods', () => {
  const specPaths = listGeneratedFiles('NativeWidgetBridgeSpec.java');
  const expectedNames = findMatches(specPaths, /abstract void (\w+)/g);
  const modulePaths = listNativeFiles(/WidgetBridgeModule\.kt$/);
  expect(expectedNames).not.toEqual([]);
  expect(findMatches(modulePaths, /override fun (\w+)/g)).toEqual(expectedNames);
});
