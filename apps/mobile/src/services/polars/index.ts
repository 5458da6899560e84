import type { ServiceContext } from '../context';

export type PolarServices = object;

export async function launchPolarServices(
  dependencies: ServiceContext & { sessions: unknown },
): Promise<PolarServices> {
  return { dependencies };
}
