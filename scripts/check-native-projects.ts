/** Generates the iOS and Android projects outside the checkout and checks their configuration. */
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { checkAndroidProject } from './android-project.ts';
import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpoCommand } from './expo-cli.ts';
import { checkIosProject } from './ios-project.ts';

const PREBUILD_INPUT_PATHS = ['app.json', 'package.json', 'modules', 'src/assets'];

/** `expo prebuild` writes beside package.json and edits it, so it runs on a copy. */
function generateNativeProjects(): string {
  const directory = createTemporaryDirectory();
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    const sourcePath = path.join(PROJECT_DIRECTORY, inputPath);
    cpSync(sourcePath, path.join(directory, inputPath), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpoCommand('expo', ['prebuild', '--no-install'], directory);
  return directory;
}

const prebuildDirectory = generateNativeProjects();
checkIosProject(path.join(prebuildDirectory, 'ios'));
await checkAndroidProject(path.join(prebuildDirectory, 'android'));
console.log('The iOS and Android projects have the expected modules, appearance and permissions');
