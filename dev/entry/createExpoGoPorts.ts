import { createHapticsAdapter } from '@/adapters/haptics';
import { createKeepAwakeAdapter } from '@/adapters/keepAwake';
import { PagerAdapter } from '@/adapters/pager';
import { createTokenStorageAdapter } from '@/adapters/storage';
import type { Ports } from '@/ports';
import type { CrashReporter } from '@/ports/crashReporter';

/** The real adapters whose native code is in Expo Go, and that the dev panel does not simulate. */
export function createExpoGoPorts(crashReporter: CrashReporter): Partial<Ports> {
  return {
    haptics: createHapticsAdapter(crashReporter),
    keepAwake: createKeepAwakeAdapter(crashReporter),
    PagerView: PagerAdapter,
    tokenStorage: createTokenStorageAdapter(),
  };
}
