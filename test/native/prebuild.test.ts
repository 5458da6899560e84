import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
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

afterAll(() => {
  temporaryDirectories.forEach((directory) => fs.rmSync(directory, { recursive: true }));
});

describe('by default', () => {
  let projectDirectory;
  let phoneTarget;
  let watchTarget;

  function readWatchPlist(buildSetting) {
    const relativePath = watchTarget.getDefaultBuildSetting(buildSetting);
    return plist.parse(readTextFile(projectDirectory, 'ios', relativePath));
  }

  beforeAll(() => {
    projectDirectory = runPrebuild({ PHONE_APP_ONLY: '' });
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

  test('includes the Wear OS app as a Gradle module', () => {
    const settings = readTextFile(projectDirectory, 'android/settings.gradle');
    const [, modulePath] = settings.match(/include ':wear'\n.*new File\(rootDir, '(.+)'\)/);

    expect(
      readTextFile(projectDirectory, 'android', modulePath, 'src/main/AndroidManifest.xml'),
    ).toContain('android.hardware.type.watch');
  });
});

describe('with PHONE_APP_ONLY=1', () => {
  let projectDirectory;

  beforeAll(() => {
    projectDirectory = runPrebuild({ PHONE_APP_ONLY: '1' });
  });

  test('generates only the phone target', () => {
    expect(readXcodeTargets(projectDirectory).map(({ props }) => props.name)).toEqual(['Luffline']);
  });

  test('includes no Wear OS module', () => {
    expect(readTextFile(projectDirectory, 'android/settings.gradle')).not.toContain(':wear');
  });
});
