import { sum } from 'simple-statistics';

import { METRES_PER_SECOND_PER_KN } from '../geometry';
import type { Beat, Board } from '../legs/beats';
import { findMaxBy } from '../math';
import type { MeasuredTack } from '../wind/tacks';
import type { FindingLink } from './types';

export function calculateBoardDistanceM(boards: Board[]): number {
  let distanceM = 0;
  for (const { samples } of boards) {
    for (const { sogKn, durationS } of samples) {
      distanceM += (sogKn ?? 0) * METRES_PER_SECOND_PER_KN * durationS;
    }
  }
  return distanceM;
}

/** Links to the beat whose tacks have the greatest total of `getSeverity`. */
export function linkWorstBeat(
  beats: Beat[],
  getSeverity: (tack: MeasuredTack) => number,
): FindingLink {
  const { legIndex } = findMaxBy(beats, ({ tacks }) => sum(tacks.map(getSeverity)));
  return { target: 'leg', legIndex };
}
