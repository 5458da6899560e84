import { createEmitter } from '@luffline/dev/standIns/emitter';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { playStraightTrack, startRecording } from '@test/support/recordTrack';
import { seedBoat } from '@test/support/seedPhone';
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

describe('a refused start', () => {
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
