import type { ServiceContext } from '../context';

export type WeatherServices = object;

export async function launchWeatherServices(
  dependencies: ServiceContext & { account: unknown },
): Promise<WeatherServices> {
  return { dependencies };
}
