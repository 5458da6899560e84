import { createEmitter } from '@luffline/dev/standIns/emitter';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { playStraightTrack, startRecording } from '@test/support/recordTrack';
import { seedBoat } from '@test/support/seedPhone';
import { makePro } from '@test/support/setPro';
import { getPositionFromPin, pingLine } from '@test/support/startLine';
import { getWatchDisplay, issueWatchCommand, openWatchApp } from '@test/support/watch';

async function launchPhoneWithWatch({ hasBoat = true } = {}) {
  const phone = await launchTestPhone();
  if (hasBoat) seedBoat(phone);
  openWatchApp(phone);
  return phone;
}

describe('sessions', () => {
  test('shows "waiting for GPS" after a start from the watch', async () => {
    const phone = await launchPhoneWithWatch();

    await issueWatchCommand(phone, 'startSession');

    expect(getWatchDisplay(phone)).toMatchObject({
      recording: 'waitingForGps',
      commandError: null,
    });
  });

  test('shows "recording" once fixes arrive', async () => {
    const phone = await launchPhoneWithWatch();
    await issueWatchCommand(phone, 'startSession');

    playStraightTrack(phone, 2);

    expect(getWatchDisplay(phone).recording).toBe('recording');
  });

  test('mirrors SOG and VMG', async () => {
    const phone = await launchPhoneWithWatch();
    const sessionId = await startRecording(phone);
    const wind = { t: phone.clock.getTimeMs(), twdDeg: 0, twsKn: 10, source: 'manual' };
    phone.services.repositories.windRecords.saveRecord({ ...wind, id: 'wind', sessionId });

    playStraightTrack(phone, 10);

    expect(getWatchDisplay(phone)).toMatchObject({ sogText: '6.0', vmgText: '4.2' });
  });

  test("shows speed in the sailor's unit", async () => {
    const phone = await launchPhoneWithWatch();
    await startRecording(phone);
    phone.services.settingsStore.setState({ speedUnit: 'kilometresPerHour' });

    playStraightTrack(phone, 10);

    expect(getWatchDisplay(phone)).toMatchObject({ sogText: '11.1', speedSymbol: 'km/h' });
  });

  test('shows no speed after fixes stop', async () => {
    const phone = await launchPhoneWithWatch();
    await startRecording(phone);
    playStraightTrack(phone, 10);

    phone.clock.advanceBy(10_000);

    expect(getWatchDisplay(phone).sogText).toBe('—');
  });

  test.each([
    { actions: ['pauseSession'], status: 'paused' },
    { actions: ['pauseSession', 'resumeSession'], status: 'recording' },
    { actions: ['stopSession'], status: 'idle' },
  ])('leaves a locked phone $status after $actions', async ({ actions, status }) => {
    const phone = await launchPhoneWithWatch();
    await startRecording(phone);
    phone.standIns.appState.setForeground(false);
    playStraightTrack(phone, 10);

    for (const action of actions) await issueWatchCommand(phone, action);

    expect(phone.services.recording.recorder.store.getState().status).toBe(status);
  });

  test('keeps recording while the watch is out of range', async () => {
    const phone = await launchPhoneWithWatch();
    const sessionId = await startRecording(phone);

    phone.standIns.watch.setConditions({ isInRange: false });
    playStraightTrack(phone, 60);

    expect(phone.services.repositories.tracks.listPoints(sessionId)).toHaveLength(60);
  });
});

describe('a rejected start', () => {
  test('reports a locked phone', async () => {
    const phone = await launchPhoneWithWatch();
    phone.standIns.appState.setForeground(false);

    await issueWatchCommand(phone, 'startSession');

    expect(getWatchDisplay(phone)).toMatchObject({
      recording: 'idle',
      commandError: 'phoneInBackground',
    });
  });

  test('reports a missing boat', async () => {
    const phone = await launchPhoneWithWatch({ hasBoat: false });

    await issueWatchCommand(phone, 'startSession');

    expect(getWatchDisplay(phone).commandError).toBe('noBoat');
  });

  test('reports denied location access', async () => {
    const phone = await launchPhoneWithWatch();
    phone.standIns.permissions.setLocationAccess('denied');

    await issueWatchCommand(phone, 'startSession');

    expect(getWatchDisplay(phone).commandError).toBe('locationUnavailable');
  });
});

