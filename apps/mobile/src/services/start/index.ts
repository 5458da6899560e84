import type { ServiceContext } from '../context';

export type StartServices = object;

export async function launchStartServices(
  dependencies: ServiceContext & { account: unknown; recording: unknown; weather: unknown },
): Promise<StartServices> {
  return { dependencies };
}
