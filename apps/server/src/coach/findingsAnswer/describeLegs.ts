import { formatCount, formatMetres, type CoachLeg, type CoachStatistics } from '@luffline/protocol';

import { formatSpeeds, POINT_OF_SAIL_TEXTS } from './describeStatistics';
import { joinPhrases, joinSentences } from './sentences';

/** A shorter leg is usually sailed before the start or after the finish. */
const MIN_RACING_LEG_DURATION_S = 180;
const MAX_REFERENCE_COUNT = 3;
const INDICES_BY_ORDINAL: Record<string, number> = {
  first: 0,
  second: 1,
  third: 2,
  fourth: 3,
  fifth: 4,
  last: -1,
  final: -1,
};
const LEG_KIND_TEXTS = { beat: 'Beat', reach: 'Reach', run: 'Run' };
const LEG_TYPES_BY_NOUN: Record<string, CoachLeg['type']> = {
  beat: 'upwind',
  upwind: 'upwind',
  reach: 'reach',
  run: 'downwind',
  downwind: 'downwind',
};
const ORDINAL_PATTERN = [...Object.keys(INDICES_BY_ORDINAL), '[1-9](?:st|nd|rd|th)'].join('|');
const NOUN_PATTERN = ['leg', ...Object.keys(LEG_TYPES_BY_NOUN)].join('|');

/** Matches phrases such as "leg 3", "2nd beat" and "last downwind leg". */
export const LEG_REFERENCE_PATTERN = `leg ?(\\d{1,4})|(${ORDINAL_PATTERN}) (${NOUN_PATTERN})`;
/** Matches phrases such as "best beat". */
export const LEG_RANKING_PATTERN = `(?:best|worst|fastest|slowest) (${NOUN_PATTERN})`;

function formatGain(gainM: number, cause: string): string {
  const distance = formatMetres(Math.abs(gainM));
  return gainM < 0
    ? `lost about ${distance} to ${cause}`
    : `gained about ${distance} from ${cause}`;
}

function formatLegName({ number, name, raceNumber }: CoachLeg): string {
  if (!name) return `leg ${number}`;
  const text = `${LEG_KIND_TEXTS[name.kind]} ${name.number}`;
  return raceNumber === undefined ? text : `${text} of race ${raceNumber}`;
}

function describeLegSpeeds(leg: CoachLeg): string {
  return `On ${formatLegName(leg)}, ${POINT_OF_SAIL_TEXTS[leg.type]}, you averaged ${formatSpeeds(leg)}.`;
}

function describeLeg(leg: CoachLeg): string {
  return joinSentences([
    describeLegSpeeds(leg),
    leg.shiftGainM !== null && `You ${formatGain(leg.shiftGainM, 'wind shifts')}.`,
    leg.currentGainM !== null && `You ${formatGain(leg.currentGainM, 'the modelled current')}.`,
  ]);
}

/** `noun` is a match of `NOUN_PATTERN`. */
function listRacingLegs(legs: CoachLeg[], noun: string): CoachLeg[] {
  return legs
    .filter(({ durationS }) => durationS >= MIN_RACING_LEG_DURATION_S)
    .filter(({ type }) => noun === 'leg' || type === LEG_TYPES_BY_NOUN[noun]);
}

function findReferencedLeg(
  legs: CoachLeg[],
  [, digits, ordinal, noun]: string[],
): CoachLeg | undefined {
  if (digits) return legs.find(({ number }) => number === Number(digits));
  return listRacingLegs(legs, noun).at(INDICES_BY_ORDINAL[ordinal] ?? parseInt(ordinal, 10) - 1);
}

/** Returns null unless at least two of `legs` have a value for `key`. */
function describeRanking(
  legs: CoachLeg[],
  key: 'pctPolar' | 'vmgKn',
  basis: string,
): string | null {
  const rankedLegs = legs
    .filter((leg) => leg[key] !== null)
    .sort((a, b) => (b[key] ?? 0) - (a[key] ?? 0));
  if (rankedLegs.length < 2) return null;
  const [best, worst] = [rankedLegs[0], rankedLegs[rankedLegs.length - 1]];
  return joinSentences([
    `Comparing ${rankedLegs.length} ${basis}, ${formatLegName(best)} was your best and ${formatLegName(worst)} your worst.`,
    describeLegSpeeds(best),
    describeLegSpeeds(worst),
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

  const noun = question.toLowerCase().match(LEG_RANKING_PATTERN)?.[1] ?? 'leg';
  // VMG compares only legs on one point of sail.
  const vmgNoun = noun === 'leg' ? 'upwind' : LEG_TYPES_BY_NOUN[noun];
  return [
    describeRanking(listRacingLegs(legs, noun), 'pctPolar', 'legs against your polar') ??
      describeRanking(listRacingLegs(legs, vmgNoun), 'vmgKn', `${vmgNoun} legs by VMG`) ??
      'I cannot rank your legs. It takes two beats or runs, or two legs with a wind speed and a polar.',
  ];
}

export function describeShiftGains({ legs }: CoachStatistics): string {
  const measuredLegs = legs.filter(({ shiftGainM }) => shiftGainM !== null);
  if (measuredLegs.length === 0) return '';
  const gainM = measuredLegs.reduce((sumM, { shiftGainM }) => sumM + (shiftGainM ?? 0), 0);
  const legNames = joinPhrases(measuredLegs.map(formatLegName));
  return `You ${formatGain(gainM, 'wind shifts')} on ${legNames}.`;
}

export function describeOverstands({ legs }: CoachStatistics): string {
  const [furthest] = legs.toSorted((a, b) => (b.overstoodM ?? 0) - (a.overstoodM ?? 0));
  if (!furthest?.overstoodM) return '';
  return `Your widest approach to a mark began about ${formatMetres(furthest.overstoodM)} beyond the layline on ${formatLegName(furthest)}.`;
}
