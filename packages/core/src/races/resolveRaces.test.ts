import { analyzeTrack } from '@test/support/buildRace';
import { buildTrack, START_T } from '@test/support/buildTrack';

import { resolveRaces as resolveInput } from './resolveRaces';

const resolveRaces = (races, samples) => resolveInput(samples, { races });
const getTime = (offsetS: number) => START_T + offsetS * 1000;

function buildSamples(...steps: [durationS: number, speedKn: number][]) {
  const trackPoints = buildTrack(
    steps.map(([durationS, speedKn]) => ({ durationS, speedKn, headingDeg: 45 })),
  );
  return analyzeTrack(trackPoints, []).samples;
}

function buildRace(gunS: number, overrides = {}) {
  return { gunT: getTime(gunS), finishT: null, sequenceStartT: null, ...overrides };
}

test('numbers races by gun time', () => {
  const races = resolveRaces([buildRace(500), buildRace(100)], buildSamples([900, 6]));

  expect(races).toMatchObject([
    { number: 1, gunT: getTime(100) },
    { number: 2, gunT: getTime(500) },
  ]);
});

test("ends a race at the sailor's finish, even after a stop", () => {
  const samples = buildSamples([300, 6], [200, 0], [400, 6]);

  const [race] = resolveRaces([buildRace(10, { finishT: getTime(800) })], samples);

  expect(race).toMatchObject({ finishSource: 'sailor', timeRange: { endT: getTime(800) } });
});

test('continues a race through a stop of 100 s', () => {
  const [race] = resolveRaces([buildRace(10)], buildSamples([300, 6], [100, 0], [400, 6]));

  expect(race).toMatchObject({ finishSource: 'trackEnd', timeRange: { endT: getTime(799) } });
});

test('ignores a stop before the boat is first under way', () => {
  const [race] = resolveRaces([buildRace(10)], buildSamples([200, 0], [400, 6]));

  expect(race.timeRange.endT).toBe(getTime(599));
});

test("ends an unfinished race when the next race's countdown begins", () => {
  const nextRace = buildRace(700, { sequenceStartT: getTime(400) });

  const [race] = resolveRaces([buildRace(10), nextRace], buildSamples([900, 6]));

  expect(race).toMatchObject({ finishSource: 'nextSequence', timeRange: { endT: getTime(400) } });
});

test('ends an unfinished race at the gun of a race that was added afterwards', () => {
  const [race] = resolveRaces([buildRace(10), buildRace(700)], buildSamples([900, 6]));

  expect(race.timeRange.endT).toBe(getTime(700));
});

test('leaves out a race whose gun is after the track', () => {
  expect(resolveRaces([buildRace(100)], buildSamples([60, 6]))).toEqual([]);
});
