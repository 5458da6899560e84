import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(__dirname, '../../apps/mobile');
const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
};

/** Runs the config plugins and autolinking as a build with these settings and files would. */
function generateProject(settings = {}, firebaseFiles = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'luffline-config-'));
  const env = {
    ...process.env,
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    FIREBASE_FILES_DIRECTORY: directory,
    PHONE_APP_ONLY: '1',
    ...settings,
  };
  const runCommand = (...command: string[]) =>
    JSON.parse(
      execFileSync('npx', [...command, '--json'], { cwd: MOBILE_DIRECTORY, env, stdio: 'pipe' }),
    );

  try {
    for (const [name, text] of Object.entries(firebaseFiles)) {
      writeFileSync(path.join(directory, name), text);
    }
    const config = runCommand('expo', 'config', '--type', 'introspect');
    const linking = runCommand('expo-modules-autolinking', 'react-native-config', '-p', 'ios');
    const { android, ios } = config._internal.modResults;
    const { manifest } = android.manifest;
    return {
      ...ios,
      manifest,
      extra: config.extra,
      linkedPackages: Object.keys(linking.dependencies),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function listPermissions({ manifest }, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

/** Returns the attributes of each `<data>` in the main activity's filters for `action`. */
function listIntentData({ manifest }, action) {
  return manifest.application[0].activity[0]['intent-filter']
    .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data.map(({ $ }) => $));
}

function listFirebasePackages({ linkedPackages }) {
  return linkedPackages.filter((name) => name.includes('firebase')).sort();
}

describe('without any setting', () => {
  let project;
  beforeAll(() => {
    project = generateProject();
  });

  test('AndroidManifest requests exactly the needed permissions', () => {
    expect(listPermissions(project, { isRemoved: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('AndroidManifest removes the unused permissions of libraries', () => {
    expect(listPermissions(project, { isRemoved: true })).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('AndroidManifest declares one foreground service, of type location', () => {
    expect(project.manifest.application[0].service.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'location',
      },
    ]);
  });

  test('Info.plist has exactly the location and audio background modes', () => {
    expect(project.infoPlist.UIBackgroundModes).toEqual(['location', 'audio']);
  });

  test('Info.plist has purpose strings for exactly the protected APIs that the app links', () => {
    const entries = Object.entries(project.infoPlist).filter(([key]) =>
      /UsageDescription/.test(key),
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringContaining('instruments'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('screen locked'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('track and speed'),
      NSMotionUsageDescription: expect.stringContaining('heel'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('never reads your photos'),
    });
  });

  test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])(
    'AndroidManifest accepts %s of a track',
    (action) => {
      expect(listIntentData(project, action)).toEqual(
        expect.arrayContaining([
          { 'android:mimeType': 'application/gpx+xml' },
          { 'android:mimeType': 'application/octet-stream' },
        ]),
      );
    },
  );

  test('AndroidManifest opens only deep links and content URLs', () => {
    const schemes = listIntentData(project, 'VIEW').flatMap((data) => data['android:scheme'] ?? []);

    expect(schemes).toEqual(['luffline', 'content']);
  });

  test.each(['gpx', 'fit', 'tcx', 'kml', 'kmz', 'vkx', 'nmea', 'luffline'])(
    'Info.plist opens .%s files',
    (extension) => {
      const { infoPlist } = project;
      const { UTTypeIdentifier } = [
        ...infoPlist.UTImportedTypeDeclarations,
        ...infoPlist.UTExportedTypeDeclarations,
      ].find((type) =>
        type.UTTypeTagSpecification['public.filename-extension'].includes(extension),
      );

      expect(infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toContain(
        UTTypeIdentifier,
      );
    },
  );

  test('Info.plist requests a copy of an opened file', () => {
    expect(project.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('the iOS app has no entitlement', () => {
    expect(project.entitlements).toEqual({});
  });

  test('the router has no sitemap', () => {
    expect(project.extra.router.sitemap).toBe(false);
  });

  test('Firebase is off and unlinked', () => {
    expect(project.extra.hasFirebase).toBe(false);
    expect(listFirebasePackages(project)).toEqual([]);
  });
});

describe('with Maps keys and Firebase files', () => {
  let project;
  beforeAll(() => {
    const settings = {
      EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: 'ios-key',
    };
    project = generateProject(settings, FIREBASE_FILES);
  });

  test('each platform has its Maps key', () => {
    expect(project.infoPlist.GMSApiKey).toBe('ios-key');
    expect(project.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  test('Firebase is on and linked', () => {
    expect(project.extra.hasFirebase).toBe(true);
    expect(listFirebasePackages(project)).toEqual([
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ]);
  });

  test('iOS frameworks are static', () => {
    expect(project.podfileProperties['ios.useFrameworks']).toBe('static');
  });
});

test('rejects a BUILD_NUMBER that is not an integer', () => {
  expect(() => generateProject({ BUILD_NUMBER: '1.2' })).toThrow('BUILD_NUMBER must be an integer');
});
