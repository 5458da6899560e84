import { listCues, type Cue } from '@luffline/core';

import type { SoundName } from '@/ports/audio';
import type { SoundSwitches } from '@/store/timerStores';

/** Each loaded sound holds a native player, and a phone has a limited number of audio tracks. */
const PRELOADED_CUE_COUNT = 3;

const HORN_SOUNDS: Record<Cue['kind'], SoundName[]> = {
  signal: ['horn-long'],
  interval: ['horn-short'],
  count: [],
};

function getVoiceSound({ kind, remainingS }: Cue): SoundName {
  if (kind !== 'signal') return `seconds-${remainingS}`;
  return remainingS === 0 ? 'go' : `minutes-${remainingS / 60}`;
}

/** The horn marks the instant. The voice follows it, because the horn would mask it. */
export function listCueSounds(cue: Cue, { voice, horn }: SoundSwitches): SoundName[] {
  return [...(horn ? HORN_SOUNDS[cue.kind] : []), ...(voice ? [getVoiceSound(cue)] : [])];
}

/** Returns both horns, and the voices of the next cues from the displayed second `remainingS`. */
export function listUpcomingSounds(marksMin: number[], remainingS: number): SoundName[] {
  const upcomingCues = listCues(marksMin).filter((cue) => cue.remainingS <= remainingS);
  const voiceSounds = upcomingCues.slice(0, PRELOADED_CUE_COUNT).map(getVoiceSound);
  return ['horn-long', 'horn-short', ...voiceSounds];
}
