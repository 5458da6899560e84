import { median } from 'simple-statistics';

import type { Sample } from '../analysis/types';
import { calculateDestination, calculateDistanceAlongM, calculateDistanceM } from '../geometry';
import type { Manoeuvre } from '../manoeuvres/types';
import { sliceByTime } from '../track/timeSeries';
import { calculateSmoothedTwaDeg } from '../wind/smoothedTwa';
import { classifyPointOfSail } from '../wind/windAngles';
import type { Leg, MarkLaylines } from './types';

type Laylines = Pick<MarkLaylines, 'mark' | 'twdDeg' | 'twaDeg'>;
type Approach = Pick<MarkLaylines, 'approachSide' | 'overstoodM'>;

/** Returns how far `tack` is to windward of the layline of its new side. Negative is short of it. */
function calculateOffsetFromLaylineM(tack: Manoeuvre, { mark, twdDeg, twaDeg }: Laylines): number {
  const normalDeg = tack.fromSide === 'port' ? 90 - twaDeg : twaDeg - 90;
  return calculateDistanceAlongM(mark, tack, twdDeg + normalDeg);
}

function measureApproach(tacks: Manoeuvre[], laylines: Laylines): Approach {
  if (tacks.length === 0) return { approachSide: null, overstoodM: null };
  const outermost = tacks
    .map((tack) => ({
      fromSide: tack.fromSide,
      offsetM: calculateOffsetFromLaylineM(tack, laylines),
    }))
    .reduce((maximum, tack) => (tack.offsetM > maximum.offsetM ? tack : maximum));
  return {
    approachSide: outermost.fromSide === 'port' ? 'starboard' : 'port',
    overstoodM: Math.max(outermost.offsetM, 0),
  };
}

function isUpwind(twaDeg: number | null): twaDeg is number {
  return twaDeg !== null && classifyPointOfSail(twaDeg) === 'upwind';
}

function calculateMedianUpwindTwaDeg(samples: Sample[]): number | null {
  const anglesDeg: number[] = [];
  for (const { isSteady, twaDeg } of samples) {
    if (isSteady && isUpwind(twaDeg)) anglesDeg.push(Math.abs(twaDeg));
  }
  return anglesDeg.length > 0 ? median(anglesDeg) : null;
}

export function calculateLaylines(
  samples: Sample[],
  legs: Leg[],
  manoeuvres: Manoeuvre[],
): MarkLaylines[] {
  const twaDeg = calculateMedianUpwindTwaDeg(samples);
  if (twaDeg === null) return [];
  // Consecutive upwind legs are one beat that a gap divided.
  const beats = legs.filter(
    ({ type, index }) => type === 'upwind' && legs[index + 1]?.type !== 'upwind',
  );
  return beats.flatMap((leg) => {
    const legSamples = sliceByTime(samples, leg);
    // A short reach after the mark may have been merged into the leg.
    const end = legSamples.findLast((sample) => isUpwind(calculateSmoothedTwaDeg(sample)));
    if (!end || end.twdDeg === null) return [];
    const laylines = { mark: { lat: end.lat, lon: end.lon }, twdDeg: end.twdDeg, twaDeg };
    const lengthM = calculateDistanceM(legSamples[0], end);
    const ends = {
      port: calculateDestination(end, -lengthM, end.twdDeg + twaDeg),
      starboard: calculateDestination(end, -lengthM, end.twdDeg - twaDeg),
    };
    const tacks = sliceByTime(manoeuvres, leg).filter(({ type }) => type === 'tack');
    return [
      { legIndex: leg.index, t: end.t, ...laylines, ends, ...measureApproach(tacks, laylines) },
    ];
  });
}
