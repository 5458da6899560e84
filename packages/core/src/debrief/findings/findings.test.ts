import { buildRaceRecord, buildReport } from '@test/support/buildRace';
import { addLoggedWind, buildTrack, type TrackStep } from '@test/support/buildTrack';
import { alternateBoards, buildCurrent, joinBoards, reviewSteps } from '@test/support/reviewSteps';
import { SIMULATOR_POLAR } from '@luffline/dev/simulator';

// In 12 kn from the north, the polar's upwind target is 5.8 kn at 40°.
const STARBOARD = { durationS: 120, headingDeg: 320, speedKn: 5.8 };
const PORT = { durationS: 120, headingDeg: 40, speedKn: 5.8 };
const RUN = { durationS: 120, headingDeg: 210, speedKn: 6.4 };

const CLEAN_BOARDS = alternateBoards(STARBOARD, PORT);
const LOW_BOARDS = alternateBoards(
  { ...STARBOARD, headingDeg: 310, speedKn: 6.2 },
  { ...PORT, headingDeg: 50, speedKn: 6.2 },
);
const SLOW_PORT_BOARDS = alternateBoards(STARBOARD, { ...PORT, speedKn: 5.3 });

function listFindings(steps: TrackStep[], options = {}) {
  return reviewSteps(steps, { polar: SIMULATOR_POLAR, ...options }).findings;
}

test.each([0, 15, 345])('finds no fault in a clean beat with TWD 0 entered as %d', (twdDeg) => {
  expect(listFindings([...joinBoards([...CLEAN_BOARDS, STARBOARD]), RUN], { twdDeg })).toEqual([]);
});

test('takes no finding from the modelled current alone', () => {
  expect(listFindings(joinBoards(CLEAN_BOARDS), { marineRecords: buildCurrent(2, 45) })).toEqual(
    [],
  );
});

test('skips every check for an empty track', () => {
  expect(reviewSteps([]).skippedChecks).toEqual([
    'start',
    'tacks',
    'gybes',
    'roundings',
    'laylines',
    'shifts',
    'pointing',
    'sideSpeed',
    'heel',
  ]);
});

test('ranks findings by metres lost', () => {
  const findings = listFindings(joinBoards(LOW_BOARDS, () => 2));

  expect(findings.map(({ kind }) => kind)).toEqual(['sailingLow', 'slowManoeuvres']);
});

test('ignores sailing before the race', () => {
  const steps = joinBoards([...CLEAN_BOARDS, ...CLEAN_BOARDS], (index) => (index < 9 ? 1 : 4.6));
  const races = [buildRaceRecord(1250)];

  expect(listFindings(steps, { races })).toEqual([]);
});

describe('manoeuvres', () => {
  test('finds slow tacks in one direction', () => {
    const steps = joinBoards(CLEAN_BOARDS, (index) => (index % 2 === 0 ? 2.9 : 4.64));

    expect(listFindings(steps)).toMatchObject([
      {
        kind: 'slowDirection',
        type: 'tack',
        toSide: 'port',
        count: 5,
        speedKeptPct: 50,
        otherSpeedKeptPct: 80,
      },
    ]);
  });

  test('finds slow gybes', () => {
    const steps = joinBoards(alternateBoards(RUN, { ...RUN, headingDeg: 150 }), () => 3.2);

    expect(listFindings(steps)).toMatchObject([
      { kind: 'slowManoeuvres', type: 'gybe', count: 9, speedKeptPct: 50 },
    ]);
  });

  test('skips tacks when there are only three', () => {
    expect(reviewSteps(joinBoards(CLEAN_BOARDS.slice(0, 4), () => 2)).skippedChecks).toContain(
      'tacks',
    );
  });

  test('skips tacks on a track with a fix every 6 s', () => {
    expect(
      reviewSteps(
        joinBoards(CLEAN_BOARDS, () => 2),
        { editTrack: (points) => points.filter((_, index) => index % 6 === 0) },
      ).skippedChecks,
    ).toContain('tacks');
  });
});

