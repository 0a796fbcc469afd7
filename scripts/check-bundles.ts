/** Exports the production bundles for iOS and Android and checks that they have no `dev/` module. */
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runExpoCommand } from './expo-cli.ts';

const PLATFORMS = ['ios', 'android'];

function exportBundles(): string {
  const outputDirectory = createTemporaryDirectory();
  // The Hermes compiler has no Linux Arm build.
  const isLinuxArm = process.platform === 'linux' && process.arch === 'arm64';
  runExpoCommand('expo', [
    'export',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    ...PLATFORMS.map(platform => `--platform=${platform}`),
    ...(isLinuxArm ? ['--no-bytecode'] : []),
  ]);
  return outputDirectory;
}

/** Returns the paths of the bundled modules, in which `/` is the project's root. */
function readSourcePaths(outputDirectory: string, platform: string): string[] {
  const mapPaths = globSync(`_expo/static/js/${platform}/*.map`, { cwd: outputDirectory });
  return mapPaths.flatMap(mapPath => {
    const sourceMap: { sources: string[] } = JSON.parse(
      readFileSync(path.join(outputDirectory, mapPath), 'utf8'),
    );
    return sourceMap.sources;
  });
}

const outputDirectory = exportBundles();
for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(outputDirectory, platform);
  // A different path format would make the `/dev/` check pass for any bundle.
  assert.ok(sourcePaths.includes('/index.ts'), `The ${platform} source map must list /index.ts`);
  const devPaths = sourcePaths.filter(sourcePath => sourcePath.startsWith('/dev/'));
  assert.ok(devPaths.length === 0, `The ${platform} bundle contains ${devPaths.join(', ')}`);
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}
