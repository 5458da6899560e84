import { analyzeSession } from '@luffline/core';

import { buildTrack, START_T } from '@test/support/buildTrack';
import { launchTestPhone } from '@test/support/launchTestPhone';
import {
  flushPromises,
  launchRecordingPhone,
  playStraightTrack,
  playTrack,
  startRecording,
} from '@test/support/recordTrack';
import { isPro, makeFree, makePro } from '@test/support/setPro';

function emitFixes({ standIns }, offsetsMs: number[], overrides = {}) {
  const fix = { lat: 50.6, lon: -2.4, sogKn: 6, cogDeg: 45, accuracyM: 5, ...overrides };
  standIns.location.emitFixes(offsetsMs.map((offsetMs) => ({ ...fix, t: START_T + offsetMs })));
}

describe('start', () => {
  test('names the session after the local day and time', async () => {
    const phone = await launchTestPhone({ startMs: new Date(2026, 5, 13, 18).getTime() });

    const sessionId = await startRecording(phone);

    const session = phone.services.repositories.sessions.findSession(sessionId);
    expect(session.name).toBe('Saturday evening sail');
  });

  test('is rejected without a boat', async () => {
    const { recorder } = (await launchTestPhone()).services.recording;

    await expect(recorder.startRecording()).rejects.toMatchObject({ code: 'live.errors.noBoat' });
  });

  test.each(['denied', 'approximate', 'servicesOff'])(
    'is rejected with access %s',
    async (access) => {
      const phone = await launchTestPhone();
      phone.standIns.permissions.setLocationAccess(access);

      await expect(startRecording(phone)).rejects.toMatchObject({
        code: 'live.errors.noLocationAccess',
      });
    },
  );

  test('prompts for a permission that was never requested', async () => {
    const phone = await launchTestPhone();
    phone.standIns.permissions.setLocationAccess('undetermined');

    await startRecording(phone);

    expect(phone.standIns.permissions.requests).toContain('location');
  });

  test('leaves no session when the system rejects a background start', async () => {
    const phone = await launchTestPhone();
    phone.standIns.appState.setForeground(false);

    await expect(startRecording(phone)).rejects.toMatchObject({
      code: 'live.errors.sensorStartDenied',
    });
    expect(phone.services.repositories.sessions.findUnfinishedSession()).toBeNull();
  });

  test('creates one session for two simultaneous commands', async () => {
    const phone = await launchTestPhone();

    const [firstId, secondId] = await Promise.all([startRecording(phone), startRecording(phone)]);

    expect(secondId).toBe(firstId);
  });
});

describe('fixes', () => {
  test.each([
    ['sorts a batch', [[3000, 1000, 2000]], [1000, 2000, 3000]],
    ['keeps a late fix', [[1000], [3000], [2000]], [1000, 2000, 3000]],
    ['ignores a repeated fix', [[1000, 1000], [1000], [2000]], [1000, 2000]],
    ['ignores a fix from before the start', [[-60_000, 1000]], [1000]],
    ['downsamples 2 Hz to 1 Hz', [[1000], [1500], [2000], [2500]], [1000, 2000]],
    ['keeps fixes that jitter around the second', [[999], [2001], [2999]], [999, 2001, 2999]],
  ])('%s', async (_title, batches, expectedOffsetsMs) => {
    const { phone, listPoints } = await launchRecordingPhone();
    phone.clock.advanceBy(3000);

    for (const offsetsMs of batches) emitFixes(phone, offsetsMs);

    expect(listPoints().map(({ t }) => t - START_T)).toEqual(expectedOffsetsMs);
  });

  test.each([
    [{ accuracyM: 50 }, 1],
    [{ accuracyM: 50.1 }, 0],
    [{ accuracyM: null, sogKn: null, cogDeg: null }, 1],
    [{ lat: NaN }, 0],
  ])('a fix with %p stores %i points', async (overrides, expectedCount) => {
    const { phone, listPoints } = await launchRecordingPhone();

    emitFixes(phone, [0], overrides);

    expect(listPoints()).toHaveLength(expectedCount);
  });

  test("a fix re-runs no screen's query", async () => {
    const { phone } = await launchRecordingPhone();
    const handleCommit = jest.fn();
    phone.services.databaseStore.subscribe(handleCommit);

    playStraightTrack(phone, 10);

    expect(handleCommit).not.toHaveBeenCalled();
  });

  test('a subscriber that throws loses no point', async () => {
    const { phone, liveStore, listPoints } = await launchRecordingPhone();
    liveStore.subscribe(() => {
      throw new Error('subscriber defect');
    });

    playStraightTrack(phone, 10);

    expect(listPoints()).toHaveLength(10);
  });
});

