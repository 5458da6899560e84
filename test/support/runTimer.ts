import type { TestPhone } from './launchTestPhone';

export const FINAL_MINUTE_CUES_S = [60, 50, 40, 30, 20, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0];
export const THREE_MINUTE_CUES_S = [180, 120, ...FINAL_MINUTE_CUES_S];

/** Starts 3-2-1-0 and waits for its background execution. */
export async function startTimer({ services }: TestPhone) {
  const { sequences, timer } = services.start;
  sequences.selectSequence('3-2-1-0');
  timer.startTimer();
  await services.recording.sensors.ensureRunning();
  return timer;
}

export function getRemainingS({ services }: TestPhone) {
  return services.start.timer.store.getState().remainingS;
}

export function listPlayedSounds({ standIns }: TestPhone) {
  return standIns.audio.playbacks.map(({ soundNames }) => soundNames.join(' '));
}

/** Returns how long before the current gun time each cue played. */
export function listCueTimesS({ services, standIns }: TestPhone) {
  const gunT = services.start.timer.store.getState().gunT as number;
  return standIns.audio.playbacks.map(({ t }) => (gunT - t) / 1000);
}
