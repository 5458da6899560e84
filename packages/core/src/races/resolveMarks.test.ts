import {
  BEAT,
  buildRaceRecord,
  buildReport,
  getTrackOffsetS,
  getTrackTime,
  listLegNames,
  reportSteps,
  RUN,
  TWO_LAPS,
} from '@test/support/buildRace';
import { buildTrack, type TrackStep } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';
import type { MarkCorrection } from './types';

function reportRace(steps: TrackStep[], markCorrections: MarkCorrection[] = []) {
  const races = [buildRaceRecord(0, { finishT: buildTrack(steps).at(-1).t })];
  return reportSteps(steps, { races, markCorrections, isWindExact: true });
}

function listMarks(...parameters: Parameters<typeof reportRace>) {
  return reportRace(...parameters).races[0].marks;
}

function listMarkOffsetsS(...parameters: Parameters<typeof reportRace>) {
  return listMarks(...parameters).map(({ t }) => getTrackOffsetS(t));
}

function getPosition(offsetS: number) {
  const { lat, lon } = buildTrack(TWO_LAPS)[offsetS];
  return { lat, lon };
}

test('detects the windward and leeward marks, and no mark at a tack', () => {
  expect(listMarkOffsetsS(TWO_LAPS)).toEqual([300, 510, 810]);
});

test('separates a broad reach from the run that follows it', () => {
  const steps = [...BEAT, { durationS: 300, headingDeg: 230 }, { durationS: 600, headingDeg: 170 }];

  expect(reportRace(steps).legs).toMatchObject([
    { name: { kind: 'beat' }, type: 'upwind' },
    { name: { kind: 'reach' }, type: 'downwind', endT: getTrackTime(600) },
    { name: { kind: 'run' }, type: 'downwind' },
  ]);
});

test('detects the gybe mark of a triangle', () => {
  const steps = [...BEAT, { durationS: 200, headingDeg: 245 }, { durationS: 200, headingDeg: 115 }];

  expect(listLegNames(reportRace(steps))).toEqual(['beat 1', 'reach 1', 'reach 2']);
});

describe('a triangle with reaches at 135°', () => {
  const reaches = [225, 135].map((headingDeg) => ({ durationS: 150, headingDeg }));

  test('has a gybe mark if a later lap runs at 155°', () => {
    const run = [205, 155].map((headingDeg) => ({ durationS: 117, headingDeg }));

    expect(listMarkOffsetsS([...BEAT, ...reaches, ...BEAT, ...run])).toEqual([300, 450, 600, 900]);
  });

  test('has a gybe mark if two laps gybe at one position', () => {
    expect(listMarkOffsetsS([...BEAT, ...reaches, ...BEAT, ...reaches])).toEqual([
      300, 450, 600, 900, 1050,
    ]);
  });

  test('is a run for a boat that beats as wide as a catamaran', () => {
    const beat = [55, 305].map((headingDeg) => ({ durationS: 185, headingDeg }));

    expect(listMarkOffsetsS([...beat, ...reaches, ...beat, ...reaches])).toEqual([370, 670, 1040]);
  });
});

test('ends a reach where the boat bears away, although it gybes later', () => {
  const run = [
    { durationS: 120, headingDeg: 200 },
    { durationS: 480, headingDeg: 160 },
  ];

  expect(listMarkOffsetsS([...BEAT, { durationS: 300, headingDeg: 235 }, ...run])).toEqual([
    300, 600,
  ]);
});

test('detects no mark where a logged wind shifts on a straight reach', () => {
  const trackPoints = buildTrack([...BEAT, { durationS: 1200, headingDeg: 120 }]).map(
    (point, second) => ({ ...point, twdDeg: second < 900 ? 0 : 35 }),
  );
  const races = [buildRaceRecord(0, { finishT: getTrackTime(1499) })];

  expect(listLegNames(buildReport(trackPoints, { races }))).toEqual(['beat 1', 'reach 1']);
});

test('detects no mark at a gybe on a run', () => {
  const steps = [...BEAT, { durationS: 200, headingDeg: 220 }, { durationS: 200, headingDeg: 140 }];

  expect(listLegNames(reportRace(steps))).toEqual(['beat 1', 'run 1']);
});

test('detects no mark on a run where a shift makes one gybe much higher than the other', () => {
  const run = [205, 115, 205].map((headingDeg) => ({ durationS: 300, headingDeg }));

  expect(listLegNames(reportRace([...BEAT, ...run]))).toEqual(['beat 1', 'run 1']);
});

test('detects no mark where the boat bears away for 20 s on a beat', () => {
  const steps = [...BEAT, { durationS: 20, headingDeg: 200 }, ...BEAT, ...RUN];

  expect(listMarkOffsetsS(steps)).toEqual([620]);
});

describe('a rounding', () => {
  test('loses the time that the boat takes to regain its speed', () => {
    const [{ rounding }] = listMarks([
      ...RUN,
      { durationS: 20, headingDeg: 45, speedKn: 3 },
      ...BEAT,
    ]);

    expect(rounding).toEqual({
      entrySpeedKn: 6,
      exitSpeedKn: 3,
      lostS: expect.closeTo(10, 0),
      lostM: expect.closeTo(31, 0),
    });
  });

  test('loses nothing on a beat of 55 s between two faster runs', () => {
    const run = { ...RUN[0], speedKn: 9 };

    const marks = listMarks([run, { durationS: 55, headingDeg: 45 }, run]);

    expect(marks.map(({ rounding }) => Math.round(rounding.lostS))).toEqual([0, 0]);
  });

  test('loses nothing because the next leg is slower', () => {
    const [{ rounding }] = listMarks([{ ...RUN[0], speedKn: 9 }, ...BEAT]);

    expect(rounding.lostS).toBeCloseTo(0, 0);
  });
});

describe('corrections', () => {
  const buildCorrections = (kind, offsetS, positions = []) => [
    { id: 'correction', kind, t: getTrackTime(offsetS), positions },
  ];

  test('remove the nearest detected mark', () => {
    expect(listMarkOffsetsS(TWO_LAPS, buildCorrections('removed', 505))).toEqual([300, 810]);
  });

  test('time an added mark at the closest approach', () => {
    const corrections = buildCorrections('added', 380, [getPosition(400)]);

    expect(listMarkOffsetsS(TWO_LAPS, corrections)).toEqual([300, 400, 510, 810]);
  });

  test('move one rounding of a mark that is rounded twice', () => {
    const corrections = buildCorrections('moved', 300, [getPosition(290)]);

    expect(listMarkOffsetsS(TWO_LAPS, corrections)).toEqual([290, 510, 810]);
  });

  test('give a gate the position of the buoy that was rounded', () => {
    const positions = [calculateDestination(getPosition(510), 80, 270), getPosition(510)];

    expect(listMarks(TWO_LAPS, buildCorrections('moved', 510, positions))[1]).toMatchObject({
      ...getPosition(510),
      positions,
    });
  });
});
