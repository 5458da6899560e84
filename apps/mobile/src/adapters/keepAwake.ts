import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { CrashReporter } from '@/ports/crashReporter';
import type { KeepAwakePort } from '@/ports/keepAwake';

export function createKeepAwakeAdapter(crashReporter: CrashReporter): KeepAwakePort {
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'setKeepAwake');
  return {
    acquireLock(tag) {
      activateKeepAwakeAsync(tag).catch(reportError);
      return () => void deactivateKeepAwake(tag).catch(reportError);
    },
  };
}
