import { runSimulation } from '@luffline/dev/simulator';

import { launchTestPhone } from '@test/support/launchTestPhone';
import { flushPromises, startRecording } from '@test/support/recordTrack';

const LEVEL_ATTITUDE = { heelDeg: 0, pitchDeg: 0, magneticHeadingDeg: 0 };

/** Delivers ten motion samples and then one fix. */
function playSecond({ clock, standIns }, point) {
  const { lat, lon, sogKn, cogDeg, accuracyM, heelDeg, pitchDeg, headingDeg } = point;
  for (let sampleIndex = 0; sampleIndex < 10; sampleIndex += 1) {
    clock.advanceBy(100);
    standIns.motion.emitAttitude({ heelDeg, pitchDeg, magneticHeadingDeg: headingDeg });
  }
  standIns.location.emitFixes([{ t: clock.getTimeMs(), lat, lon, sogKn, cogDeg, accuracyM }]);
}

// The global timers are never advanced either.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('six hours locked, with no screen and no timers, store 21,600 points with heel', async () => {
  const phone = await launchTestPhone({ areTimeoutsSuspended: true });
  const { recording, repositories } = phone.services;
  const sessionId = await startRecording(phone);
  phone.standIns.motion.emitAttitude(LEVEL_ATTITUDE);
  recording.attitude.calibrateLevel('flat');
  phone.standIns.appState.setForeground(false);

  for (const point of runSimulation({ durationS: 6 * 3600 }).trackPoints) {
    playSecond(phone, point);
    await flushPromises();
  }
  recording.recorder.stopRecording();

  const points = repositories.tracks.listPoints(sessionId);
  expect(points.filter(({ heelDeg }) => heelDeg !== null).length).toBe(21_600);
});
