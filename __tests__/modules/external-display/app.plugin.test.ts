import type { ExportedConfig, ExportedConfigWithProps, InfoPlist } from 'expo/config-plugins';

import withExternalDisplayScene from '@modules/external-display/app.plugin';

function buildTemplatePlist() {
  return {
    UIApplicationSceneManifest: {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'App.SceneDelegate' }],
      },
    },
  };
}

async function applyPlugin(infoPlist: InfoPlist) {
  const config: ExportedConfig = withExternalDisplayScene({ name: 'App', slug: 'app' });
  const modInput = { ...config, modResults: infoPlist, modRequest: {} };
  const modOutput = await config.mods?.ios?.infoPlist?.(
    modInput as ExportedConfigWithProps<InfoPlist>,
  );
  return modOutput?.modResults ?? {};
}

test('adds the external display scene', async () => {
  const infoPlist = await applyPlugin(buildTemplatePlist());

  expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
    UISceneConfigurations: {
      UIWindowSceneSessionRoleExternalDisplayNonInteractive: [
        { UISceneDelegateClassName: 'SafelightExternalDisplaySceneDelegate' },
      ],
    },
  });
});

test('keeps the existing scene manifest entries', async () => {
  expect(await applyPlugin(buildTemplatePlist())).toMatchObject(buildTemplatePlist());
});

test('is idempotent', async () => {
  const expectedPlist = await applyPlugin(buildTemplatePlist());

  const infoPlist = await applyPlugin(await applyPlugin(buildTemplatePlist()));

  expect(infoPlist).toEqual(expectedPlist);
});

test('rejects an Info.plist without an application scene', async () => {
  await expect(applyPlugin({})).rejects.toThrow('must declare UIWindowSceneSessionRoleApplication');
});
