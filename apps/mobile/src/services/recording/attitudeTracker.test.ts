import { launchRecordingPhone, playStraightTrack, startRecording } from '@test/support/recordTrack';

const SAN_FRANCISCO_FIX = { lat: 37.8, lon: -122.4, sogKn: 6, cogDeg: 10, accuracyM: 5 };

async function recordOnLevelledPhone() {
  const context = await launchRecordingPhone();
  playStraightTrack(context.phone, 3);
  context.attitude.calibrateLevel('flat');
  return context;
}

/** Delivers one motion sample every 100 ms. */
function playMotion({ clock, standIns }, heelsDeg: number[]) {
  for (const heelDeg of heelsDeg) {
    clock.advanceBy(100);
    standIns.motion.emitAttitude({ heelDeg, pitchDeg: 0, magneticHeadingDeg: 0 });
  }
}

test('before Level, a point has the course as its heading and no heel', async () => {
  const { phone, listPoints } = await launchRecordingPhone();

  playStraightTrack(phone, 1, { headingDeg: 120, heelDeg: 20 });

  expect(listPoints()).toMatchObject([{ headingDeg: 45, heelDeg: null, pitchDeg: null }]);
});

test('after Level, a point has heel, trim and the compass heading', async () => {
  const { phone, listPoints } = await recordOnLevelledPhone();

  playStraightTrack(phone, 1, { headingDeg: 40, heelDeg: -18, pitchDeg: 3 });

  expect(listPoints().at(-1)).toMatchObject({
    headingDeg: expect.closeTo(40),
    heelDeg: expect.closeTo(-18),
    pitchDeg: expect.closeTo(3),
  });
});

test('a late fix gets the mean of the ten motion samples of its own second', async () => {
  const { phone, listPoints } = await recordOnLevelledPhone();
  playMotion(phone, [10, 10, 10, 10, 10, 20, 20, 20, 20, 20]);
  const t = phone.clock.getTimeMs();
  playMotion(phone, Array(100).fill(40));

  phone.standIns.location.emitFixes([{ ...SAN_FRANCISCO_FIX, t }]);

  expect(listPoints().at(-1).heelDeg).toBeCloseTo(15);
});

test('the heading is corrected to true north', async () => {
  const { phone, listPoints } = await recordOnLevelledPhone();
  playMotion(phone, Array(10).fill(0));

  phone.standIns.location.emitFixes([{ ...SAN_FRANCISCO_FIX, t: phone.clock.getTimeMs() }]);

  expect(listPoints().at(-1).headingDeg).toBeCloseTo(13, 0);
});

test('the heading returns to the course after a minute of disagreement', async () => {
  const { phone, liveStore } = await recordOnLevelledPhone();

  playStraightTrack(phone, 61, { headingDeg: 90 });

  expect(liveStore.getState()).toMatchObject({ compassStatus: 'rejected', headingDeg: 45 });
});

test('Level is rejected without motion samples', async () => {
  const { attitude } = await launchRecordingPhone();

  expect(() => attitude.calibrateLevel('flat')).toThrow('no motion sample');
});

test('a levelled session is analysed on its compass heading', async () => {
  const { phone, recorder, sessionId } = await recordOnLevelledPhone();
  playStraightTrack(phone, 5, { headingDeg: 40 });

  recorder.stopRecording();

  expect(phone.services.repositories.sessions.findSession(sessionId).headingSource).toBe('compass');
});

test('Level survives a restart', async () => {
  const { phone } = await recordOnLevelledPhone();

  const { services } = await phone.restart();

  expect(services.recording.liveStore.getState().compassStatus).toBe('on');
});

test('Level does not carry over to the next session', async () => {
  const { phone, recorder, liveStore } = await recordOnLevelledPhone();
  recorder.stopRecording();

  await startRecording(phone);

  expect(liveStore.getState().compassStatus).toBe('off');
});

describe('a levelled phone that leaves its mount', () => {
  test.each([
    ['picked up', { headingDeg: 80, pitchDeg: 50 }],
    ['stowed on its side', { headingDeg: 45, heelDeg: 90 }],
    ['turned round', { headingDeg: 315 }],
  ])('records the course and no heel when %s', async (_, attitude) => {
    const { phone, listPoints } = await recordOnLevelledPhone();

    playStraightTrack(phone, 1, attitude);

    expect(listPoints().at(-1)).toMatchObject({ headingDeg: 45, heelDeg: null, pitchDeg: null });
  });

  test.each([
    [9, 'unmounted'],
    [10, 'on'],
  ])('%i s after its return has the compass status %s', async (durationS, expectedStatus) => {
    const { phone, liveStore } = await recordOnLevelledPhone();
    playStraightTrack(phone, 120, { headingDeg: 200, heelDeg: 90 });

    playStraightTrack(phone, durationS);

    expect(liveStore.getState().compassStatus).toBe(expectedStatus);
  });

  test('records the course while it lies level across a slow boat', async () => {
    const { phone, listPoints } = await recordOnLevelledPhone();
    playStraightTrack(phone, 3, { sogKn: 2, pitchDeg: 50 });

    playStraightTrack(phone, 30, { sogKn: 2, headingDeg: 135 });

    expect(listPoints().at(-1).headingDeg).toBe(45);
  });
});

describe('a levelled phone that stays in its mount', () => {
  test.each([
    ['a steep wave', { pitchDeg: 28 }],
    ['a roll tack that the GPS course lags', { headingDeg: 325 }],
  ])('records heel in the second after %s', async (_, attitude) => {
    const { phone, listPoints } = await recordOnLevelledPhone();
    playStraightTrack(phone, 2, attitude);

    playStraightTrack(phone, 1, { heelDeg: 30 });

    expect(listPoints().at(-1).heelDeg).toBeCloseTo(30);
  });

  test('is not reported as unmounted on a steep wave', async () => {
    const { phone, liveStore } = await recordOnLevelledPhone();

    playStraightTrack(phone, 2, { pitchDeg: 28 });

    expect(liveStore.getState().compassStatus).toBe('on');
  });

  test.each([
    ['dinghy', expect.closeTo(85)],
    ['keelboat', null],
  ])('in a %s that stops on its side records a heel of %s', async (hullType, expectedHeelDeg) => {
    const { phone, listPoints } = await recordOnLevelledPhone();
    const { boats } = phone.services;
    boats.updateBoat(boats.findActiveBoat().id, { hullType });
    playStraightTrack(phone, 2, { heelDeg: 70 });

    playStraightTrack(phone, 30, { heelDeg: 85, sogKn: 0.5, cogDeg: 180 });

    expect(listPoints().at(-1).heelDeg).toEqual(expectedHeelDeg);
  });
});
