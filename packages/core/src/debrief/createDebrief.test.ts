import { runSimulation, SIMULATOR_POLAR } from '@luffline/dev/simulator';

import { buildRaceRecord, buildReport, getTrackTime } from '@test/support/buildRace';
import { type TrackStep } from '@test/support/buildTrack';
import { alternateBoards, joinBoards, reviewSteps } from '@test/support/reviewSteps';

import { selectRaceReport } from '../analysis';
import { createDebrief } from './createDebrief';
import { sumCosts } from './losses/costs';

const STARBOARD = { durationS: 120, headingDeg: 320, speedKn: 5.8 };
const PORT = { ...STARBOARD, headingDeg: 40 };
const RUN = { durationS: 600, headingDeg: 200, speedKn: 6.4 };
const BOARDS = alternateBoards(STARBOARD, PORT);

function reviewRace(steps: TrackStep[], options = {}) {
  const finishT = getTrackTime(steps.reduce((sumS, { durationS }) => sumS + durationS, -1));
  return reviewSteps(steps, { races: [buildRaceRecord(0, { finishT })], ...options });
}

function listKinds({ losses }) {
  return losses.flatMap(({ parts }) => parts.map(({ kind }) => kind));
}

test('has no loss and no practice for an empty track', () => {
  expect(reviewSteps([])).toMatchObject({ losses: [], legs: [], practice: null });
});

describe('tacks', () => {
  test('cost the metres that the list of manoeuvres shows', () => {
    const { events, report } = reviewSteps(joinBoards([STARBOARD, PORT], () => 1.6));

    expect([events[0].lostM, report.manoeuvres[0].distanceLostM]).toEqual([
      17,
      expect.closeTo(17, 0),
    ]);
  });

  test('have nothing avoidable when all are equal', () => {
    expect(reviewSteps(joinBoards(BOARDS, () => 3.5)).losses).toMatchObject([
      { cause: 'tacks', parts: [{ count: 9 }], avoidable: { lostS: expect.closeTo(0) } },
    ]);
  });

  test('have the excess of one slow tack as avoidable', () => {
    const { practice } = reviewSteps(joinBoards(BOARDS, (index) => (index === 0 ? 1.6 : 4.6)));

    expect(practice).toMatchObject({ kind: 'tack', avoidable: { lostS: expect.closeTo(7, 0) } });
  });

  test('are not a strength when the best has grade E', () => {
    expect(reviewSteps(joinBoards(BOARDS, () => 2)).strengths).toEqual([]);
  });

  test('count as one loss when they are a quick pair', () => {
    const steps = joinBoards([STARBOARD, { ...PORT, durationS: 15 }, STARBOARD], () => 2.9);

    expect(reviewSteps(steps).events).toMatchObject([
      { kind: 'doubleTack', lostS: expect.closeTo(11) },
    ]);
  });

  test('are measured separately when the second starts before the first has recovered', () => {
    const boards = [STARBOARD, { ...PORT, durationS: 45, speedKn: 5 }, STARBOARD];

    const { events, report } = reviewSteps(joinBoards(boards, () => 2));

    expect(events.toSorted((a, b) => a.t - b.t)).toMatchObject(
      report.manoeuvres.map((turn) => ({ kind: 'tack', lostM: Math.round(turn.distanceLostM) })),
    );
  });

  test('belong to the rounding when they are a double tack into the mark', () => {
    const boards = [
      { ...STARBOARD, durationS: 600 },
      { ...PORT, durationS: 25 },
      { ...STARBOARD, durationS: 20 },
    ];

    expect(listKinds(reviewRace([...joinBoards(boards, () => 2), RUN]))).toEqual([
      'windwardRounding',
    ]);
  });

  test('are not charged for a lull that follows', () => {
    const { report } = reviewSteps(joinBoards([STARBOARD, { ...PORT, speedKn: 4.6 }], () => 2.6));

    expect(report.manoeuvres[0].distanceLostM).toBeLessThan(5);
  });

  test('are not charged for leeway when the heading is from a compass', () => {
    const steps = joinBoards([STARBOARD, PORT], () => 3);
    const editTrack = (points) =>
      points.map((point) => ({
        ...point,
        headingDeg: point.cogDeg + (point.cogDeg > 180 ? 5 : -5),
      }));

    const { total } = reviewSteps(steps, { editTrack, headingSource: 'compass' });

    expect(total.lostM).toBeCloseTo(reviewSteps(steps).total.lostM, 0);
  });

  test('are excluded at the finish', () => {
    expect(
      reviewRace(
        joinBoards(
          [
            { ...STARBOARD, durationS: 600 },
            { ...PORT, durationS: 30 },
          ],
          () => 2,
        ),
      ).losses,
    ).toEqual([]);
  });
});

