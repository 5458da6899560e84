import { createAudioPlayer, setAudioModeAsync, type AudioMode, type AudioPlayer } from 'expo-audio';

import type { AudioPort, SoundName } from '@/ports/audio';
import type { CrashReporter } from '@/ports/crashReporter';

import { SOUND_ASSETS } from './soundAssets';

/** Every field is explicit, because the iOS defaults differ from the documented ones. */
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'mixWithOthers',
};

export function createAudioAdapter(crashReporter: CrashReporter): AudioPort {
  const players = new Map<SoundName, AudioPlayer>();
  /** Maps each playing sound to the sounds that wait for it to end. */
  const queuedSounds = new Map<SoundName, SoundName[]>();

  function playQueuedSounds(finishedSoundName: SoundName): void {
    const soundNames = queuedSounds.get(finishedSoundName) ?? [];
    queuedSounds.delete(finishedSoundName);
    void playSounds(soundNames);
  }

  function loadPlayer(soundName: SoundName): AudioPlayer {
    const loadedPlayer = players.get(soundName);
    if (loadedPlayer) return loadedPlayer;

    // Without the option, iOS deactivates the audio session 100 ms after each sound.
    const player = createAudioPlayer(SOUND_ASSETS[soundName], { keepAudioSessionActive: true });
    // A native event continues the queue, because JavaScript timers stop on a locked Android phone.
    player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) {
        // A failed native player ignores play(), so the sound's next cue loads a new one.
        releasePlayer(soundName);
        crashReporter.reportError(new Error(error), 'playSounds');
      }
      if (didJustFinish || error) playQueuedSounds(soundName);
    });
    players.set(soundName, player);
    return player;
  }

  function releasePlayer(soundName: SoundName): void {
    const player = players.get(soundName);
    players.delete(soundName);
    // remove() only unregisters the player, and release() frees it.
    player?.remove();
    player?.release();
  }

  async function playSounds(soundNames: SoundName[]): Promise<void> {
    if (soundNames.length === 0) return;
    const [soundName, ...laterSoundNames] = soundNames;
    try {
      const player = loadPlayer(soundName);
      // A finished player stays at its end, and the iOS seek tolerance defaults to infinity.
      if (player.currentTime > 0) await player.seekTo(0, 0, 0);
      queuedSounds.set(soundName, laterSoundNames);
      player.play();
    } catch (error) {
      crashReporter.reportError(error, 'playSounds');
    }
  }

  setAudioModeAsync(AUDIO_MODE).catch((error: unknown) =>
    crashReporter.reportError(error, 'setAudioMode'),
  );

  return {
    playSounds: (soundNames) => void playSounds(soundNames),

    preloadSounds(soundNames) {
      try {
        const retainedNames = new Set([...soundNames, ...[...queuedSounds].flat(2)]);
        [...players.keys()].filter((name) => !retainedNames.has(name)).forEach(releasePlayer);
        soundNames.forEach(loadPlayer);
      } catch (error) {
        crashReporter.reportError(error, 'preloadSounds');
      }
    },
  };
}
