import {
  BEAT,
  buildRaceRecord,
  buildReport,
  buildStop,
  buildWaiting,
  getTrackTime,
  insertGap,
  listRaceOffsetsS,
  reportSteps,
  RUN,
  TWO_LAPS,
} from '@test/support/buildRace';
import { buildTrack } from '@test/support/buildTrack';

/** The gun is at 360 s and the finish at 1,380 s. */
const RACE_DAY = [...buildWaiting(6), ...TWO_LAPS, ...buildWaiting(6)];
/** A beat of 100 s and a run of 70 s. */
const SHORT_LAP = [...BEAT, ...RUN].map((step) => ({ ...step, durationS: step.durationS / 3 }));
const STRAIGHT_TRACK = [{ durationS: 900, headingDeg: 45 }];

describe('with a recorded gun', () => {
  const races = [buildRaceRecord(360)];

  test('detects the finish, and no second race', () => {
    expect(reportSteps(RACE_DAY, { races }).races).toMatchObject([
      { source: 'recorded', finishT: getTrackTime(1380), finishSource: 'detected' },
    ]);
  });

  test.each([
    ['on a beat', 7],
    ['at the windward mark', 8],
    ['at the leeward mark', 9],
  ])('continues through a lull of 150 s %s', (_position, stepIndex) => {
    const steps = RACE_DAY.toSpliced(stepIndex, 0, buildStop(150));

    expect(listRaceOffsetsS(reportSteps(steps, { races }))).toEqual([[360, 1530]]);
  });

  test('detects the finish of one lap with a beat of 100 s', () => {
    const steps = [...buildWaiting(6), ...SHORT_LAP, ...buildWaiting(6)];

    expect(listRaceOffsetsS(reportSteps(steps, { races }))).toEqual([[360, 530]]);
  });

  test('continues through ten minutes of calm in the middle of a beat', () => {
    const steps = RACE_DAY.toSpliced(7, 0, buildStop(600));

    expect(listRaceOffsetsS(reportSteps(steps, { races }))).toEqual([[360, 1980]]);
  });

  test.each([
    [400, 550],
    [600, 750],
    [780, 1000],
    [500, 1100],
  ])('continues through a gap from %d s to %d s', (startS, endS) => {
    const trackPoints = insertGap(buildTrack(RACE_DAY), startS, endS);

    expect(listRaceOffsetsS(buildReport(trackPoints, { races }))).toEqual([[360, 1380]]);
  });

  test('adds no leg for a gap across a mark', () => {
    const trackPoints = insertGap(buildTrack(RACE_DAY), 590, 720);

    expect(buildReport(trackPoints, { races }).legs).toHaveLength(4);
  });

  test('ends before an untimed race for which the boat mostly waited stopped', () => {
    const waiting = [...buildWaiting(1), buildStop(600), ...buildWaiting(1)];
    const steps = [...buildWaiting(6), ...TWO_LAPS, ...waiting, ...TWO_LAPS];

    expect(listRaceOffsetsS(reportSteps(steps, { races }))).toEqual([
      [360, 1380],
      [2100, 3119],
    ]);
  });

  test('detects no race in laps that continue into the starting sequence', () => {
    const steps = [...TWO_LAPS, ...buildWaiting(2), ...TWO_LAPS];

    expect(listRaceOffsetsS(reportSteps(steps, { races: [buildRaceRecord(1140)] }))).toEqual([
      [1140, 2159],
    ]);
  });

  test("ends at the sailor's finish", () => {
    const record = buildRaceRecord(10, { finishT: getTrackTime(800) });

    expect(reportSteps(STRAIGHT_TRACK, { races: [record] }).races).toMatchObject([
      { finishT: getTrackTime(800), finishSource: 'sailor' },
    ]);
  });

  test("ends an unfinished race when the next race's countdown begins", () => {
    const nextRace = buildRaceRecord(700, { sequenceStartT: getTrackTime(400) });

    const [race] = reportSteps(STRAIGHT_TRACK, { races: [buildRaceRecord(10), nextRace] }).races;

    expect(race).toMatchObject({ finishT: getTrackTime(400), finishSource: 'nextSequence' });
  });

  test('ends a race at the gun of one that overlaps it', () => {
    const records = [buildRaceRecord(500), buildRaceRecord(100, { finishT: getTrackTime(800) })];

    expect(listRaceOffsetsS(reportSteps(STRAIGHT_TRACK, { races: records }))).toEqual([
      [100, 500],
      [500, 899],
    ]);
  });

  test('excludes a race whose gun is after the track', () => {
    expect(reportSteps(STRAIGHT_TRACK, { races: [buildRaceRecord(1000)] }).races).toEqual([]);
  });
});
