import { runSimulation } from '@luffline/dev/simulator';
import { createFakeAppState } from '@luffline/dev/standIns/deviceStatus';
import { createFakeNotifications } from '@luffline/dev/standIns/notifications';
import { createSqlJsClient } from '@luffline/dev/standIns/sqlite';
import fc from 'fast-check';

import { launchTestPhone } from '@test/support/launchTestPhone';
import {
  launchRecordingPhone,
  playStraightTrack,
  playTrack,
  startRecording,
} from '@test/support/recordTrack';

async function restartAfterOneMinute() {
  const { phone, sessionId } = await launchRecordingPhone();
  playStraightTrack(phone, 61);
  return { sessionId, ...(await phone.restart(3_600_000)) };
}

test('an interrupted session is found paused, with its totals', async () => {
  const { services, sessionId } = await restartAfterOneMinute();

  expect(services.recording.recorder.store.getState()).toMatchObject({
    sessionId,
    status: 'paused',
    pauseReason: 'interruption',
    elapsedS: 60,
    distanceNm: expect.closeTo(0.1, 5),
  });
});

test('a relaunch on a full disk resumes the session, and stores every point later', async () => {
  const { phone, sessionId } = await launchRecordingPhone();
  playStraightTrack(phone, 50);
  const beforeWrite = jest.fn(() => {
    throw new Error('database or disk is full');
  });
  const relaunchedPhone = await launchTestPhone({
    startMs: phone.clock.getTimeMs(),
    ports: { openSqlite: async () => createSqlJsClient(phone.sqlite, beforeWrite) },
  });
  await relaunchedPhone.services.recording.recorder.resumeRecording();
  playStraightTrack(relaunchedPhone, 20);

  beforeWrite.mockReset();
  playStraightTrack(relaunchedPhone, 1);

  expect(relaunchedPhone.services.repositories.tracks.listPoints(sessionId)).toHaveLength(71);
});

test('recovery leaves GPS off until Resume', async () => {
  const { standIns } = await restartAfterOneMinute();

  expect(standIns.location.isUpdating()).toBe(false);
});

test('a relaunch in the background notifies of the interruption', async () => {
  const appState = createFakeAppState();
  const phone = await launchTestPhone({ ports: { appState } });
  await startRecording(phone);
  appState.setForeground(false);

  const { standIns } = await phone.restart();

  expect(standIns.notifications.shownNotifications).toMatchObject([
    { title: 'Recording was interrupted' },
  ]);
});

test("a relaunch cancels the killed process's scheduled notification", async () => {
  const notifications = createFakeNotifications();
  const phone = await launchTestPhone({ ports: { notifications } });
  await startRecording(phone);

  await phone.restart();

  expect(notifications.scheduledNotifications.size).toBe(0);
});

test('processing that process death interrupts completes at the next launch', async () => {
  const { phone, recorder, sessionId } = await launchRecordingPhone();
  playStraightTrack(phone, 60);
  recorder.stopRecording();

  const { services } = await phone.restart();
  await services.sessions.processor.waitUntilIdle();

  expect(services.repositories.sessions.findSession(sessionId).state).toBe('processed');
});

test('200 restarts at random times lose and duplicate no point', async () => {
  const processLifetime = fc.record({
    pointCount: fc.nat(40),
    isPausedBeforeKill: fc.boolean(),
    killDelayMs: fc.nat(999),
    downtimeMs: fc.integer({ min: 1, max: 120_000 }),
  });
  const { trackPoints } = runSimulation({ durationS: 200 * 40 });
  const expectedPoints = [];
  let phone = await launchTestPhone();
  const sessionId = await startRecording(phone);

  for (const lifetime of fc.sample(fc.noBias(processLifetime), { seed: 7, numRuns: 200 })) {
    await phone.services.recording.recorder.resumeRecording();
    // A receiver starts by repeating its cached fix.
    const cachedFixes = expectedPoints.slice(-1).map(({ t }) => ({ ...trackPoints[0], t }));
    phone.standIns.location.emitFixes(cachedFixes);
    for (const point of trackPoints.splice(0, lifetime.pointCount)) {
      playTrack(phone, [point]);
      expectedPoints.push({ t: phone.clock.getTimeMs(), lat: expect.closeTo(point.lat, 5) });
    }
    if (lifetime.isPausedBeforeKill) phone.services.recording.recorder.pauseRecording();
    phone.clock.advanceBy(lifetime.killDelayMs);
    phone = await phone.restart(lifetime.downtimeMs);
  }
  phone.services.recording.recorder.stopRecording();

  const storedPoints = phone.services.repositories.tracks.listPoints(sessionId);
  expect(storedPoints).toHaveLength(4150);
  expect(storedPoints).toMatchObject(expectedPoints);
});
