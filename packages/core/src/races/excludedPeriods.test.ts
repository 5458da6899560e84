import {
  BEAT,
  buildRaceRecord,
  buildReport,
  buildStop,
  getTrackOffsetS,
  getTrackTime,
  reportSteps,
  TWO_LAPS,
} from '@test/support/buildRace';
import { buildTrack } from '@test/support/buildTrack';

/** 2,040 s and 3.4 nm at 6 kn. */
const SAILING = [...TWO_LAPS, ...TWO_LAPS];
const DRIVE = { durationS: 900, headingDeg: 100, speedKn: 30 };

function listPeriods(...parameters: Parameters<typeof reportSteps>) {
  return reportSteps(...parameters).excludedPeriods.map(({ reason, startT, endT }) => [
    reason,
    Math.round(getTrackOffsetS(startT)),
    Math.round(getTrackOffsetS(endT)),
  ]);
}

test.each([
  ['a tow at 9 kn close to the wind', { durationS: 900, headingDeg: 40, speedKn: 9 }, 2010],
  ['a tow at 9 kn across the wind', { durationS: 900, headingDeg: 100, speedKn: 9 }, 2010],
  ['motoring into the wind', { durationS: 900, headingDeg: 5, speedKn: 5 }, 2040],
])('excludes %s', (_description, step, startS) => {
  expect(listPeriods([...SAILING, step])).toEqual([['powered', startS, 2939]]);
});

test('excludes a steady tow at 7.5 kn to windward between two races', () => {
  const tow = { durationS: 900, headingDeg: 40, speedKn: 7.5 };

  expect(listPeriods([...SAILING, tow, ...SAILING])).toEqual([['powered', 2010, 2970]]);
});

describe('after laps in a gusty wind', () => {
  const gustyRun = [5, 7, 5, 7].map((speedKn) => ({ durationS: 60, headingDeg: 180, speedKn }));
  const laps = [...BEAT, ...gustyRun, ...BEAT, ...gustyRun, ...BEAT];
  const steadyReach = { durationS: 600, headingDeg: 100 };

  test('excludes a tow across the wind at a constant 6 kn', () => {
    expect(listPeriods([...laps, buildStop(120), steadyReach])).toEqual([['powered', 1470, 2099]]);
  });

  test('keeps a reach at hull speed that follows a mark without a stop', () => {
    expect(listPeriods([...laps, { ...steadyReach, speedKn: 7.5 }])).toEqual([]);
  });

  test.each([45, 60])('keeps a speed test at a constant 6 kn and a TWA of %d°', (headingDeg) => {
    expect(listPeriods([...laps, buildStop(120), { durationS: 600, headingDeg }])).toEqual([]);
  });
});

describe('ten minutes at 6 kn with a wind instrument', () => {
  function listPeriodsInLoggedWind(initialTwsKn, finalTwsKn) {
    const trackPoints = buildTrack([{ durationS: 600, headingDeg: 90 }]).map((point, second) => ({
      ...point,
      twdDeg: 0,
      twsKn: initialTwsKn + ((finalTwsKn - initialTwsKn) * second) / 600,
    }));
    return buildReport(trackPoints).excludedPeriods;
  }

  test('is motoring in a wind of 1 to 2 kn', () => {
    expect(listPeriodsInLoggedWind(1, 2)).toMatchObject([{ reason: 'powered' }]);
  });

  test('is sailing in a wind of 3 to 5 kn', () => {
    expect(listPeriodsInLoggedWind(3, 5)).toEqual([]);
  });

  test.each([0, 0.1])('is sailing when a failed sensor repeats %d kn', (twsKn) => {
    expect(listPeriodsInLoggedWind(twsKn, twsKn)).toEqual([]);
  });
});

test('labels the slow end of a drive as powered, and the stop after it as stationary', () => {
  const steps = [...SAILING, DRIVE, { ...DRIVE, durationS: 240, speedKn: 5 }, buildStop(300)];

  expect(listPeriods(steps)).toEqual([
    ['powered', 2010, 3180],
    ['stationary', 3180, 3479],
  ]);
});

test("excludes the wind at the berth from the session's mean wind", () => {
  const trackPoints = buildTrack([buildStop(1800), ...SAILING]).map((point, second) => ({
    ...point,
    twdDeg: second < 1500 ? 90 : 10,
  }));

  expect(buildReport(trackPoints).wind.twdDeg).toBeCloseTo(10, 0);
});

