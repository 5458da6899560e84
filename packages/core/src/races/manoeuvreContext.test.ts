import {
  BEAT,
  buildRaceRecord,
  buildReport,
  getTrackTime,
  reportSteps,
  RUN,
} from '@test/support/buildRace';
import { buildTackTrack } from '@test/support/buildTrack';

const [PORT_BOARD, STARBOARD_BOARD] = BEAT;

function listTackContexts(steps, gunS: number, finishS: number) {
  const races = [buildRaceRecord(gunS, { finishT: getTrackTime(finishS) })];
  return reportSteps(steps, { races })
    .manoeuvres.filter(({ type }) => type === 'tack')
    .map(({ context }) => context);
}

test('distinguishes a racing tack from those before the gun and after the finish', () => {
  expect(listTackContexts([...BEAT, ...BEAT], 200, 400)).toEqual([
    'preStart',
    'racing',
    'outsideRace',
  ]);
});

test('counts a tack just before a mark as part of the rounding', () => {
  const steps = [...BEAT, { ...PORT_BOARD, durationS: 15 }, { ...RUN[0], headingDeg: 160 }];

  expect(listTackContexts(steps, 0, 520)).toEqual(['racing', 'rounding']);
});

test('marks both halves of a double tack', () => {
  const steps = [PORT_BOARD, { ...STARBOARD_BOARD, durationS: 25 }, PORT_BOARD];

  expect(listTackContexts(steps, 0, 320)).toEqual(['quickPair', 'quickPair']);
});

test.each([
  [2, 'B'],
  [6, null],
])('with a fix every %d s, a tack has the grade %s', (intervalS, grade) => {
  const trackPoints = buildTackTrack().filter((_, index) => index % intervalS === 0);

  expect(buildReport(trackPoints).manoeuvres).toMatchObject([{ type: 'tack', grade }]);
});
