import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCommand } from './expo-cli.ts';

// Node and TypeScript disagree on the default import of this CommonJS package.
const { default: plist } = createRequire(import.meta.url)('@expo/plist');

const EXPECTED_MODULE_CLASSES = ['ExternalDisplayModule', 'LowDataModeModule'];
const EXPECTED_PERMISSIONS = [
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];
const EXPECTED_ORIENTATIONS = [
  'UIInterfaceOrientationPortrait',
  'UIInterfaceOrientationLandscapeLeft',
  'UIInterfaceOrientationLandscapeRight',
];
const OPAQUE_BLACK_ARGB = 0xff000000;
const SCENE_DELEGATE_PATH = 'modules/external-display/ios/ExternalDisplaySceneDelegate.swift';

type InfoPlist = Record<string, unknown>;

export function checkIosProject(iosDirectory: string): void {
  const plistText = readFileSync(path.join(iosDirectory, 'Safelight/Info.plist'), 'utf8');
  const infoPlist: InfoPlist = plist.parse(plistText);

  checkAutolinking();
  checkSceneManifest(infoPlist);
  checkAppearance(infoPlist);
  checkPermissions(infoPlist);
}

function checkAutolinking(): void {
  const resolution: { modules: { modules: { class: string }[] }[] } = JSON.parse(
    runExpoCommand('expo-modules-autolinking', ['resolve', '--platform=apple', '--json']),
  );
  const classNames = resolution.modules.flatMap(pod => pod.modules).map(module => module.class);
  for (const className of EXPECTED_MODULE_CLASSES) {
    assert.ok(classNames.includes(className), `iOS autolinking must list ${className}`);
  }
}

function checkSceneManifest(infoPlist: InfoPlist): void {
  const delegateSource = readFileSync(path.join(PROJECT_DIRECTORY, SCENE_DELEGATE_PATH), 'utf8');
  const delegateClassName = /@objc\((\w+)\)/.exec(delegateSource)?.[1];

  assert.partialDeepStrictEqual(infoPlist.UIApplicationSceneManifest, {
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
      UIWindowSceneSessionRoleExternalDisplayNonInteractive: [
        { UISceneDelegateClassName: delegateClassName },
      ],
    },
  });
}

function checkAppearance(infoPlist: InfoPlist): void {
  assert.partialDeepStrictEqual(infoPlist, {
    UIUserInterfaceStyle: 'Dark',
    RCTRootViewBackgroundColor: OPAQUE_BLACK_ARGB,
    UISupportedInterfaceOrientations: EXPECTED_ORIENTATIONS,
    'UISupportedInterfaceOrientations~ipad': EXPECTED_ORIENTATIONS,
  });
}

function checkPermissions(infoPlist: InfoPlist): void {
  const permissions = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
  assert.deepEqual(new Set(permissions), new Set(EXPECTED_PERMISSIONS));
  assert.equal(infoPlist.UIBackgroundModes, undefined);
}
