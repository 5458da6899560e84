import { createMarkStore } from '@/store/pingStores';
import type { TacticsStore } from '@/store/tacticsStore';

import type { ServiceContext } from '../context';
import type { RecordingServices } from '../recording';
import { createMarkService, type MarkService } from './markService';
import { launchTacticsPublisher } from './tacticsPublisher';

export interface TacticsServices {
  store: TacticsStore;
  marks: MarkService;
}

export async function launchTacticsServices(
  context: ServiceContext & { recording: RecordingServices },
): Promise<TacticsServices> {
  const { liveStore, recorder } = context.recording;
  const markStore = await createMarkStore(context.ports);
  return {
    store: launchTacticsPublisher(context.ports.clock, liveStore, markStore),
    marks: createMarkService({ ...context, liveStore, markStore, recorderStore: recorder.store }),
  };
}
