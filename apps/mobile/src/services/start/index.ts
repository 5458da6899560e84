import {
  createCountdownStore,
  createTimerPreferenceStore,
  type TimerPreferenceStore,
} from '@/store/timerStores';
import { createLinePingStore } from '@/store/pingStores';

import type { AccountServices } from '../account';
import type { ServiceContext } from '../context';
import type { RecordingServices } from '../recording';
import { launchApproachPublisher, type ApproachStore } from './approachPublisher';
import { createLineService, type LineService } from './lineService';
import { createPeriodCorrectionService, type PeriodCorrectionService } from './periodCorrections';
import { createRaceCorrectionService, type RaceCorrectionService } from './raceCorrections';
import { createRaceService, type RaceService } from './raceService';
import { launchSequenceService, type SequenceService } from './sequenceService';
import { launchTimer, type Timer } from './timer';

export interface StartServices {
  timer: Timer;
  sequences: SequenceService;
  line: LineService;
  approachStore: ApproachStore;
  races: Pick<RaceService, 'findLiveRace'> & RaceCorrectionService;
  periods: PeriodCorrectionService;
  preferenceStore: TimerPreferenceStore;
}

/** Resumes the countdown and the pings that the previous process left. */
export async function launchStartServices(
  context: ServiceContext & { account: AccountServices; recording: RecordingServices },
): Promise<StartServices> {
  const { ports, recording } = context;
  const [preferenceStore, countdownStore, linePingStore] = await Promise.all([
    createTimerPreferenceStore(ports),
    createCountdownStore(ports),
    createLinePingStore(ports),
  ]);
  const dependencies = { ...context, recorderStore: recording.recorder.store };

  const sequences = launchSequenceService({ ...context, preferenceStore });
  const line = createLineService({
    ...dependencies,
    linePingStore,
    liveStore: recording.liveStore,
  });
  const liveRaces = createRaceService({ ...dependencies, findLine: line.findLine });
  const timer = launchTimer({ ...context, countdownStore, sequences, races: liveRaces });

  // The end of a session ends its race. A countdown to the next one continues.
  recording.recorder.store.subscribe(({ status }) => {
    const { remainingS } = timer.store.getState();
    if (status === 'idle' && remainingS !== null && remainingS < 0) timer.stopTimer();
  });

  return {
    timer,
    sequences,
    line,
    approachStore: launchApproachPublisher(line, recording.liveStore, timer.store),
    races: { findLiveRace: liveRaces.findLiveRace, ...createRaceCorrectionService(context) },
    periods: createPeriodCorrectionService(context),
    preferenceStore,
  };
}
