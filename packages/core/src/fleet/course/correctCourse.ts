import type { LocalProjection } from '../../geometry';
import { MAX_CORRECTION_OFFSET_MS } from '../../races/resolveMarks';
import { findIndexAtOrAfter, findNearestByTime } from '../../track/timeSeries';
import { findGunPosition, findPathPosition, measureDistanceM } from '../path';
import { removeWaypoint } from './detectCourse';
import { createWaypoint, listPasses } from './passes';
import type { FleetBoat, Waypoint } from './types';

/** Applies the mark corrections of one boat's session, whose times are that boat's, to the course. */
export function correctCourse(
  course: Waypoint[],
  { path, input }: FleetBoat,
  gunT: number,
  { project }: LocalProjection,
): Waypoint[] {
  if (!input.markCorrections?.length) return course;
  const start = findGunPosition(path, gunT);
  const passes = listPasses(path, start, course);
  const endT = passes.at(-1)?.t ?? gunT;
  // A waypoint that the boat did not reach stays after every correction.
  let waypoints = course.map((waypoint, index) => ({
    ...waypoint,
    t: passes[index]?.t ?? Infinity,
  }));
  const uncorrectedMarks = waypoints.slice(0, -1);

  for (const { id, kind, t, positions } of input.markCorrections) {
    if (t <= gunT || t >= endT) continue;
    const replaced = kind === 'added' ? null : findNearestByTime(uncorrectedMarks, t);
    if (replaced && Math.abs(replaced.t - t) <= MAX_CORRECTION_OFFSET_MS) {
      waypoints = removeWaypoint(waypoints, replaced);
    }
    if (kind === 'removed' || positions.length === 0) continue;

    const index = findIndexAtOrAfter(waypoints, t);
    const position = findPathPosition(path, t);
    const from = index > 0 ? findPathPosition(path, waypoints[index - 1].t) : start;
    const next = waypoints[index];
    const fraction =
      (position.sailedM - from.sailedM) / (findPathPosition(path, next.t).sailedM - from.sailedM);
    const mark = createWaypoint(positions.map(project), next.legM * fraction);
    // The sailor may place a mark well away from the tracks.
    const offsetM = Math.min(...mark.buoys.map((buoy) => measureDistanceM(position, buoy)));
    next.legM -= mark.legM;
    waypoints.splice(index, 0, { ...mark, radiusM: mark.radiusM + offsetM, correctionId: id, t });
  }
  return waypoints;
}
