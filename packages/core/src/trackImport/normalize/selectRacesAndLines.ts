import { calculateDistanceM } from '../../geometry';
import { clampValue } from '../../math';
import type { LineEnds } from '../../start/types';
import type { TrackPoint } from '../../track/types';
import type { SessionDetails } from '../../trackExport/sessionDetails';
import type { FileContent } from '../fileContent';

/** Instruments retain the line of the last regatta, which the boat may never come near. */
const MAX_LINE_DISTANCE_M = 2000;
const MAX_LINE_COMPARISON_COUNT = 500;

/** Returns the file's races and lines that belong to the session of `points`. */
export function selectRacesAndLines(
  points: TrackPoint[],
  { races, startLines }: FileContent,
): Pick<SessionDetails, 'races' | 'startLines'> {
  const startT = points[0].t;
  const endT = points[points.length - 1].t;
  const stride = Math.ceil(points.length / MAX_LINE_COMPARISON_COUNT);

  function isNearTrack({ pin, boatEnd }: LineEnds): boolean {
    if (calculateDistanceM(pin, boatEnd) > 2 * MAX_LINE_DISTANCE_M) return false;
    for (let index = 0; index < points.length; index += stride) {
      if (calculateDistanceM(points[index], pin) <= MAX_LINE_DISTANCE_M) return true;
    }
    return false;
  }

  return {
    races: races
      .filter(({ gunT }) => gunT >= startT && gunT < endT)
      .map(({ gunT, finishT, sequenceStartT, line }) => ({
        gunT,
        finishT: finishT && Math.min(finishT, endT),
        sequenceStartT: sequenceStartT && clampValue(sequenceStartT, startT, gunT),
        line: line && isNearTrack(line) ? line : null,
      })),
    startLines: startLines
      .filter(({ t }, index) => t <= endT && (startLines[index + 1]?.t ?? Infinity) > startT)
      .filter(isNearTrack)
      .map((line) => ({ ...line, t: Math.max(line.t, startT) })),
  };
}
