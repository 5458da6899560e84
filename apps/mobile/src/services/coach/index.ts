import type { ServiceContext } from '../context';

export type CoachServices = object;

export async function launchCoachServices(
  dependencies: ServiceContext & { account: unknown; sessions: unknown },
): Promise<CoachServices> {
  return { dependencies };
}