describe('pointing', () => {
  test('finds sailing 10° below the target angle', () => {
    expect(listFindings(joinBoards(LOW_BOARDS))).toMatchObject([
      { kind: 'sailingLow', twaDeg: 50, targetTwaDeg: 40 },
    ]);
  });

  test('estimates the loss of 0.46 kn of VMG over 940 s as 220 m', () => {
    expect(listFindings(joinBoards(LOW_BOARDS))[0].lostM).toBeCloseTo(220, -1);
  });

  test('finds sailing low in a fair current', () => {
    const findings = listFindings(joinBoards(LOW_BOARDS), { marineRecords: buildCurrent(1, 0) });

    expect(findings).toMatchObject([{ kind: 'sailingLow' }]);
  });

  test('drops an angle that a foul current explains', () => {
    expect(listFindings(joinBoards(LOW_BOARDS), { marineRecords: buildCurrent(1, 180) })).toEqual(
      [],
    );
  });

  test('finds pinching', () => {
    const boards = alternateBoards(
      { ...STARBOARD, headingDeg: 329, speedKn: 4.9 },
      { ...PORT, headingDeg: 31, speedKn: 4.9 },
    );

    expect(listFindings(joinBoards(boards))).toMatchObject([{ kind: 'pinching', twaDeg: 31 }]);
  });

  test('accepts a low angle that makes the target VMG', () => {
    expect(listFindings(joinBoards(LOW_BOARDS.map((board) => ({ ...board, speedKn: 7 }))))).toEqual(
      [],
    );
  });

  test.each([
    ['no polar', { polar: null }],
    ['a learned polar', { polar: { ...SIMULATOR_POLAR, source: 'learned' as const } }],
  ])('is skipped with %s', (_description, input) => {
    expect(reviewSteps(joinBoards(LOW_BOARDS), input).skippedChecks).toContain('pointing');
  });
});

describe('side speed', () => {
  const editTrack = (points) => points.map((point) => ({ ...point, stwKn: point.sogKn }));

  test.each([0, 15, 345])('finds the slower side with TWD 0 entered as %d', (twdDeg) => {
    expect(listFindings(joinBoards(SLOW_PORT_BOARDS), { twdDeg, editTrack })).toMatchObject([
      {
        kind: 'slowSide',
        side: 'port',
        speedKn: expect.closeTo(5.3),
        otherSpeedKn: expect.closeTo(5.8),
      },
    ]);
  });

  test('reports no slow side for one long board in a lull', () => {
    const boards = CLEAN_BOARDS.with(3, { ...PORT, durationS: 900, speedKn: 4 });

    expect(listFindings(joinBoards(boards), { editTrack })).toEqual([]);
  });

  test.each([
    ['without speed through the water', null],
    ['with equal speeds through the water', 5.5],
  ])('is a fact about the day %s', (_description, stwKn) => {
    const debrief = reviewSteps(joinBoards(SLOW_PORT_BOARDS), {
      editTrack: (points) => points.map((point) => ({ ...point, stwKn })),
    });

    expect(debrief).toMatchObject({
      findings: [],
      observations: [{ kind: 'sideDifference', slowSide: 'port', speedKn: expect.closeTo(5.3) }],
    });
  });
});

describe('shifts', () => {
  /** The wind is `shiftDeg` to the right for 180 s, and as far to the left for the last 50 s. */
  function buildShiftedBoard(board: TrackStep, shiftDeg: number) {
    return [
      { ...board, durationS: 180, headingDeg: board.headingDeg + shiftDeg },
      { ...board, durationS: 50, headingDeg: board.headingDeg - shiftDeg },
    ];
  }

  const LIFT_TACKING_STEPS = joinBoards(
    alternateBoards(buildShiftedBoard(STARBOARD, -5), buildShiftedBoard(PORT, 5)),
  );

  function listLoggedFindings(steps: TrackStep[]) {
    return listFindings(steps, { editTrack: (points) => addLoggedWind(points, 40) });
  }

  test('finds tacking on lifts', () => {
    expect(listLoggedFindings(LIFT_TACKING_STEPS)).toMatchObject([
      { kind: 'headedTack', liftDeg: expect.closeTo(8, 0) },
    ]);
  });

  test('takes the metres lost from the report’s shift gains', () => {
    const [{ gainM }] = buildReport(addLoggedWind(buildTrack(LIFT_TACKING_STEPS), 40)).shifts
      .legGains;

    expect(listLoggedFindings(LIFT_TACKING_STEPS)[0].lostM).toBeCloseTo(-gainM);
  });

  test('accepts tacking on headers', () => {
    const boards = alternateBoards(buildShiftedBoard(STARBOARD, 5), buildShiftedBoard(PORT, -5));

    expect(listLoggedFindings(joinBoards(boards))).toEqual([]);
  });

  test('skips the check without a logged wind', () => {
    expect(reviewSteps(LIFT_TACKING_STEPS).skippedChecks).toContain('shifts');
  });
});

describe('heel', () => {
  function buildGustyBeat(heeledSpeedKn: number) {
    const splitBoard = (board: TrackStep) => [
      { ...board, durationS: 65, heelDeg: 15 },
      { ...board, durationS: 55, heelDeg: 27, speedKn: heeledSpeedKn },
    ];
    return joinBoards(CLEAN_BOARDS.map(splitBoard));
  }

  test('finds a boat that is slower when it heels more', () => {
    expect(listFindings(buildGustyBeat(5.4))).toMatchObject([
      { kind: 'excessHeel', speedLossKn: expect.closeTo(0.4, 1) },
    ]);
  });

  test('accepts gusts that add heel and speed', () => {
    expect(listFindings(buildGustyBeat(6.2))).toEqual([]);
  });
});
