import { connect } from 'node:net';

import { addInstrumentChannels } from '@luffline/dev/nmea/simulateInstruments';
import { startNmeaServer } from '@luffline/dev/nmea/startNmeaServer';
import { runSimulation } from '@luffline/dev/simulator';
import { formatNmeaPoint, formatSentence } from '@luffline/dev/trackFiles/formatNmea';

import { connectInstruments, INSTRUMENT_TEXT } from '@test/support/instruments';
import { launchTestPhone } from '@test/support/launchTestPhone';
import { parsePoints } from '@test/support/parseTrackText';
import { flushPromises, playStraightTrack, startRecording } from '@test/support/recordTrack';

const EXPECTED_CHANNELS = { headingDeg: 40, stwKn: 5.5, heelDeg: 15, twdDeg: 0, twsKn: 12 };
const INSTRUMENT_CHANNELS = ['headingDeg', 'heelDeg', 'pitchDeg', 'stwKn', 'twdDeg', 'twsKn'];
const WAIT_TIMEOUT_MS = 60_000;

let server;
let phone;
let sessionId;
let socketEvents;

async function waitUntil(isMet) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!isMet()) {
    if (Date.now() > deadlineMs)
      throw new Error(`condition not met in ${WAIT_TIMEOUT_MS} ms: ${isMet}`);
    await flushPromises();
  }
}

/** Real TCP sockets. Each event is added to `counts` after the app's listener has handled it. */
function createCountingSockets(counts) {
  return {
    openSocket(address, { onConnect, onData, onClose }) {
      const socket = connect(address, onConnect).setEncoding('latin1');
      socket.on('data', onData).on('error', onClose).on('close', onClose);
      socket.on('connect', () => (counts.connectCount += 1));
      socket.on('data', (text) => (counts.byteCount += text.length));
      socket.on('close', () => (counts.closeCount += 1));
      return () => void socket.destroy();
    },
  };
}

/** Resolves once the phone has received all of `text`, so each call is a separate packet. */
async function sendText(text) {
  const expectedByteCount = socketEvents.byteCount + text.length;
  server.sendText(text);
  await waitUntil(() => socketEvents.byteCount === expectedByteCount);
}

function waitForConnection(connectCount) {
  return waitUntil(
    () => socketEvents.connectCount === connectCount && server.getClientCount() === 1,
  );
}

async function waitForClose(closeConnection) {
  const { closeCount } = socketEvents;
  await closeConnection();
  await waitUntil(() => socketEvents.closeCount > closeCount);
}

const getStatus = () => phone.services.recording.instruments.store.getState().status;
const listPoints = () => phone.services.repositories.tracks.listPoints(sessionId);

function recordPoint() {
  playStraightTrack(phone, 1);
  return listPoints().at(-1);
}

beforeEach(async () => {
  server = await startNmeaServer();
  socketEvents = { connectCount: 0, byteCount: 0, closeCount: 0 };
  const ports = { sockets: createCountingSockets(socketEvents) };
  phone = await launchTestPhone({ ports, areTimeoutsSuspended: true });
  sessionId = await startRecording(phone);
  phone.standIns.appState.setForeground(false);
  await connectInstruments(phone, server.address);
  await waitForConnection(1);
});

afterEach(() => server.close());

test.each([
  ['true', formatNmeaPoint],
  [
    'apparent',
    (point) =>
      formatSentence(`WIMWV,${point.heelDeg > 0 ? 330 : 30},R,14.2,N,A`) +
      formatNmeaPoint({ ...point, twdDeg: null }),
  ],
])('a log with the %s wind is recorded as it is imported', async (_, formatPoint) => {
  const texts = addInstrumentChannels(runSimulation({ durationS: 400 })).map(formatPoint);
  const importedPoints = parsePoints(texts.join(''));
  const selectChannels = (point) =>
    INSTRUMENT_CHANNELS.map((channel) => point[channel]?.toFixed(6) ?? null);

  for (const [index, { lat, lon, sogKn, cogDeg }] of importedPoints.entries()) {
    phone.clock.advanceBy(1000);
    await sendText(texts[index]);
    phone.standIns.location.emitFixes([
      { t: phone.clock.getTimeMs(), lat, lon, sogKn, cogDeg, accuracyM: 5 },
    ]);
  }

  expect(importedPoints.flatMap(selectChannels)).not.toContain(null);
  expect(listPoints().map(selectChannels)).toEqual(importedPoints.map(selectChannels));
});

describe('the channels are recorded', () => {
  test('from sentences merged into one packet', async () => {
    await sendText(INSTRUMENT_TEXT);

    expect(recordPoint()).toMatchObject(EXPECTED_CHANNELS);
  });

  test('from sentences split into single bytes', async () => {
    for (const character of INSTRUMENT_TEXT) await sendText(character);

    expect(recordPoint()).toMatchObject(EXPECTED_CHANNELS);
  });

  test('between arbitrary bytes', async () => {
    const arbitraryBytes = String.fromCharCode(
      ...Array.from({ length: 4096 }, (_, index) => (index * 37) % 256),
    );

    await sendText(arbitraryBytes + INSTRUMENT_TEXT + arbitraryBytes);

    expect(recordPoint()).toMatchObject(EXPECTED_CHANNELS);
  });

  test('after a line of 10 MB', async () => {
    await sendText(`$IIHDT,${'9'.repeat(10_000_000)}`);
    await sendText(INSTRUMENT_TEXT);

    expect(recordPoint()).toMatchObject(EXPECTED_CHANNELS);
  });
});

test('a connection without usable sentences has the status noData', async () => {
  await sendText('HTTP/1.1 400 Bad Request\r\n');
  phone.clock.advanceBy(1000);

  expect(getStatus()).toBe('noData');
});

describe('silence', () => {
  beforeEach(() => sendText(INSTRUMENT_TEXT));

  test('of 6 s marks the displayed values as stale', () => {
    playStraightTrack(phone, 6);

    expect(phone.services.recording.liveStore.getState()).toMatchObject({
      twsKn: 12,
      isWindStale: true,
      stwKn: 5.5,
      isStwStale: true,
    });
  });

  test('of 6 s does not affect the phone recording', () => {
    playStraightTrack(phone, 5);

    expect(recordPoint()).toMatchObject({ sogKn: 6, headingDeg: 45, stwKn: null, twdDeg: null });
  });

  test('of 15 s opens a new connection', async () => {
    playStraightTrack(phone, 17);
    await waitForConnection(2);
    await sendText(INSTRUMENT_TEXT);

    expect(recordPoint()).toMatchObject(EXPECTED_CHANNELS);
  });
});

describe('disconnection', () => {
  test('has the status unreachable', async () => {
    await waitForClose(server.disconnectClients);
    phone.clock.advanceBy(500);

    expect(getStatus()).toBe('unreachable');
  });

  test('loses no point of the phone', async () => {
    await waitForClose(server.disconnectClients);

    playStraightTrack(phone, 10);

    expect(listPoints()).toHaveLength(10);
  });

  test('is followed by a new connection after a second', async () => {
    await waitForClose(server.disconnectClients);
    phone.clock.advanceBy(1100);
    await waitForConnection(2);
    await sendText(INSTRUMENT_TEXT);

    expect(recordPoint()).toMatchObject(EXPECTED_CHANNELS);
  });
});

test('stopping the session closes the connection', async () => {
  phone.services.recording.recorder.stopRecording();

  await waitUntil(() => server.getClientCount() === 0);

  expect(getStatus()).toBe('off');
});
