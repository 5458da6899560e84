import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';

import type { CrashReporter } from '@/ports/crashReporter';

import { redactError } from './redactError';

function logError(error: unknown, operation: string): void {
  console.warn(operation, redactError(error).stack);
}

async function loadErrorHandler(): Promise<CrashReporter['reportError']> {
  if (Constants.expoConfig?.extra?.hasFirebase !== true) return logError;
  try {
    // A build without Firebase files omits the native module, and importing the library then throws.
    const { launchCrashlytics } = await import('./crashlytics');
    return launchCrashlytics();
  } catch (error) {
    logError(error, 'launchCrashlytics');
    return logError;
  }
}

/** Reports to Crashlytics, or to the device log in a build without Firebase files. */
export function createCrashReporterAdapter(): CrashReporter {
  const errorHandler = loadErrorHandler();
  return {
    reportError: (error, operation) =>
      void errorHandler.then((handleError) => handleError(error, operation)),
    describeDevice: () =>
      `Luffline ${Constants.expoConfig?.version} · ${modelName} · ${osName} ${osVersion}`,
  };
}
