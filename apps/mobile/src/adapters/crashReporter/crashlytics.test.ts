import { inspect } from 'node:util';

import { CodedError } from '@luffline/core';
import { recordError } from '@react-native-firebase/crashlytics';
import { enable as enablePolyfillTracker } from 'promise/setimmediate/rejection-tracking';

import { launchCrashlytics } from './crashlytics';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('promise/setimmediate/rejection-tracking', () => ({ enable: jest.fn() }));

const PAYLOAD = 'Kestrel';

/** Returns a function for each path to Crashlytics, and the errors that reach it. */
function launchWithPaths() {
  const sentErrors = [];
  let globalHandler = (error) => sentErrors.push(error);
  const enableHermesTracker = jest.fn();
  jest.mocked(recordError).mockImplementation((_crashlytics, error) => sentErrors.push(error));
  Object.assign(globalThis, {
    HermesInternal: { enablePromiseRejectionTracker: enableHermesTracker },
    ErrorUtils: {
      getGlobalHandler: () => globalHandler,
      setGlobalHandler: (handler) => (globalHandler = handler),
    },
  });

  const reportError = launchCrashlytics();
  const paths = {
    reported: (error) => reportError(error, 'writePoints'),
    uncaught: (error) => globalHandler(error, true),
    hermesRejection: (error) => enableHermesTracker.mock.lastCall[0].onUnhandled(1, error),
    polyfillRejection: (error) => enablePolyfillTracker.mock.lastCall[0].onUnhandled(1, error),
  };
  return { paths, sentErrors };
}

describe.each(['reported', 'uncaught', 'hermesRejection', 'polyfillRejection'])('%s', (path) => {
  test.each([
    ['SQL parameters', new Error(`Failed query: insert into sessions\nparams: ${PAYLOAD},50.6`)],
    ['a message line that resembles a frame', new Error(`bad name\n    at ${PAYLOAD} 11:00:05`)],
    ['a cause', new Error('failed', { cause: new Error(PAYLOAD) })],
    ['parameters', new CodedError('live.errors.noBoat', 'failed', { name: PAYLOAD })],
    ['a thrown string', PAYLOAD],
    ['a thrown object', { name: PAYLOAD }],
  ])('sends no payload from %s', (_name, error) => {
    const { paths, sentErrors } = launchWithPaths();

    paths[path](error);

    expect(sentErrors).toHaveLength(1);
    expect(inspect(sentErrors, { showHidden: true, depth: null })).not.toContain(PAYLOAD);
  });
});

test('keeps the name, the code and the stack frames', () => {
  const { paths, sentErrors } = launchWithPaths();
  const frames = '\n    at run (address at main.jsbundle:1:4821)\n    at forEach (native)';
  const stack = `TypeError: ${PAYLOAD}${frames}`;

  paths.reported(Object.assign(new TypeError(PAYLOAD), { code: 'ERR_SQLITE', stack }));

  expect(sentErrors[0].stack).toBe(`Error: TypeError ERR_SQLITE${frames}`);
});
