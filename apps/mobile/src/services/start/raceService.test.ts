import { TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { playStraightTrack, playTrack, startRecording } from '@test/support/recordTrack';
import { listPlayedSounds, startTimer } from '@test/support/runTimer';
import { buildLineEnds, getPositionFromPin, pingAt, pingLine } from '@test/support/startLine';

import { loadCourseInput } from './courseStorage';
import { findStartLine } from './storedLines';

/** Starts a recording and a 3-2-1-0 countdown at `START_T`. */
async function startRecordedCountdown() {
  const phone = await launchTestPhone();
  const sessionId = await startRecording(phone);
  const timer = await startTimer(phone);
  const listRaces = () => phone.services.repositories.races.listRecords(sessionId);
  const saveWind = () =>
    phone.services.repositories.windRecords.saveRecord({
      ...NORTHERLY_WIND[0],
      id: 'wind',
      sessionId,
    });
  return { phone, sessionId, timer, listRaces, saveWind };
}

test('a gun during a recording starts a race', async () => {
  const { phone, listRaces } = await startRecordedCountdown();

  phone.clock.advanceBy(200_000);

  expect(listRaces()).toMatchObject([
    { sequenceStartT: START_T, gunT: START_T + 180_000, finishT: null },
  ]);
});

test('a countdown that is stopped before the gun starts no race', async () => {
  const { phone, timer, listRaces } = await startRecordedCountdown();
  phone.clock.advanceBy(179_000);

  timer.stopTimer();
  phone.clock.advanceBy(10_000);

  expect(listRaces()).toEqual([]);
});

test('a general recall replaces the race', async () => {
  const { phone, timer, listRaces } = await startRecordedCountdown();
  phone.clock.advanceBy(240_000);

  timer.restartSequence();
  phone.clock.advanceBy(180_000);

  expect(listRaces()).toMatchObject([{ gunT: START_T + 420_000 }]);
});

test('a restart ten minutes after the gun keeps the race', async () => {
  const { phone, timer, listRaces } = await startRecordedCountdown();
  phone.clock.advanceBy(780_000);

  timer.restartSequence();
  phone.clock.advanceBy(180_000);

  expect(listRaces()).toMatchObject([{ gunT: START_T + 180_000 }, { gunT: START_T + 960_000 }]);
});

test('a timer that is stopped before the first mark leaves no race', async () => {
  const { phone, timer, listRaces } = await startRecordedCountdown();
  phone.clock.advanceBy(190_000);

  timer.stopTimer();

  expect(listRaces()).toEqual([]);
});

test('turning back to the line after a recall is not a rounding', async () => {
  const { phone, timer, listRaces, saveWind } = await startRecordedCountdown();
  saveWind();
  phone.clock.advanceBy(180_000);
  playTrack(
    phone,
    buildTrack([
      { durationS: 90, headingDeg: 315 },
      { durationS: 150, headingDeg: 150 },
    ]),
  );

  timer.restartSequence();

  expect(listRaces()).toEqual([]);
});

test('without a wind, a restart eight minutes after the gun keeps the race', async () => {
  const { phone, timer, listRaces } = await startRecordedCountdown();
  playStraightTrack(phone, 660);

  timer.restartSequence();

  expect(listRaces()).toMatchObject([{ gunT: START_T + 180_000 }]);
});

test('Undo restores a recalled race', async () => {
  const { phone, timer, listRaces } = await startRecordedCountdown();
  phone.clock.advanceBy(190_000);
  timer.stopTimer();

  phone.services.toastStore.getState().toast?.action?.onPress();

  expect(listRaces()).toMatchObject([{ gunT: START_T + 180_000, finishT: null }]);
});

describe('eight minutes after the gun, with a mark rounded', () => {
  async function playEightMinuteTrack() {
    const context = await startRecordedCountdown();
    context.saveWind();
    context.phone.clock.advanceBy(180_000);
    playTrack(context.phone, buildTrack(TWO_LAPS).slice(0, 480));
    return context;
  }

  test('a restart keeps the race', async () => {
    const { timer, listRaces } = await playEightMinuteTrack();

    timer.restartSequence();

    expect(listRaces()).toMatchObject([{ gunT: START_T + 180_000 }]);
  });

  test('stopping the timer ends the race', async () => {
    const { timer, listRaces } = await playEightMinuteTrack();

    timer.stopTimer();

    expect(listRaces()).toMatchObject([{ finishT: START_T + 660_000 }]);
  });
});

describe('a recording that begins after the gun', () => {
  async function recordAfterGun(delayMs: number) {
    const phone = await launchTestPhone();
    await startTimer(phone);
    pingLine(phone);
    phone.clock.advanceBy(180_000 + delayMs);
    return loadCourseInput(phone.services.repositories, await startRecording(phone));
  }

  test('by 20 s gets the race and its line', async () => {
    const { races } = await recordAfterGun(20_000);

    expect(races).toMatchObject([{ gunT: START_T + 180_000, line: buildLineEnds() }]);
  });

  test('by an hour gets no race', async () => {
    const { races } = await recordAfterGun(3_600_000);

    expect(races).toEqual([]);
  });
});

test('a cleared line is not kept with the session', async () => {
  const { phone, sessionId } = await startRecordedCountdown();
  pingLine(phone);

  phone.services.start.line.clearLine();

  expect(phone.services.repositories.startLines.listRecords(sessionId)).toEqual([]);
});

test('clearing the line after the gun leaves the race its line', async () => {
  const { phone, sessionId, listRaces } = await startRecordedCountdown();
  pingLine(phone);
  phone.clock.advanceBy(200_000);

  phone.services.start.line.clearLine();

  const line = findStartLine(phone.services.repositories, sessionId, listRaces()[0]);
  expect(line).toMatchObject(buildLineEnds());
});

test("Sync just after the gun moves the race's start", async () => {
  const { phone, timer, listRaces } = await startRecordedCountdown();
  phone.clock.advanceBy(184_000);

  timer.syncTimer();

  expect(listRaces()).toMatchObject([{ gunT: START_T + 184_000 }]);
});

test('Finish race ends the race at that time', async () => {
  const { phone, timer, listRaces } = await startRecordedCountdown();
  phone.clock.advanceBy(500_000);

  timer.finishRace();

  expect(listRaces()).toMatchObject([{ finishT: START_T + 500_000 }]);
});

test('a race keeps the line as it was at the gun', async () => {
  const { phone, sessionId, listRaces } = await startRecordedCountdown();
  pingLine(phone);
  phone.clock.advanceBy(200_000);

  pingAt(phone, 'pin', getPositionFromPin(0, 30));

  const line = findStartLine(phone.services.repositories, sessionId, listRaces()[0]);
  expect(line).toMatchObject(buildLineEnds());
});

test('a gun that passes while the app is closed starts a race at the next launch', async () => {
  const { phone, sessionId } = await startRecordedCountdown();

  const { services } = await phone.restart(200_000);

  expect(services.repositories.races.listRecords(sessionId)).toMatchObject([
    { gunT: START_T + 180_000 },
  ]);
});

describe('on a full disk', () => {
  test('the gun still sounds', async () => {
    const { phone } = await startRecordedCountdown();
    phone.setDiskFull(true);

    phone.clock.advanceBy(180_000);

    expect(listPlayedSounds(phone).at(-1)).toBe('horn-long go');
  });

  test('the sailor is notified that the race was not saved', async () => {
    const { phone } = await startRecordedCountdown();
    phone.setDiskFull(true);

    phone.clock.advanceBy(180_000);

    expect(phone.services.toastStore.getState().toast?.message).toMatch('race could not be saved');
  });
});

test('a race that is added afterwards gets the last line pinged before its start', async () => {
  const phone = await launchTestPhone();
  const { repositories, start } = phone.services;
  const sessionId = await startRecording(phone);
  pingLine(phone);
  phone.clock.advanceBy(600_000);
  pingAt(phone, 'pin', getPositionFromPin(0, 30));

  start.races.addRace(sessionId, { startT: START_T + 300_000, endT: START_T + 500_000 });

  const [race] = repositories.races.listRecords(sessionId);
  expect(findStartLine(repositories, sessionId, race)).toMatchObject(buildLineEnds());
});
