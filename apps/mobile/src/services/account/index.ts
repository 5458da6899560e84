import type { ServiceContext } from '../context';

export type AccountServices = object;

export async function launchAccountServices(
  dependencies: ServiceContext,
): Promise<AccountServices> {
  return { dependencies };
}
