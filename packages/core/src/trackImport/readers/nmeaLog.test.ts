import { parsePoints } from '@test/support/parseTrackText';

import { formatSentence } from '../../../../../dev/trackFiles/formatNmea';

const buildGll = (time) => `GPGLL,5036.0,N,00224.0,W,${time},A`;
const buildRmc = (time, date = '130626') => `GPRMC,${time},A,5036.0,N,00224.0,W,6,45,${date},,,A`;

function parseLog(bodies, answers) {
  return parsePoints(bodies.map(formatSentence).join(''), answers);
}

function parseTimes(bodies, answers) {
  return parseLog(bodies, answers).map(({ t }) => new Date(t).toISOString().slice(0, 19));
}

test('gives a fix the values that were sent before it', () => {
  const bodies = [
    'IIHDT,40,T',
    'WIMWV,320,T,10,N,A',
    buildGll('110000'),
    buildRmc('110000'),
    buildRmc('110001'),
  ];

  expect(parseLog(bodies)[0]).toMatchObject({ sogKn: 6, headingDeg: 40, twdDeg: 0, twsKn: 10 });
});

test('drops a value that is no longer sent', () => {
  const fixes = ['110000', '110030', '110100'].map((time) => buildRmc(time));

  expect(parseLog(['IIVHW,,T,,M,5,N', ...fixes]).at(-1).stwKn).toBeNull();
});

test('keeps a value that was sent between sparse fixes', () => {
  expect(parseLog([buildRmc('110000'), 'IIVHW,,T,,M,5,N', buildRmc('110030')])[1].stwKn).toBe(5);
});

test('asks for the date of a log that has none', () => {
  expect(() => parseLog([buildGll('110000'), buildGll('110001')])).toThrow(
    expect.objectContaining({ question: { kind: 'date', options: [], example: '11:00:00' } }),
  );
});

test.each([
  ['an answer', [buildGll('235959'), buildGll('000000')], { date: '2026-06-13' }],
  ['a later ZDA', [buildGll('235959'), 'GPZDA,000000,14,06,2026,,', buildGll('000000')], {}],
  ['RMC', [buildRmc('235959'), buildRmc('000000', '140626')], {}],
])('crosses midnight with the date from %s', (_source, bodies, answers) => {
  expect(parseTimes(bodies, answers)).toEqual(['2026-06-13T23:59:59', '2026-06-14T00:00:00']);
});
