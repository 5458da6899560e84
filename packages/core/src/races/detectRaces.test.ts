import {
  BEAT,
  buildReport,
  buildStop,
  buildWaiting,
  getTrackTime,
  insertGap,
  listLegNames,
  listRaceOffsetsS,
  reportSteps,
  RUN,
  TWO_LAPS,
} from '@test/support/buildRace';
import { buildTrack, ORIGIN } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';

/** The gun is at 360 s and the finish at 1,380 s. */
const RACE_DAY = [...buildWaiting(6), ...TWO_LAPS, ...buildWaiting(6)];
/** A beat of 100 s and a run of 70 s. */
const SHORT_LAP = [...BEAT, ...RUN].map((step) => ({ ...step, durationS: step.durationS / 3 }));
/** A beat of 25 minutes and a run. */
const LONG_LAP = [...BEAT, ...RUN].map((step) => ({ ...step, durationS: step.durationS * 5 }));

describe('without a timer', () => {
  test('detects a race between two periods of waiting', () => {
    expect(listRaceOffsetsS(reportSteps(RACE_DAY))).toEqual([[360, 1380]]);
  });

  test('excludes the waiting from the points of sail of the whole session', () => {
    const { pointsOfSail, races } = reportSteps(RACE_DAY);

    expect(pointsOfSail).toEqual(races[0].summary.pointsOfSail);
  });

  test('detects two races that a starting sequence separates', () => {
    expect(listRaceOffsetsS(reportSteps([...RACE_DAY, ...TWO_LAPS]))).toEqual([
      [360, 1380],
      [1740, 2759],
    ]);
  });

  test('detects two races when the boat beats back to the line and stops there', () => {
    const runToFinish = { durationS: 105, headingDeg: 180 };
    const beatToLine = BEAT.map((step) => ({ ...step, durationS: 75 }));
    const steps = [...TWO_LAPS, runToFinish, ...beatToLine, buildStop(420), ...TWO_LAPS];

    expect(listRaceOffsetsS(reportSteps(steps))).toEqual([
      [0, 1125],
      [1695, 2714],
    ]);
  });

  test('detects two races when the boat beats back to the line and creeps along it', () => {
    const runToFinish = { durationS: 105, headingDeg: 180 };
    const beatToLine = BEAT.map((step) => ({ ...step, durationS: 75 }));
    const waiting = { durationS: 420, headingDeg: 80, speedKn: 0.5 };

    expect(
      reportSteps([...TWO_LAPS, runToFinish, ...beatToLine, waiting, ...TWO_LAPS]).races,
    ).toHaveLength(2);
  });

  test('ends a race where a tow begins', () => {
    const tow = { durationS: 180, headingDeg: 0, speedKn: 10 };

    const [race] = reportSteps([...TWO_LAPS, ...TWO_LAPS, tow, ...RUN]).races;

    expect(race.finishT).toBe(getTrackTime(2005));
  });

  test('detects two races with 25-minute beats that six minutes separate', () => {
    expect(listRaceOffsetsS(reportSteps([...LONG_LAP, ...buildWaiting(6), ...LONG_LAP]))).toEqual([
      [0, 2550],
      [2910, 5459],
    ]);
  });

  test('puts the gun after a slow, high approach to the line', () => {
    const approach = { durationS: 60, headingDeg: 30, speedKn: 3.5 };

    expect(reportSteps([...buildWaiting(6), approach, ...TWO_LAPS]).races[0].gunT).toBe(
      getTrackTime(420),
    );
  });

  test('keeps that gun when the first beat has a lull of two minutes', () => {
    const approach = { durationS: 60, headingDeg: 30, speedKn: 3.5 };
    const steps = [...buildWaiting(6), approach, ...TWO_LAPS.toSpliced(1, 0, buildStop(120))];

    expect(reportSteps(steps).races[0].gunT).toBe(getTrackTime(420));
  });

  test('keeps the gun when the boat is becalmed a minute after it', () => {
    const [board, ...laterSteps] = LONG_LAP;
    const calm = { durationS: 120, headingDeg: 45, speedKn: 0.5 };
    const beat = [{ ...board, durationS: 60 }, calm, { ...board, durationS: 690 }];

    expect(reportSteps([...buildWaiting(6), ...beat, ...laterSteps]).races[0].gunT).toBe(
      getTrackTime(360),
    );
  });

  test('puts the gun after a dinghy has crept up to the line', () => {
    const approach = { durationS: 120, headingDeg: 45, speedKn: 0.5 };

    expect(reportSteps([...buildWaiting(6), approach, ...LONG_LAP]).races[0].gunT).toBe(
      getTrackTime(480),
    );
  });

  test('detects a race of one lap', () => {
    expect(listRaceOffsetsS(reportSteps([...buildWaiting(6), ...BEAT, ...RUN]))).toEqual([
      [360, 869],
    ]);
  });

  test('detects no race in one short lap with a stop in it', () => {
    expect(reportSteps([...buildWaiting(6), ...BEAT, buildStop(60), ...RUN]).races).toEqual([]);
  });

  test('detects one short lap in which the signal is lost for 90 s', () => {
    const trackPoints = insertGap(buildTrack([...buildWaiting(6), ...BEAT, ...RUN]), 530, 620);

    expect(listRaceOffsetsS(buildReport(trackPoints))).toEqual([[360, 869]]);
  });

  test('detects a race whose beats a wind shift puts on one tack', () => {
    const lap = [45, 225].map((headingDeg) => ({ durationS: 400, headingDeg }));

    expect(listRaceOffsetsS(reportSteps([...buildWaiting(6), ...lap, ...lap]))).toEqual([
      [360, 1959],
    ]);
  });

  test("keeps a skiff's gun when it capsizes between two fast reaches", () => {
    const triangle = [
      ...BEAT,
      { durationS: 80, headingDeg: 240, speedKn: 16 },
      { durationS: 150, headingDeg: 180, speedKn: 1.5 },
      { durationS: 80, headingDeg: 120, speedKn: 16 },
    ];
    const steps = [...buildWaiting(6), ...triangle, ...BEAT, ...RUN];

    expect(listRaceOffsetsS(reportSteps(steps))).toEqual([[360, 1479]]);
  });

  test('detects no race when a board reaches to and fro', () => {
    const reaches = [65, 245].map((headingDeg) => ({ durationS: 90, headingDeg, speedKn: 22 }));

    expect(reportSteps([buildStop(120), ...reaches, ...reaches, ...reaches]).races).toEqual([]);
  });

  describe('a catamaran race with a reaching start', () => {
    const lap = [
      { durationS: 35, headingDeg: 180, speedKn: 12 },
      { durationS: 25, headingDeg: 45, speedKn: 12 },
      { durationS: 25, headingDeg: 315, speedKn: 12 },
    ];
    const race = [{ durationS: 90, headingDeg: 270, speedKn: 16 }, ...lap, ...lap];
    const steps = [...buildWaiting(5), ...race, buildStop(120)];

    test('begins with the fast reach', () => {
      expect(listRaceOffsetsS(reportSteps(steps))).toEqual([[300, 560]]);
    });

    test('continues after a capsize before a fast run', () => {
      const longLap = lap.map((step) => ({ ...step, durationS: step.durationS * 3 }));
      const recovery = { durationS: 100, headingDeg: 90, speedKn: 1.5 };
      const capsizeRace = [race[0], ...longLap, recovery, ...longLap];

      expect(listRaceOffsetsS(reportSteps([...buildWaiting(5), ...capsizeRace]))).toEqual([
        [300, 999],
      ]);
    });

    test('has legs of under a minute', () => {
      expect(listLegNames(reportSteps(steps))).toEqual([
        'reach 1',
        'run 1',
        'beat 1',
        'run 2',
        'beat 2',
      ]);
    });
  });

  test('detects two laps with beats of 100 s', () => {
    const steps = [...buildWaiting(6), ...SHORT_LAP, ...SHORT_LAP, ...buildWaiting(6)];

    expect(listRaceOffsetsS(reportSteps(steps))).toEqual([[360, 700]]);
  });

  test('detects no race in a practice start and the run back from it', () => {
    expect(reportSteps([...buildWaiting(6), ...SHORT_LAP, ...buildWaiting(6)]).races).toEqual([]);
  });

  test('gives no leg to the sailing before the gun or after the finish', () => {
    expect(listLegNames(reportSteps(RACE_DAY))).toEqual(['beat 1', 'run 1', 'beat 2', 'run 2']);
  });

  test('continues through a lull of four minutes at the leeward mark', () => {
    const steps = RACE_DAY.toSpliced(9, 0, buildStop(240));

    expect(listRaceOffsetsS(reportSteps(steps))).toEqual([[360, 1620]]);
  });

  test('includes a short, fast reach to the finish', () => {
    const reach = { durationS: 60, headingDeg: 100, speedKn: 8 };
    const steps = [...TWO_LAPS, reach, { ...reach, durationS: 300, speedKn: 3 }];

    expect(listRaceOffsetsS(reportSteps(steps))).toEqual([[0, 1080]]);
  });

  test('excludes a long beat from the finish to harbour', () => {
    const steps = [...TWO_LAPS, ...BEAT, ...BEAT, ...BEAT];

    expect(listRaceOffsetsS(reportSteps(steps))).toEqual([[0, 1020]]);
  });

  test('keeps a race that is followed by a long, fast reach to harbour', () => {
    const steps = [...TWO_LAPS, { durationS: 1200, headingDeg: 90, speedKn: 7.5 }];

    expect(listRaceOffsetsS(reportSteps(steps))).toEqual([[0, 1020]]);
  });

  test('excludes a return to harbour of several legs', () => {
    const steps = [...TWO_LAPS, { durationS: 300, headingDeg: 100, speedKn: 6.5 }, ...BEAT];

    expect(listRaceOffsetsS(reportSteps(steps))).toEqual([[0, 1020]]);
  });

  test('keeps a slow reach that completes the only lap', () => {
    const run = { durationS: 260, headingDeg: 215 };
    const steps = [...BEAT, run, { durationS: 180, headingDeg: 90, speedKn: 5 }];

    expect(listRaceOffsetsS(reportSteps(steps))).toEqual([[0, 739]]);
  });

  test('detects no race in a passage that never returns', () => {
    const steps = [...buildWaiting(6), ...BEAT, ...BEAT, { durationS: 600, headingDeg: 100 }];

    expect(reportSteps(steps).races).toEqual([]);
  });

  test('takes the gun from the crossing of a pinged line', () => {
    const middle = calculateDestination(ORIGIN, 45, 0);
    const [pin, boatEnd] = [270, 90].map((deg) => calculateDestination(middle, 100, deg));
    const startLines = [{ t: getTrackTime(0), pin, boatEnd, isDownwindStart: false }];

    expect(listRaceOffsetsS(reportSteps(RACE_DAY, { startLines }))).toEqual([[380, 1380]]);
  });

  test('drops a race that the sailor dismissed', () => {
    const dismissedRaces = [{ startT: getTrackTime(350), endT: getTrackTime(1370) }];

    expect(reportSteps(RACE_DAY, { dismissedRaces }).races).toEqual([]);
  });
});
