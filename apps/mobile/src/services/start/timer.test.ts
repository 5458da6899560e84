import { HOUR_MS } from '@luffline/core';

import { START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { flushPromises, playStraightTrack, startRecording } from '@test/support/recordTrack';
import {
  FINAL_MINUTE_CUES_S,
  getRemainingS,
  listCueTimesS,
  listPlayedSounds,
  startTimer,
  THREE_MINUTE_CUES_S,
} from '@test/support/runTimer';
import { isPro, makeFree, makePro } from '@test/support/setPro';

describe('commands', () => {
  test('stopping the session after the gun stops the timer', async () => {
    const phone = await launchTestPhone();
    await startRecording(phone);
    await startTimer(phone);
    playStraightTrack(phone, 240);

    phone.services.recording.recorder.stopRecording();

    expect(getRemainingS(phone)).toBeNull();
  });

  test('Sync at 2:52 does not repeat the three-minute signal', async () => {
    const phone = await launchTestPhone();
    const timer = await startTimer(phone);
    phone.clock.advanceBy(8000);

    timer.syncTimer();
    phone.clock.advanceBy(180_000);

    expect(listCueTimesS(phone)).toEqual([188, 120, ...FINAL_MINUTE_CUES_S]);
  });

  test('Sync at 2:08 plays the two-minute signal immediately', async () => {
    const phone = await launchTestPhone();
    const timer = await startTimer(phone);
    phone.clock.advanceBy(52_000);

    timer.syncTimer();

    expect(listPlayedSounds(phone)).toEqual(['horn-long minutes-3', 'horn-long minutes-2']);
  });

  test('Sync from 0:38 to 1:00 plays the cues from 0:50', async () => {
    const phone = await launchTestPhone();
    const timer = await startTimer(phone);
    phone.clock.advanceBy(142_000);

    timer.syncTimer();
    phone.clock.advanceBy(10_000);

    expect(listPlayedSounds(phone).slice(-2)).toEqual([
      'horn-short seconds-40',
      'horn-short seconds-50',
    ]);
  });

  test('Sync just after the gun does not repeat the gun', async () => {
    const phone = await launchTestPhone();
    const timer = await startTimer(phone);
    phone.clock.advanceBy(184_000);

    timer.syncTimer();

    expect(listPlayedSounds(phone).slice(-2)).toEqual(['seconds-1', 'horn-long go']);
  });

  test('Sync counts from the time of the tap', async () => {
    const phone = await launchTestPhone();
    const timer = await startTimer(phone);
    phone.clock.advanceBy(8500);

    timer.syncTimer(START_T + 8000);

    expect(timer.store.getState().gunT).toBe(START_T + 188_000);
  });

  test('Start leaves a running countdown unchanged', async () => {
    const phone = await launchTestPhone();
    const timer = await startTimer(phone);
    phone.clock.advanceBy(8000);

    timer.startTimer();

    expect(getRemainingS(phone)).toBe(172);
  });

  test.each([
    [1, 232],
    [-1, 112],
  ])('adding %i min at 2:52 leaves %i s', async (deltaMin, expectedS) => {
    const phone = await launchTestPhone();
    const timer = await startTimer(phone);
    phone.clock.advanceBy(8000);

    timer.addMinutes(deltaMin);

    expect(getRemainingS(phone)).toBe(expectedS);
  });

  test('adding a minute at 0:05 plays the whole final minute again', async () => {
    const phone = await launchTestPhone();
    const timer = await startTimer(phone);
    phone.clock.advanceBy(175_000);

    timer.addMinutes(1);
    phone.clock.advanceBy(65_000);

    expect(listCueTimesS(phone).slice(-16)).toEqual(FINAL_MINUTE_CUES_S);
  });

  test('Stop cancels the remaining cues', async () => {
    const phone = await launchTestPhone();
    const timer = await startTimer(phone);

    timer.stopTimer();
    phone.clock.advanceBy(200_000);

    expect(listPlayedSounds(phone)).toEqual(['horn-long minutes-3']);
  });
});

describe('after an app restart', () => {
  test('the countdown continues from its gun time', async () => {
    const phone = await launchTestPhone();
    await startTimer(phone);
    phone.clock.advanceBy(30_000);

    expect(getRemainingS(await phone.restart(20_000))).toBe(130);
  });

  test('the cue of the current second is not repeated', async () => {
    const phone = await launchTestPhone();
    await startTimer(phone);
    phone.clock.advanceBy(60_000);

    const restartedPhone = await phone.restart(300);
    restartedPhone.clock.advanceBy(120_000);

    expect(listCueTimesS(restartedPhone)).toEqual(FINAL_MINUTE_CUES_S);
  });

  test("yesterday's timer is stopped", async () => {
    const phone = await launchTestPhone();
    await startTimer(phone);

    expect(getRemainingS(await phone.restart(14 * HOUR_MS))).toBeNull();
  });
});

describe('background execution', () => {
  test('stopping the timer leaves a locked recording running', async () => {
    const phone = await launchTestPhone();
    const sessionId = await startRecording(phone);
    const timer = await startTimer(phone);
    phone.standIns.appState.setForeground(false);

    timer.stopTimer();
    await flushPromises();
    playStraightTrack(phone, 60);

    expect(phone.services.repositories.tracks.listPoints(sessionId)).toHaveLength(60);
  });

  test('stopping the recording leaves a locked timer running', async () => {
    const phone = await launchTestPhone({ areTimeoutsSuspended: true });
    await startRecording(phone);
    await startTimer(phone);
    phone.standIns.appState.setForeground(false);

    phone.services.recording.recorder.stopRecording();
    await flushPromises();
    phone.clock.advanceBy(180_000);

    expect(listCueTimesS(phone)).toEqual(THREE_MINUTE_CUES_S);
  });

  test('ends 3 s after the gun when nothing is recorded', async () => {
    const phone = await launchTestPhone();
    await startTimer(phone);

    phone.clock.advanceBy(183_000);
    await flushPromises();

    expect(phone.standIns.background.isExecuting()).toBe(false);
  });
});

test('Pro does not lock during a countdown', async () => {
  const phone = await launchTestPhone();
  await makePro(phone);
  await startTimer(phone);

  makeFree(phone);

  expect(isPro(phone)).toBe(true);
});
