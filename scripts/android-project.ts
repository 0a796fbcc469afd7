import configPlugins, { type AndroidManifest } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoCommand } from './expo-cli.ts';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  configPlugins.AndroidConfig.Manifest;

const EXPECTED_MODULE_CLASSES = [
  'app.safelight.externaldisplay.ExternalDisplayModule',
  'app.safelight.lowdatamode.LowDataModeModule',
];
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  // Saving to the gallery before Android 13.
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

interface ExpoLibrary {
  sourceDir: string;
  modules: { classifier: string }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const appDirectory = path.join(androidDirectory, 'app');
  const manifest = await readAndroidManifestAsync(path.join(appDirectory, MANIFEST_PATH));
  const expoLibraries = listExpoLibraries();

  checkAutolinking(expoLibraries);
  checkAppearance(appDirectory, manifest);
  checkBackupRules(manifest);
  await checkPermissions([
    appDirectory,
    ...expoLibraries.map(library => library.sourceDir),
    ...listReactNativeLibraryDirectories(),
  ]);
}

function listExpoLibraries(): ExpoLibrary[] {
  const resolution: { modules: { projects?: ExpoLibrary[] }[] } = JSON.parse(
    runExpoCommand('expo-modules-autolinking', ['resolve', '--platform=android', '--json']),
  );
  return resolution.modules.flatMap(module => module.projects ?? []);
}

function listReactNativeLibraryDirectories(): string[] {
  const config: ReactNativeConfig = JSON.parse(
    runExpoCommand('expo-modules-autolinking', [
      'react-native-config',
      '--platform=android',
      '--json',
    ]),
  );
  return Object.values(config.dependencies).flatMap(
    library => library.platforms.android?.sourceDir ?? [],
  );
}

function checkAutolinking(libraries: ExpoLibrary[]): void {
  const classNames = libraries.flatMap(library => library.modules).map(module => module.classifier);
  for (const className of EXPECTED_MODULE_CLASSES) {
    assert.ok(classNames.includes(className), `Android autolinking must list ${className}`);
  }
}

function checkAppearance(appDirectory: string, manifest: AndroidManifest): void {
  const valuesDirectory = path.join(appDirectory, 'src/main/res/values');
  const colorsXml = readFileSync(path.join(valuesDirectory, 'colors.xml'), 'utf8');
  const stringsXml = readFileSync(path.join(valuesDirectory, 'strings.xml'), 'utf8');

  assert.match(stringsXml, /"expo_system_ui_user_interface_style"[^>]*>dark</);
  assert.match(colorsXml, /"activityBackground">#000000</);
  assert.match(colorsXml, /"splashscreen_background">#000000</);
  assert.equal(getMainActivityOrThrow(manifest).$['android:screenOrientation'], 'unspecified');
}

function checkBackupRules(manifest: AndroidManifest): void {
  assert.partialDeepStrictEqual(getMainApplicationOrThrow(manifest).$, {
    'android:fullBackupContent': '@xml/secure_store_backup_rules',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
}

/** Gradle merges the libraries' manifests into the app's, so their permissions count too. */
async function checkPermissions(gradleProjectDirectories: string[]): Promise<void> {
  const manifests = await Promise.all(
    gradleProjectDirectories
      .map(directory => path.join(directory, MANIFEST_PATH))
      .filter(manifestPath => existsSync(manifestPath))
      .map(manifestPath => readAndroidManifestAsync(manifestPath)),
  );
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(declarations.map(declaration => declaration.$['android:name']));
  for (const declaration of declarations) {
    if (declaration.$['tools:node'] === 'remove') {
      permissions.delete(declaration.$['android:name']);
    }
  }
  assert.deepEqual(permissions, new Set(EXPECTED_PERMISSIONS));
}
