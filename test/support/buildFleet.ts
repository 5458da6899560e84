import {
  analyzeFleets,
  calculateDestination,
  type FleetMember,
  type FleetRace,
  type SessionInput,
} from '@luffline/core';

import { BEAT, changeSpeed, getTrackOffsetS, RUN, TWO_LAPS } from './buildRace';
import { buildTrack, NORTHERLY_WIND, ORIGIN, type TrackStep } from './buildTrack';

/** `BEAT` sailed on the left of the course, in place of the right. */
export const LEFT_BEAT = [...BEAT].reverse();

export function buildMember(
  sessionId: string,
  steps: TrackStep[],
  input: Partial<SessionInput> = {},
): FleetMember {
  return {
    sessionId,
    input: { trackPoints: buildTrack(steps), windRecords: NORTHERLY_WIND, polar: null, ...input },
  };
}

/** Rounds the marks at 300, 510 and 810 s. */
export function buildLeader(input?: Partial<SessionInput>): FleetMember {
  return buildMember('leader', TWO_LAPS, input);
}

/** Beats on the other side, and rounds the marks at 360, 612 and 972 s. */
export function buildFollower(input?: Partial<SessionInput>): FleetMember {
  return buildMember(
    'follower',
    changeSpeed([...LEFT_BEAT, ...RUN, ...LEFT_BEAT, ...RUN], 5),
    input,
  );
}

/** Sails the leader's course, `distanceM` to the east. */
export function buildNeighbour(distanceM: number): FleetMember {
  const origin = calculateDestination(ORIGIN, distanceM, 90);
  return buildMember('neighbour', TWO_LAPS, { trackPoints: buildTrack(TWO_LAPS, { origin }) });
}

export function analyzeFirstRace(members: FleetMember[]): FleetRace {
  return analyzeFleets(members)[0].report.races[0];
}

/** Returns the seconds into a built track at which the boat rounded each mark. */
export function listRoundingsS({ boats, marks }: FleetRace, sessionId: string): number[] {
  const legs = boats.find((boat) => boat.sessionId === sessionId)?.legs ?? [];
  return legs.slice(0, marks.length).map(({ endT }) => getTrackOffsetS(endT));
}

/** Matches a list of numbers, each to within 5. */
export function matchApproximately(values: number[]): unknown[] {
  return values.map((value) => expect.closeTo(value, -1));
}

/** The track of boat `boatIndex` in `buildFleetGpx`. The boats diverge from one start. */
export function buildFleetTrack(boatIndex: number) {
  return buildTrack([{ durationS: 300, headingDeg: 30 * boatIndex }]);
}

/** Returns a GPX file with one concurrent track for each of `boatNames`. */
export function buildFleetGpx(boatNames: string[], offsetMs = 0) {
  const tracks = boatNames.map((name, boatIndex) => {
    const points = buildFleetTrack(boatIndex).map(
      ({ t, lat, lon }) =>
        `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(t + offsetMs).toISOString()}</time></trkpt>`,
    );
    return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
  });
  return `<gpx version="1.1">${tracks.join('')}</gpx>`;
}
