import { createReplay, type Manoeuvre } from '@luffline/core';
import { createManualClock } from '@luffline/dev/standIns/clock';

import { analyzeTrack, BEAT, getTrackTime, insertGap } from '@test/support/buildRace';
import { buildTrack, START_T } from '@test/support/buildTrack';

import { createReplayPlayer } from './replayPlayer';

/** The track lasts 299 s, and has a gap from 100 s to 200 s. */
function startPlayer(manoeuvreOffsetsS: number[] = []) {
  const manoeuvres = manoeuvreOffsetsS.map(
    (offsetS) => ({ t: getTrackTime(offsetS) }) as Manoeuvre,
  );
  const { samples } = analyzeTrack(insertGap(buildTrack(BEAT), 100, 200));
  const clock = createManualClock(0);
  const player = createReplayPlayer(createReplay([samples], manoeuvres)!, clock);
  player.startPlayback();
  return { clock, player, getElapsedS: () => (player.store.getState().t - START_T) / 1000 };
}

test('plays at ten times real speed by default', () => {
  const { clock, getElapsedS } = startPlayer();

  clock.advanceBy(2000);

  expect(getElapsedS()).toBe(20);
});

test('cycles through speeds from 1 to 60', () => {
  const { player } = startPlayer();

  const speeds = Array.from({ length: 6 }, () => {
    player.selectNextSpeed();
    return player.store.getState().speed;
  });

  expect(speeds).toEqual([30, 60, 1, 2, 5, 10]);
});

test('plays at the selected speed', () => {
  const { clock, player, getElapsedS } = startPlayer();

  player.selectNextSpeed();
  clock.advanceBy(2000);

  expect(getElapsedS()).toBe(60);
});

test('does not advance while paused', () => {
  const { clock, player, getElapsedS } = startPlayer();

  player.pausePlayback();
  clock.advanceBy(2000);

  expect(getElapsedS()).toBe(0);
});

test('skips a gap in one tick', () => {
  const { clock, getElapsedS } = startPlayer();

  clock.advanceBy(10_200);

  expect(getElapsedS()).toBe(200);
});

test('stops at the end', () => {
  const { clock, player } = startPlayer();

  clock.advanceBy(60_000);

  expect(player.store.getState()).toMatchObject({ t: START_T + 299_000, isPlaying: false });
});

test('plays from the start again after the end', () => {
  const { clock, player, getElapsedS } = startPlayer();
  clock.advanceBy(60_000);

  player.startPlayback();

  expect(getElapsedS()).toBe(0);
});

test('limits a seek before the track to its start', () => {
  const { player, getElapsedS } = startPlayer();

  player.seekTo(0);

  expect(getElapsedS()).toBe(0);
});

test('pauses at the exact time between two ticks', () => {
  const { clock, player, getElapsedS } = startPlayer();
  clock.advanceBy(300);

  player.pausePlayback();

  expect(getElapsedS()).toBe(3);
});

test('counts no seek during continuous playback', () => {
  const { clock, player } = startPlayer();

  clock.advanceBy(2000);

  expect(player.store.getState().seekCount).toBe(0);
});

test.each([200, 1600, 4000])(
  'a second Previous after %d ms of playback moves one manoeuvre further back',
  (delayMs) => {
    const { clock, player, getElapsedS } = startPlayer([20, 50, 70]);
    player.seekTo(getTrackTime(60));
    player.seekToPreviousManoeuvre();
    clock.advanceBy(delayMs);

    player.seekToPreviousManoeuvre();

    expect(getElapsedS()).toBe(10);
  },
);
