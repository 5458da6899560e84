import { METRES_PER_SECOND_PER_KN } from '../../geometry';
import type { Board } from '../../legs/beats';

export function calculateBoardDistanceM(boards: Board[]): number {
  let distanceM = 0;
  for (const { samples } of boards) {
    for (const { sogKn, durationS } of samples) {
      distanceM += (sogKn ?? 0) * METRES_PER_SECOND_PER_KN * durationS;
    }
  }
  return distanceM;
}
