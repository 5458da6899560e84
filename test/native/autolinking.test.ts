import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(__dirname, '../../apps/mobile');

function listLinkedLocalModules(platform) {
  const localNames = readdirSync(path.join(MOBILE_DIRECTORY, 'modules'));
  const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(execFileSync('npx', command, { cwd: MOBILE_DIRECTORY }));
  return modules.map(({ packageName }) => packageName).filter((name) => localNames.includes(name));
}

test.each([
  ['apple', ['store-billing', 'watch-link']],
  ['android', ['background-sensors', 'store-billing', 'watch-link']],
])('links the local modules on %s', (platform, expectedNames) => {
  expect(listLinkedLocalModules(platform)).toEqual(expectedNames);
});
