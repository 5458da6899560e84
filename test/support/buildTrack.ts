import {
  calculateDestination,
  interpolateDeg,
  METRES_PER_SECOND_PER_KN,
  normalizeDeg,
  normalizeSignedDeg,
  type Position,
  type TrackPoint,
  type TrackVertex,
  type WindRecord,
} from '@luffline/core';

export const START_T = Date.UTC(2026, 5, 13, 11);
export const ORIGIN: Position = { lat: 50.6, lon: -2.4 };
export const NORTHERLY_WIND: WindRecord[] = [
  { t: START_T, twdDeg: 0, twsKn: 10, source: 'manual' },
];

/** A period at one heading and speed. `speedKn` defaults to 6. */
export interface TrackStep {
  durationS: number;
  headingDeg: number;
  speedKn?: number;
  heelDeg?: number;
}

/** Returns one noise-free point for each second of `steps`. */
export function buildTrack(
  steps: TrackStep[],
  { startT = START_T, origin = ORIGIN } = {},
): TrackPoint[] {
  const trackPoints: TrackPoint[] = [];
  let position = origin;
  for (const { durationS, headingDeg, speedKn = 6, heelDeg = null } of steps) {
    for (let second = 0; second < durationS; second += 1) {
      trackPoints.push({
        t: startT + trackPoints.length * 1000,
        ...position,
        sogKn: speedKn,
        cogDeg: headingDeg,
        headingDeg,
        heelDeg,
        pitchDeg: null,
        accuracyM: 5,
        stwKn: null,
        twdDeg: null,
        twsKn: null,
        segmentIndex: 0,
      });
      position = calculateDestination(position, speedKn * METRES_PER_SECOND_PER_KN, headingDeg);
    }
  }
  return trackPoints;
}

/** Returns an 11 s turn at `speedKn`, which is halfway round 5 s after its first point. */
export function buildTurn(fromDeg: number, toDeg: number, speedKn = 4): TrackStep[] {
  return Array.from({ length: 11 }, (_, index) => ({
    durationS: 1,
    headingDeg: interpolateDeg(fromDeg, toDeg, (index + 1) / 12),
    speedKn,
  }));
}

/** Returns 60 s at `speedKn` on each of `headingsDeg`, joined by turns at `turnSpeedKn`. */
export function buildCourse(
  headingsDeg: number[],
  { speedKn = 6, turnSpeedKn = 4 } = {},
): TrackStep[] {
  return headingsDeg.flatMap((headingDeg, index) => [
    ...(index > 0 ? buildTurn(headingsDeg[index - 1], headingDeg, turnSpeedKn) : []),
    { durationS: 60, headingDeg, speedKn },
  ]);
}

/** Returns a beat into `NORTHERLY_WIND` that starts on starboard tack. */
export function buildBeat(tackCount: number): TrackStep[] {
  return buildCourse(Array.from({ length: tackCount + 1 }, (_, index) => (index % 2 ? 45 : 315)));
}

/** Returns one tack from starboard to port in `NORTHERLY_WIND`, head to wind at 65 s. */
export function buildTackTrack({ entrySpeedKn = 6, minSpeedKn = 4.8 } = {}): TrackPoint[] {
  return buildTrack(buildCourse([315, 45], { speedKn: entrySpeedKn, turnSpeedKn: minSpeedKn }));
}

/** Returns the points of a northerly beat with the wind that puts each heading at `twaDeg`. */
export function addLoggedWind(trackPoints: TrackPoint[], twaDeg = 45): TrackPoint[] {
  return trackPoints.map((point) => {
    const headingDeg = normalizeSignedDeg(point.headingDeg ?? 0);
    const isTurning = point.sogKn !== trackPoints[0].sogKn;
    const twdDeg = isTurning ? 0 : normalizeDeg(headingDeg - twaDeg * Math.sign(headingDeg));
    return { ...point, twdDeg };
  });
}

/** Returns the points as a GPX file with only positions and times would give them. */
export function removeVelocities(trackPoints: TrackPoint[]): TrackPoint[] {
  return trackPoints.map((point) => ({ ...point, sogKn: null, cogDeg: null, headingDeg: null }));
}

/** Ten metres of longitude at the equator. */
const LON_STEP_DEG = 10 / 111_319.49;

/** Returns vertices 1 s and 10 m apart, running east along the equator from longitude 0. */
export function buildVertices(overrides: Partial<TrackVertex>[]): TrackVertex[] {
  return overrides.map((override, index) => ({
    t: START_T + index * 1000,
    lat: 0,
    lon: index * LON_STEP_DEG,
    segmentIndex: 0,
    isSailing: true,
    sogKn: 6,
    pctPolar: null,
    ...override,
  }));
}
