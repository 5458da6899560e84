import { listCues, MAX_MARK_MIN } from '@luffline/core';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { listCueSounds } from '@/services/start/cueSounds';

import { createAudioAdapter } from './audio';
import { SOUND_ASSETS } from './soundAssets';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    currentTime: 0,
    addListener: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
    remove: jest.fn(),
    seekTo: jest.fn(async () => {}),
  })),
}));

/** Returns an adapter that has preloaded the long horn and "go", with their players. */
function createPreloadedAdapter() {
  jest.clearAllMocks();
  const reportError = jest.fn();
  const audio = createAudioAdapter({ reportError, describeDevice: () => '' });
  audio.preloadSounds(['horn-long', 'go']);
  const [horn, voice] = jest.mocked(createAudioPlayer).mock.results.map(({ value }) => value);
  const emitHornStatus = horn.addListener.mock.calls[0][1];
  return { audio, horn, voice, emitHornStatus, reportError };
}

test('bundles a file for every sound that a sequence can play', () => {
  const everyMarkMin = Array.from({ length: MAX_MARK_MIN }, (_, index) => MAX_MARK_MIN - index);
  const cueSounds = listCues(everyMarkMin).flatMap((cue) =>
    listCueSounds(cue, { voice: true, horn: true }),
  );

  expect(new Set(Object.keys(SOUND_ASSETS))).toEqual(
    new Set([...cueSounds, 'ping-accepted', 'ping-rejected']),
  );
});

test('enables playback on silent and in the background', () => {
  createPreloadedAdapter();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('keeps the audio session active between sounds', () => {
  createPreloadedAdapter();

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
});

test('holds the voice while the horn plays', () => {
  const { audio, horn, voice, emitHornStatus } = createPreloadedAdapter();

  audio.playSounds(['horn-long', 'go']);
  emitHornStatus({ didJustFinish: false });

  expect(horn.play).toHaveBeenCalledTimes(1);
  expect(voice.play).not.toHaveBeenCalled();
});

test('plays the voice once, even if the horn reports its end twice', () => {
  const { audio, voice, emitHornStatus } = createPreloadedAdapter();
  audio.playSounds(['horn-long', 'go']);

  emitHornStatus({ didJustFinish: true });
  emitHornStatus({ didJustFinish: true });

  expect(voice.play).toHaveBeenCalledTimes(1);
});

test('rewinds a finished sound with no seek tolerance', () => {
  const { audio, horn } = createPreloadedAdapter();
  horn.currentTime = 1;

  audio.playSounds(['horn-long']);

  expect(horn.seekTo).toHaveBeenCalledWith(0, 0, 0);
});

test('releases only the sounds that a later preload omits', () => {
  const { audio, horn, voice } = createPreloadedAdapter();

  audio.preloadSounds(['horn-long']);

  expect(voice.release).toHaveBeenCalledTimes(1);
  expect(horn.release).not.toHaveBeenCalled();
});

test('keeps a playing sound, and the one queued after it, through a preload', () => {
  const { audio, horn, voice } = createPreloadedAdapter();
  audio.playSounds(['horn-long', 'go']);

  audio.preloadSounds([]);

  expect(horn.release).not.toHaveBeenCalled();
  expect(voice.release).not.toHaveBeenCalled();
});

test('releases a sound at the first preload after it has finished', () => {
  const { audio, horn, emitHornStatus } = createPreloadedAdapter();
  audio.playSounds(['horn-long']);
  emitHornStatus({ didJustFinish: true });

  audio.preloadSounds([]);

  expect(horn.release).toHaveBeenCalledTimes(1);
});

test('reports a playback failure without throwing', () => {
  const { audio, horn, reportError } = createPreloadedAdapter();
  const error = new Error('Session activation failed');
  horn.play.mockImplementation(() => {
    throw error;
  });

  audio.playSounds(['horn-long']);

  expect(reportError).toHaveBeenCalledWith(error, 'playSounds');
});

describe('when a player fails', () => {
  function playFailingHorn() {
    const context = createPreloadedAdapter();
    context.audio.playSounds(['horn-long', 'go']);
    context.emitHornStatus({ didJustFinish: false, error: 'AudioTrack init failed' });
    return context;
  }

  test('the queued voice still plays', () => {
    const { voice } = playFailingHorn();

    expect(voice.play).toHaveBeenCalledTimes(1);
  });

  test('the next horn plays on a new player', () => {
    const { audio } = playFailingHorn();

    audio.playSounds(['horn-long']);

    const newHorn = jest.mocked(createAudioPlayer).mock.results[2].value;
    expect(newHorn.play).toHaveBeenCalledTimes(1);
  });
});
