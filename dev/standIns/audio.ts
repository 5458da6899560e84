import type { AudioPort, SoundName } from '@/ports/audio';
import type { Clock } from '@/ports/clock';

interface Playback {
  t: number;
  soundNames: SoundName[];
  /** Whether every sound was preloaded when the playback was requested. */
  wasPreloaded: boolean;
}

export interface FakeAudio extends AudioPort {
  playbacks: Playback[];
}

export function createFakeAudio({ clock }: { clock: Clock }): FakeAudio {
  const playbacks: Playback[] = [];
  let preloadedSoundNames: SoundName[] = [];
  return {
    playbacks,
    preloadSounds(soundNames) {
      preloadedSoundNames = soundNames;
    },
    playSounds(soundNames) {
      if (soundNames.length === 0) return;
      const wasPreloaded = soundNames.every((name) => preloadedSoundNames.includes(name));
      playbacks.push({ t: clock.getTimeMs(), soundNames, wasPreloaded });
    },
  };
}
