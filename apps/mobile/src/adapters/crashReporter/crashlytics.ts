import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import {
  enable as enablePolyfillTracker,
  type TrackerOptions,
} from 'promise/setimmediate/rejection-tracking';

import type { CrashReporter } from '@/ports/crashReporter';

import { redactError } from './redactError';

declare const HermesInternal: { enablePromiseRejectionTracker(options: TrackerOptions): void };

/** Starts Crashlytics, and redacts each error on every JavaScript path that leads to it. */
export function launchCrashlytics(): CrashReporter['reportError'] {
  // The first call installs the library's global error handler and its rejection tracker.
  const crashlytics = getCrashlytics();

  function reportError(error: unknown, operation: string): void {
    recordError(crashlytics, redactError(error), operation);
  }

  const libraryHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => libraryHandler(redactError(error), isFatal));

  const trackerOptions: TrackerOptions = {
    allRejections: true,
    onUnhandled: (_rejectionId, error) => reportError(error, 'unhandledRejection'),
  };
  // The library tracks only the Promise polyfill, and the app's own promises are Hermes's.
  enablePolyfillTracker(trackerOptions);
  HermesInternal.enablePromiseRejectionTracker(trackerOptions);

  return reportError;
}
