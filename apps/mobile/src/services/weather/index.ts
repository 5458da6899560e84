import { createPresetWindStore, type PresetWindStore } from '@/store/presetWindStore';

import type { AccountServices } from '../account';
import type { ServiceContext } from '../context';
import { launchMarineFetcher, type MarineFetcher } from './marineFetcher';
import { launchWindFetcher, type WindFetcher } from './windFetcher';
import { createWindService, type WindService } from './windService';
import { createWindStorage } from './windStorage';

export interface WeatherServices {
  wind: WindService;
  windFetcher: WindFetcher;
  marineFetcher: MarineFetcher;
  /** For subscriptions. Read the preset wind with `wind.listRecords(null)`, which applies expiry. */
  presetWindStore: PresetWindStore;
  /** Moves the preset wind to a new session. Call it last in the transaction that inserts it. */
  adoptPresetWind(sessionId: string): void;
}

interface WeatherDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  account: Pick<AccountServices, 'api' | 'queue'>;
}

export async function launchWeatherServices(
  dependencies: WeatherDependencies,
): Promise<WeatherServices> {
  const { clock, ids } = dependencies.ports;
  const presetWindStore = await createPresetWindStore(dependencies.ports);
  const storage = createWindStorage(dependencies, presetWindStore);
  const windFetcher = launchWindFetcher(dependencies, storage);

  return {
    wind: createWindService(dependencies, storage),
    windFetcher,
    marineFetcher: launchMarineFetcher(dependencies),
    presetWindStore,

    adoptPresetWind(sessionId) {
      const records = storage
        .listRecords(null)
        .map((record) => ({ ...record, id: ids.createId(), t: clock.getTimeMs() }));
      storage.replaceRecords(sessionId, records);
      windFetcher.adoptPresetRequest(sessionId);
      storage.replaceRecords(null, []);
    },
  };
}