describe('ten minutes upright on a close reach', () => {
  const upright = { durationS: 600, headingDeg: 290, speedKn: 5, heelDeg: 0 };
  const buildHeeledSailing = (heelDeg) =>
    SAILING.map((step) => ({ ...step, heelDeg: step.headingDeg < 180 ? heelDeg : -heelDeg }));

  test('is motoring for a boat that beats at 20° of heel', () => {
    expect(listPeriods([...buildHeeledSailing(20), upright])).toEqual([['powered', 2040, 2639]]);
  });

  test('is motoring on a beam reach too', () => {
    const steps = [...buildHeeledSailing(20), { ...upright, headingDeg: 260 }];

    expect(listPeriods(steps)).toEqual([['powered', 2040, 2639]]);
  });

  test('is sailing for a dinghy that beats at 5° of heel', () => {
    expect(listPeriods([...buildHeeledSailing(5), upright])).toEqual([]);
  });
});

test('excludes the time at the berth', () => {
  expect(listPeriods([buildStop(300), ...SAILING])).toEqual([['stationary', 0, 300]]);
});

test('excludes slow traffic between two parts of a drive', () => {
  const steps = [...SAILING, DRIVE, { ...DRIVE, durationS: 240, speedKn: 5 }, DRIVE];

  expect(listPeriods(steps)).toEqual([['powered', 2010, 4079]]);
});

test('excludes a drive from the totals', () => {
  expect(reportSteps([...SAILING, DRIVE]).totals).toMatchObject({
    distanceNm: expect.closeTo(3.35, 2),
    maxSogKn: 6,
  });
});

test('excludes the first seconds of a drive from the top speed', () => {
  const steps = [...SAILING, { durationS: 27, headingDeg: 180, speedKn: 2 }, DRIVE];

  expect(reportSteps(steps).totals.maxSogKn).toBe(6);
});

test('keeps a board that a band of wind makes 40% faster', () => {
  const board = [8.4, 6].map((speedKn) => ({ durationS: 300, headingDeg: 45, speedKn }));

  expect(listPeriods([...SAILING, ...board, ...SAILING])).toEqual([]);
});

test('keeps a fast reach to harbour whose speed varies with the gusts', () => {
  const gust = [9, 11].map((speedKn) => ({ durationS: 120, headingDeg: 100, speedKn }));

  expect(listPeriods([...SAILING, ...gust, ...gust, ...gust])).toEqual([]);
});

test('keeps a fast reach to harbour after sailing only upwind', () => {
  const reach = { durationS: 900, headingDeg: 100, speedKn: 9 };

  expect(listPeriods([...BEAT, ...BEAT, ...BEAT, reach])).toEqual([]);
});

test('keeps a board that an uncalibrated instrument puts 20° from the wind', () => {
  const steps = [...BEAT, { durationS: 300, headingDeg: 45 }, ...BEAT];
  const trackPoints = buildTrack(steps).map((point) => ({ ...point, twdDeg: 25 }));

  expect(buildReport(trackPoints).excludedPeriods).toEqual([]);
});

test('keeps a lull of five minutes', () => {
  expect(listPeriods([...TWO_LAPS, buildStop(300), ...TWO_LAPS])).toEqual([]);
});

test("keeps a foiler's runs at 25 kn between slow beats", () => {
  const lap = [...BEAT, { durationS: 90, headingDeg: 140, speedKn: 25 }];

  expect(listPeriods([...lap, ...lap, ...lap, ...lap])).toEqual([]);
});

test('keeps all of a race that has a recorded finish', () => {
  const races = [buildRaceRecord(0, { finishT: getTrackTime(3200) })];

  expect(listPeriods([...TWO_LAPS, buildStop(1200), ...TWO_LAPS], { races })).toEqual([]);
});

test('keeps a period that the sailor marked as sailing', () => {
  const periodCorrections = [
    { startT: getTrackTime(2000), endT: getTrackTime(2500), isSailing: true },
  ];

  expect(listPeriods([...SAILING, DRIVE], { periodCorrections })).toEqual([
    ['powered', 2500, 2939],
  ]);
});

test('finds no manoeuvre in a period that the sailor marked as not sailing', () => {
  const periodCorrections = [
    { startT: getTrackTime(0), endT: getTrackTime(200), isSailing: false },
  ];

  expect(reportSteps(BEAT, { periodCorrections }).manoeuvres).toEqual([]);
});
