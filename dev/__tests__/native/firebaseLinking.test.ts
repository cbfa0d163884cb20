import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { MOBILE_DIRECTORY } from './projectFiles.ts';

let projectDirectory;

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'treadcast-linking-'));
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

function loadConfigWithFiles(filePaths) {
  for (const filePath of filePaths) {
    mkdirSync(join(projectDirectory, dirname(filePath)), { recursive: true });
    writeFileSync(join(projectDirectory, filePath), '');
  }
  const configPath = join(projectDirectory, 'react-native.config.js');
  cpSync(join(MOBILE_DIRECTORY, 'react-native.config.js'), configPath);
  return createRequire(import.meta.url)(configPath);
}

test.each([
  [[], { android: null, ios: null }],
  [['android/app/google-services.json'], { ios: null }],
  [['ios/GoogleService-Info.plist'], { android: null }],
])('with the files %j, Firebase is unlinked on %j', (filePaths, platforms) => {
  expect(loadConfigWithFiles(filePaths).dependencies).toEqual({
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  });
});
