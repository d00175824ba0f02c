import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

function introspectConfig(googleMapsApiKey) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', GOOGLE_MAPS_API_KEY: googleMapsApiKey },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return {
    config,
    manifest: android.manifest.manifest,
    gradleProperties: android.gradleProperties,
    infoPlist: ios.infoPlist,
  };
}

function getMetaDataValue(androidManifest, name) {
  const items = androidManifest.application[0]['meta-data'].map((item) => item.$);
  return items.find((item) => item['android:name'] === name)?.['android:value'];
}

function listUsageDescriptionKeys(dictionary) {
  return Object.keys(dictionary)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

const { config, manifest, gradleProperties, infoPlist } = introspectConfig('');

function getPluginOptions(name) {
  return config.plugins.find((plugin) => plugin[0] === name)[1];
}

describe('Android', () => {
  function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('declares only the permissions that features use', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('declares the app as a monitoring tool for employers', () => {
    expect(getMetaDataValue(manifest, 'isMonitoringTool')).toBe('enterprise_management');
  });

  it("points Gradle at notifee's Maven directory", () => {
    const property = gradleProperties.find(({ key }) => key === 'android.extraMavenRepos');
    const [{ url }] = JSON.parse(property.value);

    expect(existsSync(path.resolve(__dirname, 'android/app', url, 'app/notifee/core'))).toBe(true);
  });

  it('opens dinbahi:// links', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];

    expect(filters.flatMap((filter) => filter.data ?? [])).toContainEqual({
      $: { 'android:scheme': 'dinbahi' },
    });
  });

  it('tells the app when the build has no Maps key', () => {
    expect(config.extra.hasGoogleMapsKey).toBe(false);
  });

  it('enables the map when GOOGLE_MAPS_API_KEY is set', () => {
    const build = introspectConfig('maps-key');

    expect(getMetaDataValue(build.manifest, 'com.google.android.geo.API_KEY')).toBe('maps-key');
    expect(build.config.extra.hasGoogleMapsKey).toBe(true);
  });
});

describe('iOS', () => {
  // expo-dev-client adds this key and removes it from release builds.
  const { NSLocalNetworkUsageDescription, ...releaseInfoPlist } = infoPlist;

  it.each([
    ['Info.plist', releaseInfoPlist],
    ['the English strings', config.locales.en.ios],
    ['the Hindi strings', config.locales.hi.ios],
  ])(
    'describes only the permissions that features use or libraries link in %s',
    (_name, dictionary) => {
      expect(listUsageDescriptionKeys(dictionary)).toEqual([
        'NSCameraUsageDescription',
        'NSLocationAlwaysAndWhenInUseUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSMotionUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    },
  );

  it("keeps the app's permission texts in place of the plugins' defaults", () => {
    expect(infoPlist).toMatchObject(config.locales.en.ios);
  });

  it('has no English in the Hindi strings', () => {
    expect(Object.values(config.locales.hi.ios).join()).not.toMatch(/[a-z]/i);
  });

  it('enables only the background modes that the store declaration lists', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'location', 'processing']);
  });

  it('opens dinbahi:// links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('dinbahi');
  });
});

it('has one identifier in both stores', () => {
  expect([config.android.package, config.ios.bundleIdentifier]).toEqual([
    'app.dinbahi.mobile',
    'app.dinbahi.mobile',
  ]);
});

it.each([
  ['app icon', config.icon, 'icon.png'],
  ['adaptive icon', config.android.adaptiveIcon.foregroundImage, 'adaptive-icon.png'],
  ['splash image', getPluginOptions('expo-splash-screen').image, 'logo.png'],
  ['favicon', config.web.favicon, 'favicon.png'],
  [
    'notification icon',
    getPluginOptions('./plugins/withNotificationIcon').icon,
    'notification-icon.png',
  ],
  [
    'tracking notification icon',
    getPluginOptions('expo-location').androidForegroundServiceIcon,
    'notification-icon.png',
  ],
])('has its own %s', (_name, assetPath, expectedFileName) => {
  expect(assetPath).toBe(`./assets/${expectedFileName}`);
  expect(existsSync(path.join(__dirname, assetPath))).toBe(true);
});