describe('pause', () => {
  async function recordWithPause() {
    const context = await launchRecordingPhone();
    playStraightTrack(context.phone, 2);
    context.recorder.pauseRecording();
    playStraightTrack(context.phone, 10);
    await context.recorder.resumeRecording();
    playStraightTrack(context.phone, 3);
    return context;
  }

  test('stores nothing until Resume starts a new segment', async () => {
    const { listPoints } = await recordWithPause();

    expect(listPoints().map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 1, 1, 1]);
  });

  test('adds no time or distance', async () => {
    const { recorder } = await recordWithPause();

    expect(recorder.store.getState()).toMatchObject({
      elapsedS: 3,
      distanceNm: expect.closeTo(0.005, 5),
    });
  });

  test('keeps a late fix from before the pause', async () => {
    const { phone, recorder, listPoints } = await launchRecordingPhone();
    phone.clock.advanceBy(2000);
    recorder.pauseRecording();

    emitFixes(phone, [1000]);

    expect(listPoints()).toHaveLength(1);
  });

  test('can be resumed on a locked phone', async () => {
    const { phone, recorder } = await launchRecordingPhone();
    phone.standIns.appState.setForeground(false);
    recorder.pauseRecording();
    await flushPromises();

    await recorder.resumeRecording();

    expect(recorder.store.getState().status).toBe('recording');
  });
});

describe('stop', () => {
  test('ends the session at its last point and has it processed', async () => {
    const { phone, recorder, sessionId } = await launchRecordingPhone();
    playStraightTrack(phone, 60);
    phone.clock.advanceBy(20_000);

    recorder.stopRecording();
    await phone.services.sessions.processor.waitUntilIdle();

    expect(phone.services.repositories.sessions.findSession(sessionId)).toMatchObject({
      state: 'processed',
      endedAt: START_T + 60_000,
    });
  });

  test('removes a session that has no track', async () => {
    const { phone, recorder, sessionId } = await launchRecordingPhone();

    expect(recorder.stopRecording()).toBeNull();
    expect(phone.services.repositories.sessions.findSession(sessionId)).toBeNull();
  });

  test('keeps the track when it is repeated after a failure that followed the commit', async () => {
    const { phone, recorder, listPoints } = await launchRecordingPhone();
    playStraightTrack(phone, 10);
    const unsubscribe = phone.services.databaseStore.subscribe(() => {
      throw new Error('subscriber defect');
    });
    expect(recorder.stopRecording).toThrow('subscriber defect');
    unsubscribe();

    recorder.stopRecording();

    expect(listPoints()).toHaveLength(10);
  });
});

describe('a Pro subscription that lapses during a recording', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchTestPhone();
    await makePro(phone);
    await startRecording(phone);
    makeFree(phone);
  });

  test('remains active while the recording continues', () => {
    expect(isPro(phone)).toBe(true);
  });

  test('ends at Stop', () => {
    phone.services.recording.recorder.stopRecording();

    expect(isPro(phone)).toBe(false);
  });
});

test("after a GPS gap, the running time equals the summary's", async () => {
  const { phone, recorder, sessionId } = await launchRecordingPhone();
  const points = buildTrack([{ durationS: 420, headingDeg: 45 }]);
  playTrack(phone, points.slice(0, 60));
  phone.clock.advanceBy(300_000);
  playTrack(phone, points.slice(360));
  const trackPoints = phone.services.repositories.tracks.listPoints(sessionId);

  const { totals } = analyzeSession({ trackPoints, windRecords: [], polar: null }).report;

  expect([recorder.store.getState().elapsedS, totals.durationS]).toEqual([118, 118]);
});

test.each([
  ['an empty session', 0],
  ['a session with a track', 10],
])('the wind outlasts %s', async (_, durationS) => {
  const { phone, recorder, sessionId, liveStore } = await launchRecordingPhone();
  const { wind } = phone.services.weather;
  wind.saveWind(sessionId, { twdDeg: 200, twsKn: 12 });
  phone.clock.advanceBy(1000);
  wind.markWind(sessionId, { twdDeg: 210, twsKn: null });
  playStraightTrack(phone, durationS);

  recorder.stopRecording();

  expect(liveStore.getState()).toMatchObject({ twdDeg: 210, twsKn: 12 });
});

describe('a session that was left for a week', () => {
  const WEEK_MS = 7 * 24 * 3_600_000;

  async function pauseLevelledSession() {
    const context = await launchRecordingPhone();
    context.phone.services.weather.wind.saveWind(context.sessionId, { twdDeg: 200, twsKn: 12 });
    playStraightTrack(context.phone, 5);
    context.attitude.calibrateLevel('flat');
    context.recorder.pauseRecording('locationAccess');
    return context;
  }

  test('is finished at launch with its track', async () => {
    const { phone, sessionId } = await pauseLevelledSession();

    const { repositories } = (await phone.restart(WEEK_MS)).services;

    expect(repositories.sessions.findSession(sessionId).endedAt).toBe(START_T + 5000);
  });

  test('leaves no wind or level after a launch', async () => {
    const { phone } = await pauseLevelledSession();

    const { recording } = (await phone.restart(WEEK_MS)).services;

    expect(recording.liveStore.getState()).toMatchObject({ twdDeg: null, compassStatus: 'off' });
  });

  test('is replaced by a new session on Resume', async () => {
    const { phone, recorder } = await pauseLevelledSession();
    phone.clock.advanceBy(WEEK_MS);

    await recorder.resumeRecording();

    expect(recorder.store.getState()).toMatchObject({ status: 'recording', elapsedS: 0 });
  });
});
