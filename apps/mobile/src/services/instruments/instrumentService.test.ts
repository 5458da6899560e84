import { formatSentence } from '@luffline/dev/trackFiles/formatNmea';

import { connectInstruments, INSTRUMENT_TEXT } from '@test/support/instruments';
import { launchTestPhone } from '@test/support/launchTestPhone';
import {
  flushPromises,
  launchRecordingPhone,
  playStraightTrack,
  startRecording,
} from '@test/support/recordTrack';

async function recordWithInstruments(settings = {}) {
  const context = await launchRecordingPhone();
  await connectInstruments(context.phone, settings);
  return context;
}

function playText(phone, durationS, text = INSTRUMENT_TEXT) {
  for (let second = 0; second < durationS; second += 1) {
    phone.standIns.sockets.sendText(text);
    playStraightTrack(phone, 1);
  }
}

test('a boat whose instruments are switched off opens no socket', async () => {
  const openSocket = jest.fn();
  const phone = await launchTestPhone({ ports: { sockets: { openSocket } } });
  await startRecording(phone);

  await connectInstruments(phone, { isEnabled: false });

  expect(openSocket).not.toHaveBeenCalled();
});

test('the offsets and the log factor apply to the recording', async () => {
  const { phone, listPoints } = await recordWithInstruments({
    headingOffsetDeg: 2,
    windAngleOffsetDeg: 3,
    logFactor: 1.2,
  });

  playText(phone, 1);

  expect(listPoints()).toMatchObject([{ headingDeg: 42, twdDeg: 5, stwKn: expect.closeTo(6.6) }]);
});

test("the phone's speed and course complete the wind of a vane alone", async () => {
  const { phone, listPoints } = await recordWithInstruments();

  playText(phone, 1, formatSentence('WIMWV,0,R,16,N,A'));

  expect(listPoints()).toMatchObject([{ twdDeg: 45, twsKn: 10 }]);
});

test('a late fix gets the values of its own second', async () => {
  const { phone, listPoints } = await recordWithInstruments();
  phone.standIns.sockets.sendText(formatSentence('IIVHW,,T,,M,4,N,,K'));
  phone.clock.advanceBy(2000);
  const t = phone.clock.getTimeMs() - 1000;
  phone.standIns.sockets.sendText(formatSentence('IIVHW,,T,,M,7,N,,K'));
  phone.clock.advanceBy(2000);

  phone.standIns.location.emitFixes([
    { t, lat: 50.6, lon: -2.4, sogKn: 4, cogDeg: 45, accuracyM: 5 },
  ]);

  expect(listPoints()).toMatchObject([{ stwKn: 4 }]);
});

test("the boat's compass is replaced by the course after a minute of disagreement", async () => {
  const { phone, listPoints } = await recordWithInstruments();

  playText(phone, 62, formatSentence('IIHDT,120,T'));

  expect(listPoints().at(-1).headingDeg).toBe(45);
});

test('the course replaces a stuck compass in the wind direction', async () => {
  const { phone, listPoints } = await recordWithInstruments();

  playText(phone, 63, INSTRUMENT_TEXT + formatSentence('IIHDT,200,T'));

  expect(listPoints().at(-1).twdDeg).toBe(5);
});

describe('on port tack', () => {
  const createHeelText = (heelDeg) => INSTRUMENT_TEXT + formatSentence(`IIXDR,A,${heelDeg},D,HEEL`);

  test.each([
    [-15, 15],
    [15, 15],
    [-3, -3],
  ])(
    'a sensor that sends %i° of heel for 10 s is recorded as %i°',
    async (heelDeg, expectedDeg) => {
      const { phone, listPoints } = await recordWithInstruments();

      playText(phone, 10, createHeelText(heelDeg));

      expect(listPoints().at(-1).heelDeg).toBe(expectedDeg);
    },
  );

  test('a reversed heel sensor is displayed as heel to starboard', async () => {
    const { phone, liveStore } = await recordWithInstruments();

    playText(phone, 30, createHeelText(-15));

    expect(liveStore.getState().heelDeg).toBeCloseTo(15, 0);
  });

  test('20 s of windward heel after a minute of leeward heel keeps its sign', async () => {
    const { phone, listPoints } = await recordWithInstruments();
    playText(phone, 60, createHeelText(15));

    playText(phone, 20, createHeelText(-8));

    expect(listPoints().at(-1).heelDeg).toBe(-8);
  });
});

test.each([
  [0, { twdDeg: 0, isWindMeasured: true }],
  [70, { twdDeg: 200, isWindMeasured: false }],
])(
  '%i s after the last sentence, with 200° entered, the wind is %j',
  async (idleS, expectedState) => {
    const { phone, sessionId, liveStore } = await recordWithInstruments();
    phone.services.weather.wind.saveWind(sessionId, { twdDeg: 200, twsKn: 8 });
    playText(phone, 1);

    playStraightTrack(phone, idleS);

    expect(liveStore.getState()).toMatchObject(expectedState);
  },
);

test('200 sentences a second update the live values four times a second', async () => {
  const { phone, liveStore } = await recordWithInstruments();
  playText(phone, 1);
  const handleUpdate = jest.fn();
  liveStore.subscribe(handleUpdate);

  for (let index = 1; index <= 2000; index += 1) {
    phone.standIns.sockets.sendText(formatSentence(`IIHDT,${40 + index / 1000},T`));
    phone.clock.advanceBy(5);
    const t = phone.clock.getTimeMs();
    if (index % 200 === 0) phone.standIns.location.emitFixes([{ ...liveStore.getState().fix, t }]);
  }

  expect(handleUpdate).toHaveBeenCalledTimes(40);
});

test('a gateway that was unreachable for ten minutes is found again within 20 s', async () => {
  const { phone, instruments } = await recordWithInstruments();
  phone.standIns.sockets.setReachable(false);
  for (let second = 0; second < 600; second += 1) {
    phone.clock.advanceBy(1000);
    await flushPromises();
  }

  phone.standIns.sockets.setReachable(true);
  playText(phone, 20);
  await flushPromises();
  playText(phone, 1);

  expect(instruments.store.getState().status).toBe('receiving');
});
