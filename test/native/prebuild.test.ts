import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import { XML } from 'expo/config-plugins';
import plist from 'plist';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const EXCLUDED_PATH = /\/(node_modules|\.build|\.expo|\.env|mobile\/ios|mobile\/android)$/;
const temporaryDirectories = [];

/** Runs `expo prebuild` in a temporary copy of apps/, and returns the copy of apps/mobile. */
function runPrebuild(environment) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'luffline-prebuild-'));
  temporaryDirectories.push(rootDirectory);
  fs.cpSync(path.join(REPOSITORY_DIRECTORY, 'apps'), path.join(rootDirectory, 'apps'), {
    recursive: true,
    filter: (source) => !EXCLUDED_PATH.test(source),
  });
  for (const directory of ['node_modules', 'apps/mobile/node_modules']) {
    fs.symlinkSync(path.join(REPOSITORY_DIRECTORY, directory), path.join(rootDirectory, directory));
  }

  const projectDirectory = path.join(rootDirectory, 'apps/mobile');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
  });
  return projectDirectory;
}

function readXcodeTargets(projectDirectory) {
  const projectFile = path.join(projectDirectory, 'ios/Luffline.xcodeproj/project.pbxproj');
  return XcodeProject.open(projectFile).rootObject.props.targets;
}

function readTextFile(...segments) {
  return fs.readFileSync(path.join(...segments), 'utf8');
}

function readPhonePlist(projectDirectory) {
  return plist.parse(readTextFile(projectDirectory, 'ios/Luffline/Info.plist'));
}

function createFirebaseDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'luffline-firebase-'));
  temporaryDirectories.push(directory);
  fs.writeFileSync(path.join(directory, 'google-services.json'), '{}');
  fs.writeFileSync(path.join(directory, 'GoogleService-Info.plist'), plist.build({}));
  return directory;
}

afterAll(() => {
  temporaryDirectories.forEach((directory) => fs.rmSync(directory, { recursive: true }));
});

