import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runCommand } from '@treadcast/server/src/cli/runCommand.ts';

const DEV_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

/** Builds the production bundle of `platform` with Metro, and returns its modules' paths. */
function listBundledModules(platform: string, outputDirectory: string): string[] {
  const sourceMapPath = join(outputDirectory, `${platform}.map`);
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${join(outputDirectory, `${platform}.js`)}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { cwd: new URL('../mobile', import.meta.url), stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

function checkBundle(platform: string, outputDirectory: string): void {
  const modulePaths = listBundledModules(platform, outputDirectory);
  const devModulePaths = modulePaths.filter(
    path => path.startsWith(DEV_DIRECTORY) || path.includes('/react-native-web/'),
  );
  if (devModulePaths.length > 0) {
    throw new Error(`The ${platform} bundle contains dev modules: ${devModulePaths.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${modulePaths.length} modules, and no dev module`);
}

await runCommand(async () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'treadcast-bundles-'));
  try {
    checkBundle('ios', outputDirectory);
    checkBundle('android', outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});
