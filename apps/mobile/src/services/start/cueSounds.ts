import { listCues, type Cue } from '@luffline/core';

import type { SoundName } from '@/ports/audio';
import type { SoundSwitches } from '@/store/timerPreferenceStore';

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

/** Returns every sound that a start on `marksMin` can play, including those of a ping. */
export function listStartSounds(marksMin: number[]): SoundName[] {
  const cueSounds = listCues(marksMin).flatMap((cue) =>
    listCueSounds(cue, { voice: true, horn: true }),
  );
  return [...new Set(cueSounds), 'ping-accepted', 'ping-refused'];
}
