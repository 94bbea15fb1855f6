import { IOSConfig } from 'expo/config-plugins';
import sharp from 'sharp';

import { COLORS } from '@/theme/colors';

import packageJson from '../../../package.json';
import { getProjectPath, listFontFiles, readIosPlist, readProjectFile } from './projectFiles';

const ASSET_CATALOG = 'ios/Lastleaf/Images.xcassets';
const project = IOSConfig.XcodeUtils.getPbxproj(getProjectPath('.'));
const releasePlist = readIosPlist('Info.plist');
const privacyManifest = readIosPlist('PrivacyInfo.xcprivacy');

function getBuildSettings(buildConfiguration: string) {
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, { buildConfiguration })
    ?.buildSettings;
}

describe('Info.plist', () => {
  it('declares the camera as the only protected resource', () => {
    const usageKeys = Object.keys(releasePlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSCameraUsageDescription']);
  });

  it('has no App Transport Security exception', () => {
    expect(releasePlist).not.toHaveProperty('NSAppTransportSecurity');
  });

  it('differs from Info-Debug.plist only in local network access', () => {
    expect(readIosPlist('Info-Debug.plist')).toEqual({
      ...releasePlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: expect.any(String),
      RCTMetroPort: '$(RCT_METRO_PORT)',
    });
  });

  it('registers every font', () => {
    expect(releasePlist.UIAppFonts).toEqual(listFontFiles());
  });

  it("names Expo's scene delegate", () => {
    const { UISceneConfigurations } = releasePlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });
});

describe('Xcode project', () => {
  it.each([
    ['Debug', '"Lastleaf/Info-Debug.plist"'],
    ['Release', 'Lastleaf/Info.plist'],
  ])('builds %s with %s', (configuration, expectedPath) => {
    expect(getBuildSettings(configuration)?.INFOPLIST_FILE).toBe(expectedPath);
  });

  it.each(['Debug', 'Release'])('has the version of package.json in %s', (configuration) => {
    expect(getBuildSettings(configuration)?.MARKETING_VERSION).toBe(packageJson.version);
  });

  it.each([...listFontFiles(), 'licenses', 'PrivacyInfo.xcprivacy', 'BootSplash.storyboard'])(
    'copies %s into the app bundle',
    (fileName) => {
      const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);

      expect(files).toContainEqual(
        expect.objectContaining({ comment: `${fileName} in Resources` }),
      );
    },
  );

  it('loads dev/device only in debug builds', () => {
    const source = readProjectFile('ios/Lastleaf/AppDelegate.swift');

    expect(source).toMatch(/#if DEBUG\s+.*"dev\/device".*\s+#else\s+.*"jsbundle"/);
  });
});

describe('privacy manifest', () => {
  it('declares no tracking', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it('declares only account data as collected', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toMatchObject([
      { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeEmailAddress' },
      { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePurchaseHistory' },
      { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeUserID' },
    ]);
  });

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'gives a reason for the %s API',
    (category) => {
      expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
      });
    },
  );
});

describe('asset catalog', () => {
  it('has a 1024 px icon without an alpha channel', async () => {
    const iconPath = getProjectPath(`${ASSET_CATALOG}/AppIcon.appiconset/icon.png`);

    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it.each([
    ['AccentColor', 'accent'],
    ['Background', 'background'],
  ] as const)('matches %s to the theme token %s', (colorName, token) => {
    const colorSet = JSON.parse(
      readProjectFile(`${ASSET_CATALOG}/${colorName}.colorset/Contents.json`),
    );

    const hexColors = colorSet.colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase();
    });

    expect(hexColors).toEqual([COLORS.light[token], COLORS.dark[token]]);
  });
});
