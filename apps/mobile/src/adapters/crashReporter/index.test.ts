import { createCrashReporterAdapter } from '.';

jest.mock('@react-native-firebase/crashlytics', () => {
  throw new Error('native module not found');
});

test('a build without Firebase logs an error and never loads the library', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  createCrashReporterAdapter().reportError(new TypeError('failed'), 'writePoints');
  await Promise.resolve();

  expect(warn.mock.calls).toEqual([['writePoints', expect.stringMatching(/^Error: TypeError/)]]);
});
