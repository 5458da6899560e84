import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(__dirname, '../../apps/mobile');

function listLinkedLocalModules(platform) {
  const localNames = readdirSync(path.join(MOBILE_DIRECTORY, 'modules'));
  const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(execFileSync('npx', command, { cwd: MOBILE_DIRECTORY }));
  return modules.filter(({ packageName }) => localNames.includes(packageName));
}

test.each([
  ['apple', ['location-task-cleanup', 'store-billing', 'system-metrics', 'watch-link']],
  [
    'android',
    ['background-sensors', 'database-backup', 'store-billing', 'system-metrics', 'watch-link'],
  ],
])('links the local modules on %s', (platform, expectedNames) => {
  const linkedNames = listLinkedLocalModules(platform).map(({ packageName }) => packageName);

  expect(linkedNames).toEqual(expectedNames);
});

test("links the Android package that cancels the restart of a killed app's service", () => {
  const projects = listLinkedLocalModules('android').flatMap((module) => module.projects);

  expect(projects.flatMap(({ packages }) => packages)).toEqual([
    'app.luffline.backgroundsensors.BackgroundSensorsPackage',
  ]);
});

test.each([
  [
    'background-sensors',
    'react-native-background-actions/android/src/main/java/com/asterinet/react/bgactions/RNBackgroundActionsTask.java',
    'class RNBackgroundActionsTask extends HeadlessJsTaskService',
  ],
  ['location-task-cleanup', 'expo-task-manager/ios/TaskManagerModule.swift', '"mainApplication"'],
  [
    'database-backup',
    'expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt',
    'filesDir.canonicalPath + File.separator + "SQLite"',
  ],
])('%s relies on a value that %s still has', (_moduleName, libraryFile, expectedSource) => {
  const libraryPath = path.join(__dirname, '../../node_modules', libraryFile);

  expect(readFileSync(libraryPath, 'utf8')).toContain(expectedSource);
});
