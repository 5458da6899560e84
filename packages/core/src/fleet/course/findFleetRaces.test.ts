import {
  analyzeFirstRace,
  buildMember,
  listRoundingsS,
  matchApproximately,
} from '@test/support/buildFleet';
import { BEAT, changeSpeed, getTrackOffsetS, TWO_LAPS } from '@test/support/buildRace';

import { analyzeFleets } from '../analyzeFleets';

function buildFiveBoats(createSteps) {
  return [6, 6.1, 6.2, 6.3, 6.4].map((speedKn) =>
    buildMember(`${speedKn} kn`, createSteps(speedKn)),
  );
}

/** The boats start at 120 s and at 1380 s, and sail as `wait` before and after each race. */
function listGunsS(wait) {
  const members = buildFiveBoats((speedKn) => {
    const race = changeSpeed(TWO_LAPS, speedKn);
    const raceDurationS = race.reduce((total, { durationS }) => total + durationS, 0);
    return [
      { ...wait, durationS: 120 },
      ...race,
      { ...wait, durationS: 1260 - raceDurationS },
      ...race,
      { ...wait, durationS: 300 },
    ];
  });
  return analyzeFleets(members)[0].report.races.map(({ gunT }) => getTrackOffsetS(gunT));
}

test('does not extend the course of a short race into the next race', () => {
  expect(listGunsS({ headingDeg: 90, speedKn: 1.2 })).toEqual(matchApproximately([120, 1380]));
});

test("splits two races that the boats' own tracks show as one", () => {
  expect(listGunsS({ headingDeg: 45, speedKn: 2 })).toEqual(matchApproximately([120, 1380]));
});

test('finds no mark at the common turn after the finish', () => {
  const steps = [...TWO_LAPS, ...TWO_LAPS, { durationS: 400, headingDeg: 90 }];

  const race = analyzeFirstRace(buildFiveBoats((speedKn) => changeSpeed(steps, speedKn)));

  expect(listRoundingsS(race, '6 kn')).toEqual(
    matchApproximately([300, 510, 810, 1020, 1320, 1530, 1830]),
  );
});

test('finds no mark where boats in line astern bear away by 8° at a time', () => {
  const curve = [242, 234, 226, 218, 210, 202, 194, 186, 178].map((headingDeg) => ({
    durationS: 40,
    headingDeg,
  }));
  const lap = [
    ...BEAT,
    ...BEAT,
    { durationS: 150, headingDeg: 250 },
    ...curve,
    { durationS: 150, headingDeg: 170 },
    { durationS: 280, headingDeg: 85 },
  ];

  const race = analyzeFirstRace(
    buildFiveBoats((speedKn) => changeSpeed([...lap, ...lap], speedKn)),
  );

  expect(listRoundingsS(race, '6 kn').slice(0, 3)).toEqual(matchApproximately([600, 1260, 1540]));
});
