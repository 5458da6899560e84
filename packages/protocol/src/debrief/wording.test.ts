import { alternateBoards, joinBoards, reviewSteps } from '@test/support/reviewSteps';

import {
  debriefSchema,
  describeHeadline,
  describeLegLoss,
  describeLoss,
  describeObservation,
  describeStrength,
  formatCost,
} from '.';
import { STORED_UNITS } from '../units';

const OWN = { kind: 'own', hasLoggedWind: false } as const;
const FLEET = { kind: 'fleet', basis: 'median', boatCount: 8 } as const;
const LEG = { index: 2, name: { kind: 'beat', number: 2 }, raceNumber: null } as const;
const TACKS = {
  cause: 'tacks',
  lostM: 54,
  lostS: 30,
  avoidable: { lostM: 31, lostS: 17 },
  parts: [{ kind: 'tack', count: 9, lostM: 54, lostS: 30 }],
  worstLeg: { ...LEG, lostM: 36, lostS: 20 },
};

function normalizeSpaces(text: string) {
  return text.replaceAll('\u00A0', ' ');
}

test('states a loss, its worst leg and what could be saved', () => {
  expect(normalizeSpaces(describeLoss(TACKS, OWN))).toBe(
    'Tacking cost you 30 s (54 m). That is from 9 of your tacks. The most, 20 s, was on Beat 2. Matching your better tacks of the day would save 17 s (31 m). This leaves out turns near a mark, and any that gained.',
  );
});

test.each([
  [OWN, 'cannot tell a lull'],
  [{ kind: 'own', hasLoggedWind: true }, 'Lulls that your wind instrument showed are not counted'],
  [{ kind: 'polar', hasLoggedWind: false }, 'against your polar'],
  [FLEET, 'against the middle of 8 boats'],
])('qualifies a loss of speed against %j with "%s"', (reference, expectedText) => {
  expect(describeLoss({ ...TACKS, cause: 'speed' }, reference)).toContain(expectedText);
});

test('omits a distance whose sign contradicts the time', () => {
  expect(normalizeSpaces(formatCost({ lostM: -32, lostS: 2 }))).toBe('2 s');
});

describe('the headline against a fleet', () => {
  const debrief = {
    reference: FLEET,
    total: TACKS,
    losses: [TACKS],
    gains: [],
    legs: [],
    practice: null,
  };

  test('names a leg that lost more than any cause', () => {
    const legs = [{ ...LEG, lostM: 80, lostS: 42 }];

    expect(normalizeSpaces(describeHeadline({ ...debrief, legs }))).toBe(
      'Tacking cost you most: 30 s (54 m) against the middle of 8 boats. You lost 42 s on Beat 2.',
    );
  });

  test('names the side that explains the losses', () => {
    const practice = { source: 'courseSide', worstBeat: { leg: LEG, side: 'right', gainS: -104 } };

    expect(normalizeSpaces(describeHeadline({ ...debrief, practice }))).toContain(
      'You went right on Beat 2, but the left paid by 104 s.',
    );
  });
});

test('leads with the largest gain when the total is a gain', () => {
  const gains = [{ cause: 'speed', lostM: -40, lostS: -20 }];

  expect(
    normalizeSpaces(
      describeHeadline({
        losses: [TACKS],
        legs: [],
        gains,
        total: { lostS: -1 },
        reference: FLEET,
      }),
    ),
  ).toBe(
    'You gained most on boat speed: 20 s (40 m) against the middle of 8 boats. Tacking cost you most: 30 s (54 m).',
  );
});

test('does not rank slow periods first when they may be lulls', () => {
  const losses = [
    TACKS,
    { ...TACKS, cause: 'speed', lostS: 40, avoidable: { lostM: 0, lostS: 0 } },
  ];

  expect(
    normalizeSpaces(describeHeadline({ losses, gains: [], total: TACKS, reference: OWN })),
  ).toBe('Tacking cost you most: 30 s (54 m). Slow spells came to 40 s (54 m), but may be lulls.');
});

test('splits a leg by cause', () => {
  const causes = [
    { cause: 'speed', lostS: 24 },
    { cause: 'distance', lostS: 11 },
    { cause: 'tacks', lostS: -4 },
  ];

  expect(normalizeSpaces(describeLegLoss({ ...LEG, lostS: 31, causes }, FLEET))).toBe(
    'Beat 2 cost you 31 s against the middle of 8 boats: 24 s speed, 11 s extra distance, 4 s gained on tacks.',
  );
});

test('gives speeds in the sailor’s unit', () => {
  const observation = { kind: 'sideDifference', slowSide: 'port', speedKn: 5, otherSpeedKn: 6 };

  const text = describeObservation(observation, { ...STORED_UNITS, speed: 'kilometresPerHour' });

  expect(normalizeSpaces(text)).toContain('9.3 km/h against 11.1 km/h');
});

test.each([
  [1, 1, 'your one gybe'],
  [2, 2, 'both gybes'],
  [3, 3, 'all 3 gybes'],
  [3, 4, '3 of 4 gybes'],
])('words %d of %d as "%s"', (count, totalCount, expectedText) => {
  const strength = { kind: 'goodManoeuvres', type: 'gybe', count, totalCount };

  expect(describeStrength(strength, STORED_UNITS)).toContain(expectedText);
});

test('the schema accepts a debrief unchanged', () => {
  const {
    events: _events,
    report: _report,
    ...debrief
  } = reviewSteps(
    joinBoards(
      alternateBoards(
        { durationS: 120, headingDeg: 320 },
        { durationS: 120, headingDeg: 40, speedKn: 5 },
      ),
      () => 2,
    ),
  );

  expect(debriefSchema.parse(debrief)).toEqual(debrief);
});
