import { SIMULATOR_POLAR } from '@luffline/dev/simulator';

import { buildTrack } from '@test/support/buildTrack';
import { connectInstruments, INSTRUMENT_TEXT } from '@test/support/instruments';
import { launchRecordingPhone, playStraightTrack, playTrack } from '@test/support/recordTrack';
import { getPositionFromPin, pingLine } from '@test/support/startLine';

/** Pings a square line in a northerly, and starts a five-minute countdown. */
async function prepareStart(boatDetails = {}) {
  const { phone, sessionId } = await launchRecordingPhone();
  const { boats, polars, start, weather } = phone.services;
  const boatId = boats.findActiveBoat().id;
  polars.library.savePolar({ ...SIMULATOR_POLAR, boatId, name: 'Class', source: 'manual' });
  weather.wind.saveWind(sessionId, { twdDeg: 0, twsKn: 12 });
  pingLine(phone);
  boats.updateBoat(boatId, { name: 'Kestrel', ...boatDetails });
  start.timer.startTimer();
  return phone;
}

/** Delivers a fix 100 m behind the line, with 299 s to go. */
function readApproach(phone, overrides = {}) {
  playStraightTrack(phone, 1, { ...getPositionFromPin(50, 100), ...overrides });
  return phone.services.start.approachStore.getState().approach;
}

test.each([
  ['towards the line', { cogDeg: 0 }, 92],
  ['along the line', { cogDeg: 90 }, 100],
  ['stopped, whatever its course', { cogDeg: 180, sogKn: 0.3 }, 92],
])('with a bow offset of 8 m, the distance of a boat %s', async (_, overrides, expectedM) => {
  const phone = await prepareStart({ bowOffsetM: 8 });

  expect(readApproach(phone, overrides).distanceM).toBeCloseTo(expectedM, 0);
});

test('the time to burn is at the present speed', async () => {
  expect(readApproach(await prepareStart()).timeToBurnS).toBeCloseTo(266.6, 0);
});

test('the target time to burn is at 5.8 kn and 40°, although the boat is stopped', async () => {
  expect(readApproach(await prepareStart(), { sogKn: 0 }).targetTimeToBurnS).toBeCloseTo(255.3, 0);
});

test("the instruments' wind determines the course side without an entered wind", async () => {
  const { phone } = await launchRecordingPhone();
  pingLine(phone);
  await connectInstruments(phone);

  phone.standIns.sockets.sendText(INSTRUMENT_TEXT);

  expect(readApproach(phone).distanceM).toBeCloseTo(100, 0);
});

describe('with the phone 20 m behind the line at the gun, close-hauled', () => {
  async function recordStart(bowOffsetM) {
    const phone = await prepareStart({ bowOffsetM });
    const { recording, repositories, sessions, start } = phone.services;
    const run = { durationS: 60, headingDeg: 315 };
    const [gunPoint, ...laterPoints] = buildTrack([run], { origin: getPositionFromPin(50, 20) });
    phone.clock.advanceBy(299_000);
    playTrack(phone, [gunPoint]);
    const liveDistanceM = start.approachStore.getState().approach.distanceM;
    playTrack(phone, laterPoints);
    const sessionId = recording.recorder.stopRecording();

    async function loadReportedDistanceM() {
      await sessions.processor.waitUntilIdle();
      const { report } = await sessions.analyzer.loadAnalysis(
        repositories.sessions.findSession(sessionId),
      );
      return report.races[0].start.line.distanceM;
    }

    return { phone, liveDistanceM, loadReportedDistanceM };
  }

  test('the timer and the start report both measure from the bow', async () => {
    const { liveDistanceM, loadReportedDistanceM } = await recordStart(8);

    expect([liveDistanceM, await loadReportedDistanceM()]).toEqual([
      expect.closeTo(14.34, 1),
      expect.closeTo(14.34, 1),
    ]);
  });

  test('a bow offset that is entered afterwards corrects the start report', async () => {
    const { phone, loadReportedDistanceM } = await recordStart(null);
    const { boats } = phone.services;
    await loadReportedDistanceM();

    boats.updateBoat(boats.findActiveBoat().id, { bowOffsetM: 8 });

    expect(await loadReportedDistanceM()).toBeCloseTo(14.34, 1);
  });
});