describe('a slow period that exceeds the tacks, without a wind instrument', () => {
  const board = { ...PORT, durationS: 300 };
  const steps = [
    ...joinBoards([STARBOARD, board], () => 2),
    { ...board, durationS: 100, speedKn: 3.5 },
    board,
  ];

  test('is ranked last', () => {
    expect(reviewSteps(steps).losses).toMatchObject([{ cause: 'tacks' }, { cause: 'speed' }]);
  });

  test('is not the practice', () => {
    expect(reviewSteps(steps).practice).toMatchObject({ kind: 'tack' });
  });
});

describe('overstanding', () => {
  function reviewApproach(approach: Partial<TrackStep>) {
    return reviewRace([...joinBoards([...BOARDS, { ...STARBOARD, ...approach }]), RUN]);
  }

  test('is the recommended practice after a fast approach 25° below close-hauled', () => {
    expect(reviewApproach({ headingDeg: 295, speedKn: 6.6 }).practice).toMatchObject({
      kind: 'overstand',
      avoidable: { lostM: expect.closeTo(105, -1) },
    });
  });

  test('has an avoidable cost equal to its loss', () => {
    const { losses } = reviewApproach({ headingDeg: 295, speedKn: 6.6 });
    const { lostM, lostS, avoidable } = losses.find(({ cause }) => cause === 'overstanding');

    expect(avoidable).toEqual({ lostM, lostS });
  });

  describe('by less than 40 m', () => {
    const approach = { headingDeg: 311.5, durationS: 75 };

    test('is not a loss', () => {
      expect(listKinds(reviewApproach(approach))).not.toContain('overstand');
    });

    test('is a good layline call', () => {
      expect(reviewApproach(approach)).toMatchObject({
        report: { laylines: [{ overstoodM: expect.closeTo(33, -1) }] },
        strengths: expect.arrayContaining([{ kind: 'goodLaylines', count: 1, totalCount: 1 }]),
      });
    });
  });

  test.each([
    ['a header, which adds no speed', { headingDeg: 295 }],
    ['a tack onto a beam reach', { headingDeg: 272, speedKn: 7 }],
    ['a short leg to a spacer mark', { headingDeg: 295, speedKn: 6.6, durationS: 40 }],
  ])('excludes %s', (_description, approach) => {
    expect(listKinds(reviewApproach(approach))).not.toContain('overstand');
  });
});

describe('two simulated races with several faults', () => {
  const { trackPoints, meanWind, gunT } = runSimulation({
    durationS: 7200,
    faults: { slowTacksFrom: 'both', overstandDeg: 20 },
    speedFactor: 0.9,
  });
  const races = [0, 1].map((index) => {
    const raceGunT = gunT + index * 3_300_000;
    return buildRaceRecord(index, { gunT: raceGunT, finishT: raceGunT + 3_000_000 });
  });
  const report = buildReport(trackPoints, {
    windRecords: [meanWind],
    races,
    polar: SIMULATOR_POLAR,
  });
  const { debrief, events } = createDebrief(report);

  test('have the same total by cause and by leg', () => {
    expect(sumCosts(debrief.legs).lostS).toBeCloseTo(sumCosts(debrief.losses).lostS);
  });

  test('have debriefs that sum to the session’s', () => {
    const totals = report.races.map(
      ({ id }) => createDebrief(selectRaceReport(report, id)).debrief.total,
    );

    expect(sumCosts(totals).lostM).toBeCloseTo(debrief.total.lostM);
  });

  test('count no second of lost speed twice', () => {
    const ranges = events
      .filter(({ kind }) => kind !== 'overstand')
      .sort((a, b) => a.startT - b.startT);

    expect(ranges.slice(1).filter(({ startT }, index) => startT < ranges[index].endT)).toEqual([]);
  });

  test('show only speed, tacks and gybes on the free tier', () => {
    expect(createDebrief(report, { tier: 'free' }).debrief).toMatchObject({
      losses: [{ cause: 'speed' }, { cause: 'tacks' }, { cause: 'gybes' }],
      findings: [],
      practice: null,
    });
  });
});
