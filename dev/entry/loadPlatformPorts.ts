import { Platform } from 'react-native';

import type { Ports } from '@/ports';
import type { CrashReporter } from '@/ports/crashReporter';

import { ScrollPager } from '../standIns/ScrollPager';

/** Returns the ports that replace their stand-ins where the dev entry is running. */
export async function loadPlatformPorts(crashReporter: CrashReporter): Promise<Partial<Ports>> {
  if (Platform.OS === 'web') return { PagerView: ScrollPager };
  const { createExpoGoPorts } = await import('./createExpoGoPorts');
  return createExpoGoPorts(crashReporter);
}