describe('timer', () => {
  test('starts the sequence at the time of the tap, not of its arrival', async () => {
    const phone = await launchPhoneWithWatch();
    const tapTimeMs = phone.clock.getTimeMs();

    await issueWatchCommand(phone, 'startTimer');

    expect(phone.services.start.timer.store.getState().gunT - tapTimeMs).toBe(300_000);
  });

  test('plays the first pulse of a sequence that the watch starts', async () => {
    const phone = await launchPhoneWithWatch();

    await issueWatchCommand(phone, 'startTimer');

    expect(phone.standIns.watch.store.getState().playedPulses).toMatchObject([{ pulse: 'long' }]);
  });

  test('syncs 4:52 to 5:00 at the time of the tap', async () => {
    const phone = await launchPhoneWithWatch();
    phone.services.start.timer.startTimer();
    phone.clock.advanceBy(8000);
    const tapTimeMs = phone.clock.getTimeMs();

    await issueWatchCommand(phone, 'syncTimer');

    expect(phone.services.start.timer.store.getState().gunT - tapTimeMs).toBe(300_000);
  });

  test('keeps the gun time when a retry of Sync reaches a restarted phone', async () => {
    const requests = createEmitter();
    const watch = { subscribe: requests.subscribe, sendMessage: jest.fn() };
    const phone = await launchTestPhone({ ports: { watch } });
    phone.services.start.timer.startTimer();
    phone.clock.advanceBy(8000);
    const command = { id: 'retried', action: 'syncTimer', issuedAtMs: phone.clock.getTimeMs() };
    const requestJson = JSON.stringify({ version: 1, sentAtMs: 0, command });
    requests.emit(requestJson);

    const restartedPhone = await phone.restart(3000);
    requests.emit(requestJson);

    const { gunT } = restartedPhone.services.start.timer.store.getState();
    expect(gunT - command.issuedAtMs).toBe(300_000);
  });

  test('stops the timer', async () => {
    const phone = await launchPhoneWithWatch();
    phone.services.start.timer.startTimer();

    await issueWatchCommand(phone, 'stopTimer');

    expect(phone.services.start.timer.store.getState().gunT).toBeNull();
  });
});

describe('a race', () => {
  async function playTrackPastGun(raceDurationS) {
    const phone = await launchPhoneWithWatch();
    const sessionId = await startRecording(phone);
    const { timer } = phone.services.start;
    timer.startTimer();
    playStraightTrack(phone, 300 + raceDurationS);
    const listRaces = () => phone.services.repositories.races.listRecords(sessionId);
    return { phone, timer, listRaces };
  }

  test.each([
    [-10, { canRecallStart: false, canFinishRace: false }],
    [10, { canRecallStart: true, canFinishRace: false }],
    [60, { canRecallStart: true, canFinishRace: true }],
    [610, { canRecallStart: false, canFinishRace: true }],
  ])('%i s after the gun, the watch has %j', async (raceDurationS, expectedActions) => {
    const { phone } = await playTrackPastGun(raceDurationS);

    expect(getWatchDisplay(phone)).toMatchObject(expectedActions);
  });

  test('Recall restarts the sequence at the time of the tap', async () => {
    const { phone, timer } = await playTrackPastGun(20);
    const tapTimeMs = phone.clock.getTimeMs();

    await issueWatchCommand(phone, 'recallStart');

    expect(timer.store.getState().gunT - tapTimeMs).toBe(300_000);
  });

  test('Recall deletes the race', async () => {
    const { phone, listRaces } = await playTrackPastGun(20);

    await issueWatchCommand(phone, 'recallStart');

    expect(listRaces()).toEqual([]);
  });

  test('Finish race ends the race at the time of the tap', async () => {
    const { phone, listRaces } = await playTrackPastGun(90);

    await issueWatchCommand(phone, 'finishRace');

    expect(listRaces().map(({ gunT, finishT }) => finishT - gunT)).toEqual([90_000]);
  });

  test('Finish race does not stop a sequence that the phone has just begun', async () => {
    const { phone, timer } = await playTrackPastGun(90);
    timer.restartSequence();

    await issueWatchCommand(phone, 'finishRace');

    expect(timer.store.getState().remainingS).toBe(299);
  });
});

describe('the start line', () => {
  /** Delivers a fix 100 m behind the line, at 6 kn and with 299 s to go. */
  async function approachLine(phone) {
    const sessionId = await startRecording(phone);
    phone.services.weather.wind.saveWind(sessionId, { twdDeg: 0, twsKn: 12 });
    pingLine(phone);
    phone.services.start.timer.startTimer();
    playStraightTrack(phone, 1, getPositionFromPin(50, 100));
    phone.clock.advanceBy(500);
  }

  test('mirrors the distance and the time to burn with Pro', async () => {
    const phone = await launchPhoneWithWatch();
    await makePro(phone);

    await approachLine(phone);

    expect(getWatchDisplay(phone).line).toEqual({
      distanceText: '100',
      isOver: false,
      timeToBurnText: '267',
      isLate: false,
    });
  });

  test('is hidden without Pro', async () => {
    const phone = await launchPhoneWithWatch();

    await approachLine(phone);

    expect(getWatchDisplay(phone).line).toBeNull();
  });
});
