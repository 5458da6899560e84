import { median } from 'simple-statistics';

import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  calculateSeparationDeg,
  normalizeDeg,
  RADIANS_PER_DEG,
} from '../geometry';
import { getExitSide } from '../manoeuvres/sideChanges';
import { calculateCloseHauledTwaDeg } from '../manoeuvres/measureTack';
import type { Manoeuvre } from '../manoeuvres/types';
import type { Mark } from '../races/types';
import type { Sample } from '../track/sample';
import { sliceByTime } from '../track/timeSeries';
import type { WindOrigin } from '../wind/types';
import { calculateSmoothedTwaDeg, calculateTwaDeg, classifyPointOfSail } from '../wind/windAngles';
import { listBeatTacks, type Beat, type BeatInput } from './beats';
import type { MarkLaylines } from './types';

/** A lower course gains little to windward: the boat tacked around the mark and began a reach. */
const MAX_APPROACH_TWA_DEG = 78;
/** The accuracy of `overstoodM`. A smaller offset adds no measurable speed, so may be a header. */
export const OVERSTAND_TOLERANCE_M = 40;
/** A header or an error in TWD also lowers the course, but only eased sheets add speed. */
const MIN_EASED_SPEED_RATIO = 1.05;

type Laylines = Pick<MarkLaylines, 'mark' | 'twdDeg' | 'twaDeg'>;
type Overstand = Pick<MarkLaylines, 'twdDeg' | 'approachSide' | 'overstoodM'>;

/** `offsetM` is the distance of the last tack beyond its layline. */
export function isOverstood(offsetM: number): boolean {
  return offsetM >= OVERSTAND_TOLERANCE_M;
}

/**
 * Returns how far below close-hauled the approach was, or null if the tacks cannot show it.
 * `defaultTwaDeg` is close-hauled on a beat without reference tacks.
 */
function measureExcessAngleDeg(
  { approach, referenceTacks }: Beat,
  defaultTwaDeg: number | null,
): number | null {
  const closeHauledTwaDeg =
    referenceTacks.length > 0 ? calculateCloseHauledTwaDeg(referenceTacks) : defaultTwaDeg;
  if (!approach || closeHauledTwaDeg === null) return null;
  const { tack, course } = approach;
  // The course must be low both just after the tack and on average to the mark.
  const meanAngleDeg = calculateSeparationDeg(tack.entry.headingDeg, course.headingDeg);
  const excessAngleDeg = Math.min(tack.turnAngleDeg, meanAngleDeg) - 2 * closeHauledTwaDeg;
  if (closeHauledTwaDeg + excessAngleDeg > MAX_APPROACH_TWA_DEG) return null;
  return Math.max(excessAngleDeg, 0);
}

/** The returned `twdDeg` is the wind in which `lastTack` is `overstoodM` beyond its layline. */
function measureOverstand(
  lastTack: Manoeuvre,
  { mark, twdDeg, twaDeg }: Laylines,
  beat: Beat | undefined,
  measuredAngleDeg: number | null,
): Overstand {
  const approachSide = getExitSide(lastTack);
  const twaSign = approachSide === 'port' ? 1 : -1;
  const bearingDeg = calculateBearingDeg(lastTack, mark);
  // Without other tacks to compare, both the entered wind and the tack's own angle must show it.
  const excessAngleDeg =
    measuredAngleDeg ??
    Math.min(
      twaSign * calculateTwaDeg(bearingDeg, twdDeg) - twaDeg,
      Math.max(lastTack.turnAngleDeg - 2 * twaDeg, 0),
    );
  const offsetM = calculateDistanceM(lastTack, mark) * Math.sin(excessAngleDeg * RADIANS_PER_DEG);
  const agreesWithSpeed =
    !isOverstood(offsetM) || (beat?.approach?.speedRatio ?? 0) >= MIN_EASED_SPEED_RATIO;
  return {
    twdDeg: normalizeDeg(bearingDeg - twaSign * (twaDeg + excessAngleDeg)),
    approachSide,
    overstoodM: agreesWithSpeed ? Math.max(offsetM, 0) : null,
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

function findMarkSample(legSamples: Sample[], approach?: Beat['approach']): Sample | undefined {
  // A short reach after the mark may have been merged into the leg.
  const lastUpwind = legSamples.findLast((sample) => isUpwind(calculateSmoothedTwaDeg(sample)));
  if (!lastUpwind || !approach) return lastUpwind;
  // An approach that is mostly outside the leg was low enough to be classified as a reach.
  return approach.course.t > lastUpwind.t ? approach.end : lastUpwind;
}

export function calculateLaylines(
  { samples, legs, manoeuvres }: BeatInput,
  beats: Beat[],
  marks: Mark[],
  { hasSeries }: WindOrigin,
): MarkLaylines[] {
  const twaDeg = calculateMedianUpwindTwaDeg(samples);
  if (twaDeg === null) return [];
  const beatsByLegIndex = new Map(beats.map((beat) => [beat.legIndex, beat]));
  // Outside a race, consecutive upwind legs are one beat that a gap divided.
  const markLegs = legs.filter(
    ({ type, index, raceNumber }) =>
      type === 'upwind' && (raceNumber !== null || legs[index + 1]?.type !== 'upwind'),
  );
  return markLegs.flatMap((leg) => {
    const beat = beatsByLegIndex.get(leg.index);
    // An error in a constant wind is also in `twaDeg`.
    const excessAngleDeg = beat ? measureExcessAngleDeg(beat, hasSeries ? twaDeg : null) : null;
    const legSamples = sliceByTime(samples, leg);
    const end =
      leg.raceNumber === null
        ? findMarkSample(legSamples, excessAngleDeg === null ? null : beat?.approach)
        : marks.find(({ t }) => t === leg.endT);
    const twdDeg = legSamples.at(-1)?.twdDeg ?? null;
    if (!end || twdDeg === null) return [];

    const mark = { lat: end.lat, lon: end.lon };
    const lastTack = listBeatTacks(manoeuvres, leg).at(-1);
    const overstand = lastTack
      ? measureOverstand(lastTack, { mark, twdDeg, twaDeg }, beat, excessAngleDeg)
      : { twdDeg, approachSide: null, overstoodM: null };
    const lengthM = calculateDistanceM(legSamples[0], mark);
    const ends = {
      port: calculateDestination(mark, -lengthM, overstand.twdDeg + twaDeg),
      starboard: calculateDestination(mark, -lengthM, overstand.twdDeg - twaDeg),
    };
    return { legIndex: leg.index, t: end.t, mark, twaDeg, ends, ...overstand };
  });
}
