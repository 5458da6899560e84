import type { ServiceContext } from '../context';

export type RecordingServices = object;

export async function launchRecordingServices(
  dependencies: ServiceContext & { account: unknown; boats: unknown; weather: unknown },
): Promise<RecordingServices> {
  return { dependencies };
}
