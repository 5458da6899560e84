import { buildReport } from '@test/support/buildRace';
import {
  buildCourse,
  buildTackTrack,
  buildTrack,
  buildTurn,
  removeVelocities,
  START_T,
} from '@test/support/buildTrack';

function detectManoeuvres(steps) {
  return buildReport(buildTrack(steps)).manoeuvres;
}

test.each([
  { headingsDeg: [315, 45], type: 'tack', fromSide: 'starboard' },
  { headingsDeg: [45, 315], type: 'tack', fromSide: 'port' },
  { headingsDeg: [140, 220], type: 'gybe', fromSide: 'port' },
  { headingsDeg: [220, 140], type: 'gybe', fromSide: 'starboard' },
])('detects a $type from $fromSide', ({ headingsDeg, type, fromSide }) => {
  expect(detectManoeuvres(buildCourse(headingsDeg))).toMatchObject([
    { type, fromSide, isShallow: false },
  ]);
});

test('times a tack at head to wind', () => {
  expect(buildReport(buildTackTrack()).manoeuvres[0].t).toBe(START_T + 65_000);
});

test('labels a 40° gybe as shallow', () => {
  expect(detectManoeuvres(buildCourse([160, 200]))).toMatchObject([
    { type: 'gybe', isShallow: true },
  ]);
});

test('times a gybe at its sharpest crossing after weaving dead downwind', () => {
  const [gybe] = detectManoeuvres([
    { durationS: 60, headingDeg: 160 },
    { durationS: 60, headingDeg: 183 },
    { durationS: 60, headingDeg: 175 },
    { durationS: 60, headingDeg: 220 },
  ]);

  expect(gybe.t).toBe(START_T + 178_000);
});

test.each([
  ['a bear-away', buildCourse([45, 150])],
  ['a 50° turn through the wind', buildCourse([335, 25])],
  ['a 24° turn through dead downwind', buildCourse([168, 192])],
  ['a turn while drifting', buildCourse([315, 45], { speedKn: 1.4, turnSpeedKn: 1 })],
  [
    'a 6 s excursion to the other side',
    [...buildCourse([315]), { durationS: 6, headingDeg: 45 }, ...buildCourse([315])],
  ],
])('ignores %s', (_description, steps) => {
  expect(detectManoeuvres(steps)).toEqual([]);
});

test('ignores a change of side during a pause', () => {
  const trackPoints = buildTackTrack().map((point, index) => ({
    ...point,
    segmentIndex: index < 65 ? 0 : 1,
  }));

  expect(buildReport(trackPoints).manoeuvres).toEqual([]);
});

test.each([1, 2, 5, 10, 15])('detects a tack from positions %d s apart', (intervalS) => {
  const trackPoints = removeVelocities(buildTackTrack()).filter(
    (_, index) => index % intervalS === 0,
  );

  expect(buildReport(trackPoints).manoeuvres).toMatchObject([{ type: 'tack' }]);
});

test('flags a tack whose entry overlaps the previous one', () => {
  const manoeuvres = detectManoeuvres([
    ...buildCourse([315]),
    ...buildTurn(315, 45),
    { durationS: 15, headingDeg: 45 },
    ...buildTurn(45, 315),
    ...buildCourse([315]),
  ]);

  expect(manoeuvres.map(({ overlapsPrevious }) => overlapsPrevious)).toEqual([false, true]);
});
