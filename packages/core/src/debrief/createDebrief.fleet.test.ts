import { analyzeTrack, buildRaceRecord, getTrackTime, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, type TrackStep } from '@test/support/buildTrack';
import { alternateBoards, joinBoards, reviewSteps } from '@test/support/reviewSteps';

import { createDebrief } from './createDebrief';

const STARBOARD = { durationS: 120, headingDeg: 320, speedKn: 5.8 };
const PORT = { ...STARBOARD, headingDeg: 40 };
const RUN = { durationS: 600, headingDeg: 200, speedKn: 6.4 };
const BOARDS = alternateBoards(STARBOARD, PORT);
const LAP = [...joinBoards([...BOARDS, STARBOARD]), RUN];

function reviewRace(steps: TrackStep[], options = {}) {
  const finishT = getTrackTime(steps.reduce((sumS, { durationS }) => sumS + durationS, -1));
  return reviewSteps(steps, { races: [buildRaceRecord(0, { finishT })], ...options });
}

describe('with a fleet', () => {
  const beat = {
    startT: getTrackTime(0),
    endT: getTrackTime(1430),
    startS: -3,
    manoeuvresS: 4,
    distanceS: 11,
    speedS: 24,
  };
  const fleet = { basis: 'median' as const, boatCount: 8, legs: [beat] };

  test('replaces the boat’s own losses with the fleet’s', () => {
    expect(reviewRace(LAP, { fleet })).toMatchObject({
      reference: { kind: 'fleet', boatCount: 8 },
      total: { lostS: 36 },
      losses: [
        { cause: 'speed', lostS: 24 },
        { cause: 'distance', lostS: 11 },
        { cause: 'tacks', lostS: 4 },
      ],
    });
  });

  test('keeps in each leg a cause that sums to 0 s over the race', () => {
    const { report } = analyzeTrack(buildTrack(TWO_LAPS));
    const [firstBeat, , secondBeat] = report.legs;
    const legs = [
      { ...beat, startT: firstBeat.startT, endT: firstBeat.endT, manoeuvresS: 4 },
      { ...beat, startT: secondBeat.startT, endT: secondBeat.endT, manoeuvresS: -4 },
    ];

    const { debrief } = createDebrief(report, { fleet: { ...fleet, legs } });

    expect(debrief.legs).toMatchObject([{ lostS: 36 }, { lostS: 28 }]);
  });

  test('does not list the start as a skipped check', () => {
    expect(reviewRace(LAP, { fleet }).skippedChecks).not.toContain('start');
  });

  test('lists a gain as what went well', () => {
    expect(reviewRace(LAP, { fleet }).strengths[0]).toEqual({
      kind: 'gain',
      cause: 'start',
      gainS: 3,
    });
  });

  test('takes the practice from the boat’s own track when no cause lost 5 s', () => {
    const legs = [{ ...beat, startS: 1, manoeuvresS: -5, distanceS: -14, speedS: -94 }];
    const steps = [...joinBoards([...BOARDS, STARBOARD], () => 3.5), RUN];

    expect(reviewRace(steps, { fleet: { ...fleet, legs } }).practice.source).toBe('ownTrack');
  });

  describe('that the boat beat', () => {
    const wonBeat = { ...beat, startS: -3, manoeuvresS: -5, distanceS: -14, speedS: -94 };
    const steps = [...joinBoards([...BOARDS, STARBOARD], () => 3.5), RUN];

    test('lists the losses of its own track outside the total', () => {
      expect(reviewRace(steps, { fleet: { ...fleet, legs: [wonBeat] } })).toMatchObject({
        total: { lostS: -116 },
        ownTrack: { reference: { kind: 'own' }, losses: [{ cause: 'tacks' }] },
      });
    });

    test('does not repeat a cause that it lost on to the fleet', () => {
      const legs = [{ ...wonBeat, manoeuvresS: 4 }];

      expect(reviewRace(steps, { fleet: { ...fleet, legs } }).ownTrack).toBeNull();
    });
  });

  test('does not count extra distance as avoidable where it gained speed', () => {
    const legs = [{ ...beat, distanceS: 50, speedS: -30 }];

    expect(reviewRace(LAP, { fleet: { ...fleet, legs } }).practice.avoidable.lostS).toBe(20);
  });

  describe('on a beat where one side was faster', () => {
    function reviewSide(gainS, losses = {}) {
      const legs = [{ ...beat, ...losses, sideChoice: { side: 'right', gainS } }];
      return reviewRace(LAP, { fleet: { ...fleet, legs } });
    }

    test('lists the faster side as the first strength', () => {
      expect(reviewSide(80).strengths[0]).toMatchObject({ kind: 'favouredSide', gainS: 80 });
    });

    test('attributes the losses in speed and distance to the slower side', () => {
      expect(reviewSide(-80).practice).toMatchObject({
        source: 'courseSide',
        avoidable: { lostS: 35 },
      });
    });

    test('does not attribute a loss that exceeds the difference between the sides', () => {
      expect(reviewSide(-80, { speedS: 200 }).practice).toMatchObject({ kind: 'slowBeat' });
    });

    test('selects a larger loss from another cause as the practice', () => {
      expect(reviewSide(-80, { manoeuvresS: 50 }).practice).toMatchObject({ kind: 'tack' });
    });
  });

  test('ignores a fleet that did not sail the race', () => {
    const legs = [{ ...beat, startT: getTrackTime(9000), endT: getTrackTime(9900) }];

    expect(reviewRace(LAP, { fleet: { ...fleet, legs } }).reference.kind).toBe('own');
  });
});
