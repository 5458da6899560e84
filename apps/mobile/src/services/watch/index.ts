import type { ServiceContext } from '../context';

export type WatchServices = object;

export async function launchWatchServices(
  dependencies: ServiceContext & { boats: unknown; recording: unknown; start: unknown },
): Promise<WatchServices> {
  return { dependencies };
}
