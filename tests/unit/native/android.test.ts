import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';

import { COLORS } from '@/theme/colors';

import packageJson from '../../../package.json';
import { getProjectPath, readProjectFile } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const buildScript = readProjectFile('android/app/build.gradle');

function readAppManifest() {
  const manifestPath = getProjectPath(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

async function readApplicationAttributes() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest()).$;
}

async function readAppPermissions() {
  const { manifest } = await readAppManifest();
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

function listLibraryPermissions() {
  return Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(getProjectPath(manifestPath)))
    .flatMap(
      (manifestPath) => readProjectFile(manifestPath).match(/android\.permission\.\w+/g) ?? [],
    );
}

describe('permissions', () => {
  it('requests only the permissions that the app uses', async () => {
    const permissions = await readAppPermissions();

    expect(permissions.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name)).toEqual([
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.VIBRATE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it.each([...new Set(listLibraryPermissions())])(
    'requests or removes %s, which a library merges',
    async (name) => {
      expect(await readAppPermissions()).toContainEqual(expect.objectContaining({ name }));
    },
  );

  it.each([
    'SCHEDULE_EXACT_ALARM',
    'FOREGROUND_SERVICE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  ])("removes %s, which Notifee's core library merges", async (name) => {
    expect(await readAppPermissions()).toContainEqual({
      name: `android.permission.${name}`,
      isRemoved: true,
    });
  });

  it('does not require a camera', async () => {
    const { manifest } = await readAppManifest();

    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });
});

describe('privacy', () => {
  it('disables cloud backup', async () => {
    expect(await readApplicationAttributes()).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['root', 'file', 'database', 'sharedpref', 'external'])(
    'excludes the %s domain from cloud backup',
    (domain) => {
      const rules = readProjectFile(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

      const cloudRules = /<cloud-backup>.*<\/cloud-backup>/s.exec(rules)?.[0];
      expect(cloudRules).toContain(`<exclude domain="${domain}" path="." />`);
    },
  );

  it('takes usesCleartextTraffic from the placeholder that is false in release builds', async () => {
    expect(await readApplicationAttributes()).toMatchObject({
      'android:usesCleartextTraffic': '${usesCleartextTraffic}',
    });
    expect(buildScript).not.toContain('usesCleartextTraffic');
  });
});

describe('build', () => {
  it.each(['keystorePath', 'storePassword', 'keyAlias', 'keyPassword'])(
    'reads %s from the environment',
    (setting) => {
      expect(buildScript).toContain(`${setting} = System.getenv(`);
    },
  );

  it('assigns no signing configuration except release', () => {
    expect(buildScript.match(/signingConfig\b.*/g)).toEqual([
      'signingConfig = signingConfigs.findByName("release")',
    ]);
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${packageJson.version}"`);
  });

  it('embeds index.ts in release builds', () => {
    expect(buildScript).toContain('entryFile = file("../../index.ts")');
  });

  it('loads dev/device in debug builds', () => {
    const source = readProjectFile(`${MAIN_DIRECTORY}/java/app/lastleaf/MainApplication.kt`);

    expect(source).toContain('jsMainModulePath = "dev/device"');
  });

  it('packages assets/fonts as fonts/', () => {
    const assetsDirectory = /assets\.srcDir\("(.+)"\)/.exec(buildScript)?.[1];

    expect(getProjectPath(`android/app/${assetsDirectory}/fonts`)).toBe(
      getProjectPath('assets/fonts'),
    );
  });
});

it('resizes the window for the keyboard', async () => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readAppManifest());

  expect(activity.$['android:windowSoftInputMode']).toBe('adjustResize');
});

it.each([
  ['values', COLORS.light],
  ['values-night', COLORS.dark],
])('has the theme colors in %s', async (directory, { accent, background, surface }) => {
  const path = getProjectPath(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`);

  const resources = await AndroidConfig.Resources.readResourcesXMLAsync({ path });

  expect(AndroidConfig.Colors.getColorsAsObject(resources)).toEqual({
    accent,
    background,
    surface,
  });
});