describe('with the watch apps', () => {
  let projectDirectory;
  let phoneTarget;
  let watchTarget;

  function readWatchPlist(buildSetting) {
    const relativePath = watchTarget.getDefaultBuildSetting(buildSetting);
    return plist.parse(readTextFile(projectDirectory, 'ios', relativePath));
  }

  beforeAll(() => {
    projectDirectory = runPrebuild({
      PHONE_APP_ONLY: '',
      BUILD_NUMBER: '42',
      ANDROID_KEYSTORE_PASSWORD: 'keystore-secret',
    });
    [phoneTarget, watchTarget] = readXcodeTargets(projectDirectory);
  });

  test('generates a watchOS target that is a companion of the phone app', () => {
    expect(watchTarget.getDefaultConfiguration().props.buildSettings).toMatchObject({
      SDKROOT: 'watchos',
      PRODUCT_BUNDLE_IDENTIFIER: 'com.luffline.app.watchkitapp',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'com.luffline.app',
    });
  });

  test('embeds the watchOS app in the phone app', () => {
    const embedPhase = phoneTarget.props.buildPhases.find(
      (phase) => phase.props.name === 'Embed Watch Content',
    );

    expect(embedPhase.props.files[0].props.fileRef.props.path).toBe('LufflineWatch.app');
  });

  test('declares the background modes that wrist-down haptics need', () => {
    expect(readWatchPlist('INFOPLIST_FILE')).toMatchObject({
      UIBackgroundModes: ['audio'],
      WKBackgroundModes: ['workout-processing'],
    });
  });

  test('gives the watchOS target the HealthKit entitlement', () => {
    expect(readWatchPlist('CODE_SIGN_ENTITLEMENTS')).toEqual({
      'com.apple.developer.healthkit': true,
    });
  });

  test('discloses that a session is saved as a workout', () => {
    expect(readWatchPlist('INFOPLIST_FILE').NSHealthUpdateUsageDescription).toContain(
      'saves each sail as a workout',
    );
  });

  test('gives the iPhone and watchOS apps the build number', () => {
    expect(readPhonePlist(projectDirectory).CFBundleVersion).toBe('42');
    expect(String(watchTarget.getDefaultBuildSetting('CURRENT_PROJECT_VERSION'))).toBe('42');
  });

  test("declares one scene, with Expo's delegate", () => {
    expect(readPhonePlist(projectDirectory).UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
  });

  test('leaves the start of React Native to the scene delegate', () => {
    const appDelegate = readTextFile(projectDirectory, 'ios/Luffline/AppDelegate.swift');

    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('declares the reason for reading the free disk space', () => {
    const manifest = plist.parse(
      readTextFile(projectDirectory, 'ios/Luffline/PrivacyInfo.xcprivacy'),
    );

    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    });
  });

  test.each([
    [
      'discards a repeated intent before Expo reads it',
      /LAUNCHED_FROM_HISTORY.*savedInstanceState != null\) setIntent.*super\.onCreate/s,
    ],
    ['stores a new intent', /fun onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)/],
  ])('the Android activity %s', (_description, expectedSource) => {
    const activityPath = 'android/app/src/main/java/com/luffline/app/MainActivity.kt';

    expect(readTextFile(projectDirectory, activityPath)).toMatch(expectedSource);
  });

  test('gives the Android app the build number', () => {
    expect(readTextFile(projectDirectory, 'android/app/build.gradle')).toMatch(/versionCode 42$/m);
  });

  test('assigns the upload key to Android releases last', () => {
    const script = readTextFile(projectDirectory, 'android/app/build.gradle');

    expect(script.match(/^.*\bsigningConfig\b.*$/gm).at(-1)).toBe(
      "android.buildTypes.release.signingConfig = android.signingConfigs.findByName('upload')",
    );
  });

  test('leaves the keystore password in the environment', () => {
    const script = readTextFile(projectDirectory, 'android/app/build.gradle');

    expect(script).toContain("System.getenv('ANDROID_KEYSTORE_PASSWORD')");
    expect(script).not.toContain('keystore-secret');
  });

  test.each([
    'signingConfig = phone.buildTypes.release.signingConfig',
    'versionCode phone.defaultConfig.versionCode + versionCodeOffset',
  ])('the Wear OS module has %s', (expectedLine) => {
    expect(readTextFile(projectDirectory, '../wearos/build.gradle')).toContain(expectedLine);
  });

  describe('Android backup', () => {
    const MODULE_SOURCES = 'modules/database-backup/android/src/main';
    let attributes;

    function readXmlFile(relativePath) {
      return XML.parseXMLAsync(readTextFile(projectDirectory, relativePath));
    }

    beforeAll(async () => {
      const { manifest } = await readXmlFile('android/app/src/main/AndroidManifest.xml');
      attributes = manifest.application[0].$;
    });

    test('is enabled for whole files', () => {
      expect(attributes).toMatchObject({
        'android:allowBackup': 'true',
        'android:fullBackupOnly': 'true',
      });
    });

    test('names an agent that exists', () => {
      const classPath = attributes['android:backupAgent'].replaceAll('.', '/');

      expect(readTextFile(projectDirectory, MODULE_SOURCES, `java/${classPath}.kt`)).toContain(
        'class DatabaseBackupAgent',
      );
    });

    test.each([
      ['up to Android 11', 'fullBackupContent', (xml) => xml['full-backup-content']],
      [
        'to the cloud',
        'dataExtractionRules',
        (xml) => xml['data-extraction-rules']['cloud-backup'][0],
      ],
      [
        'to a new phone',
        'dataExtractionRules',
        (xml) => xml['data-extraction-rules']['device-transfer'][0],
      ],
    ])('%s includes only the sessions and the settings', async (_, attribute, selectRules) => {
      const resourcePath = attributes[`android:${attribute}`].replace('@', '');

      expect(selectRules(await readXmlFile(`${MODULE_SOURCES}/res/${resourcePath}.xml`))).toEqual({
        include: [
          { $: { domain: 'file', path: 'SQLite.zip' } },
          { $: { domain: 'database', path: '.' } },
        ],
      });
    });
  });

  test('includes the Wear OS app as a Gradle module', () => {
    const settings = readTextFile(projectDirectory, 'android/settings.gradle');
    const [, modulePath] = settings.match(/include ':wear'\n.*new File\(rootDir, '(.+)'\)/);

    expect(
      readTextFile(projectDirectory, 'android', modulePath, 'src/main/AndroidManifest.xml'),
    ).toContain('android.hardware.type.watch');
  });
});

describe('with PHONE_APP_ONLY=1, a Maps key and Firebase files', () => {
  let projectDirectory;

  beforeAll(() => {
    projectDirectory = runPrebuild({
      PHONE_APP_ONLY: '1',
      EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: 'ios-key',
      FIREBASE_FILES_DIRECTORY: createFirebaseDirectory(),
    });
  });

  test('generates only the phone target', () => {
    expect(readXcodeTargets(projectDirectory).map(({ props }) => props.name)).toEqual(['Luffline']);
  });

  // Their plugins find the insertion point in code that the scene lifecycle rewrites.
  test.each(['FirebaseApp.configure()', 'GMSServices.provideAPIKey("ios-key")'])(
    'an app delegate with the scene lifecycle calls %s',
    (expectedCall) => {
      const appDelegate = readTextFile(projectDirectory, 'ios/Luffline/AppDelegate.swift');

      expect(appDelegate).not.toContain('startReactNative');
      expect(appDelegate).toContain(expectedCall);
    },
  );

  test('includes no Wear OS module', () => {
    expect(readTextFile(projectDirectory, 'android/settings.gradle')).not.toContain(':wear');
  });
});
