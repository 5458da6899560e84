import { formatCount, type CoachStatistics } from '@luffline/protocol';

import { formatSpeeds, POINT_OF_SAIL_TEXTS } from './describeStatistics';
import { joinSentences } from './sentences';

type Leg = CoachStatistics['legs'][number];

/** A shorter leg is usually sailed before the start or after the finish. */
const MIN_RACING_LEG_DURATION_S = 180;
const MAX_REFERENCE_COUNT = 3;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];
const LEG_TYPES_BY_NOUN: Record<string, Leg['type']> = {
  beat: 'upwind',
  reach: 'reach',
  run: 'downwind',
};

/** Matches phrases such as "leg 3", "second beat" and "last run". */
export const LEG_REFERENCE_PATTERN = `leg ?(\\d{1,4})|(${ORDINALS.join('|')}|last) (leg|beat|reach|run)`;

function describeLeg(leg: Leg): string {
  return `On leg ${leg.number}, ${POINT_OF_SAIL_TEXTS[leg.type]}, you averaged ${formatSpeeds(leg)}.`;
}

function listRacingLegs(legs: Leg[]): Leg[] {
  return legs.filter(({ durationS }) => durationS >= MIN_RACING_LEG_DURATION_S);
}

function findReferencedLeg(legs: Leg[], [, digits, ordinal, noun]: string[]): Leg | undefined {
  if (digits) return legs.find(({ number }) => number === Number(digits));
  return listRacingLegs(legs)
    .filter(({ type }) => noun === 'leg' || type === LEG_TYPES_BY_NOUN[noun])
    .at(ordinal === 'last' ? -1 : ORDINALS.indexOf(ordinal));
}

/** Returns null unless at least two of `legs` have a value for `key`. */
function describeRanking(legs: Leg[], key: 'pctPolar' | 'vmgKn', basis: string): string | null {
  const rankedLegs = legs
    .filter((leg) => leg[key] !== null)
    .sort((a, b) => (b[key] ?? 0) - (a[key] ?? 0));
  if (rankedLegs.length < 2) return null;
  const [best, worst] = [rankedLegs[0], rankedLegs[rankedLegs.length - 1]];
  return joinSentences([
    `Comparing ${rankedLegs.length} ${basis}, leg ${best.number} was your best and leg ${worst.number} your worst.`,
    describeLeg(best),
    describeLeg(worst),
    'A change in the wind can also cause that difference.',
  ]);
}

/** Describes each leg that `question` refers to, or ranks the legs if it refers to none. */
export function describeLegs({ legs, legCount }: CoachStatistics, question: string): string[] {
  const references = [...question.toLowerCase().matchAll(new RegExp(LEG_REFERENCE_PATTERN, 'g'))];
  if (references.length > 0) {
    return references.slice(0, MAX_REFERENCE_COUNT).map((reference) => {
      const leg = findReferencedLeg(legs, reference);
      return leg
        ? describeLeg(leg)
        : `I have no figures for “${reference[0]}”. You sailed ${formatCount(legCount, 'leg')}.`;
    });
  }

  const racingLegs = listRacingLegs(legs);
  const beats = racingLegs.filter(({ type }) => type === 'upwind');
  return [
    describeRanking(racingLegs, 'pctPolar', 'legs against your polar') ??
      describeRanking(beats, 'vmgKn', 'beats by VMG') ??
      'I cannot rank your legs. It takes two beats, or two legs with a wind speed and a polar.',
  ];
}
