import { formatSentence } from '../../../../dev/trackFiles/formatNmea';
import { createNmeaDecoder, NO_CALIBRATION, resolveInstrumentChannels } from './nmeaDecoder';

const SAN_FRANCISCO = { t: Date.UTC(2026, 5), lat: 37.8, lon: -122.4 };

function decodeText(text, position = null) {
  const decoder = createNmeaDecoder({ getTimeMs: () => 0 });
  decoder.write(text);
  return decoder.getReadings(position);
}

function decodeSentences(bodies, calibration = {}) {
  const readings = decodeText(bodies.map(formatSentence).join(''));
  return resolveInstrumentChannels(readings, { ...NO_CALIBRATION, ...calibration });
}

test.each([
  ['GPRMC,110000,A,5036.0,N,00224.0,W,5.4,227,130626,,,A', { sogKn: 5.4, cogDeg: 227 }],
  ['GPRMC,110000,V,5036.0,N,00224.0,W,5.4,227,130626,,,N', { sogKn: null }],
  ['IIVTG,224.4,T,,M,5.81,N,,,D', { sogKn: 5.81, cogDeg: 224.4 }],
  ['IIHDG,10,2,E,22.5,W', { headingDeg: 349.5 }],
  ['IIHDT,,T', { headingDeg: null }],
  ['IIVHW,141,T,,M,7.1,N,13.1,K', { headingDeg: 141, stwKn: 7.1 }],
  ['IIXDR,C,26.5,C,AIRTEMP,A,-12.4,D,Roll,A,1.5,D,PTCH', { heelDeg: -12.4, pitchDeg: 1.5 }],
  ['WIMWD,320.1,T,,M,7.8,N,4.0,M', { twdDeg: 320.1, twsKn: 7.8 }],
  ['WIMWV,40,T,18.52,K,A', { twsKn: expect.closeTo(10) }],
  ['WIMWV,40,T,10,N,V', { twsKn: null }],
  ['WIMWV,40,T,999.9,N,A', { twsKn: null }],
  ['PGRMC,110000,A,5036.0,N,00224.0,W,5.4,227', { sogKn: null }],
])('decodes %s', (body, expectedChannels) => {
  expect(decodeSentences([body])).toMatchObject(expectedChannels);
});

test.each([
  ['a true angle and a compass', ['IIHDT,350,T', 'WIMWV,40,T,10,N,A'], 30],
  ['a true angle to port and the course', ['IIVTG,90,T,,M,5,N', 'IIVWT,40,L,10,N'], 50],
  ['an apparent wind', ['IIHDT,0,T', 'IIVHW,,T,,M,10,N', 'IIVWR,90,R,10,N'], 135],
  ['a fouled log', ['IIVTG,0,T,,M,10,N', 'IIVHW,,T,,M,0,N', 'IIVWR,90,R,10,N'], 135],
  ['an MWD near the angles', ['IIHDT,0,T', 'WIMWV,40,T,9,N,A', 'WIMWD,46,T,,M,9,N'], 46],
  ['angles that MWD contradicts', ['IIHDT,0,T', 'WIMWV,40,T,9,N,A', 'WIMWD,180,T,,M,9,N'], 40],
])('derives the wind direction from %s', (_description, bodies, expectedTwdDeg) => {
  expect(decodeSentences(bodies).twdDeg).toBeCloseTo(expectedTwdDeg);
});

test.each([
  ['keeps an MWD that lags briefly', [...Array(60).fill(42), 90, 90], 90],
  ['ignores an unreliable MWD that agrees briefly', [...Array(60).fill(180), 50, 50], 40],
])('%s', (_description, sentDirectionsDeg, expectedTwdDeg) => {
  const decoder = createNmeaDecoder({ getTimeMs: () => 0 });
  decoder.write(['IIHDT,0,T', 'WIMWV,40,T,9,N,A'].map(formatSentence).join(''));

  const directionsDeg = sentDirectionsDeg.map((sentDeg) => {
    decoder.write(formatSentence(`WIMWD,${sentDeg},T,,M,9,N`));
    return resolveInstrumentChannels(decoder.getReadings(null)).twdDeg;
  });

  expect(directionsDeg.at(-1)).toBe(expectedTwdDeg);
});

test('derives no wind direction from the course of a stopped boat', () => {
  expect(decodeSentences(['IIVTG,90,T,,M,0.2,N', 'IIVWT,40,L,10,N']).twdDeg).toBeNull();
});

test('derives no wind from a masthead unit that reads 0', () => {
  expect(decodeSentences(['IIVTG,90,T,,M,6,N', 'WIMWV,0,R,0,N,A']).twdDeg).toBeNull();
});

test('uses the magnetic model where no variation is sent', () => {
  const { headingDeg } = decodeText(formatSentence('IIHDM,100,M'), SAN_FRANCISCO);

  expect(headingDeg).toBeCloseTo(113, 0);
});

test('applies a calibration', () => {
  const bodies = ['IIHDT,100,T', 'IIVHW,,T,,M,5,N', 'WIMWV,40,T,10,N,A'];
  const calibration = { windAngleOffsetDeg: -3, headingOffsetDeg: 2, logFactor: 1.1 };

  expect(decodeSentences(bodies, calibration)).toMatchObject({
    headingDeg: 102,
    stwKn: 5.5,
    twdDeg: 139,
  });
});

test.each([
  ['a wrong checksum', '$IIHDT,100,T*00\r\n', null],
  ['no checksum', '$IIHDT,100,T\r\n', 100],
  ['a cut-off sentence after a whole one', `${formatSentence('IIHDT,100,T')}$IIHDT,2\r\n`, 100],
  ['a tag block', `\\s:mast,c:1781348400*5A\\${formatSentence('IIHDT,100,T')}`, 100],
])('reads the heading given %s', (_description, text, expectedHeadingDeg) => {
  expect(decodeText(text).headingDeg).toBe(expectedHeadingDeg);
});

test('joins a sentence that arrives one character at a time', () => {
  const decoder = createNmeaDecoder({ getTimeMs: () => 0 });

  for (const character of formatSentence('IIHDT,100,T')) decoder.write(character);

  expect(decoder.getReadings(null).headingDeg).toBe(100);
});

test.each([
  [5000, 100],
  [5001, null],
])('after %i ms without a repeat, the heading is %s', (elapsedMs, expectedHeadingDeg) => {
  let timeMs = 0;
  const decoder = createNmeaDecoder({ getTimeMs: () => timeMs });
  decoder.write(formatSentence('IIHDT,100,T'));

  timeMs = elapsedMs;

  expect(decoder.getReadings(null).headingDeg).toBe(expectedHeadingDeg);
});
