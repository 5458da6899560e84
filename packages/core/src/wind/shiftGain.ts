import { calculateCircularMeanDeg, METRES_PER_SECOND_PER_KN } from '../geometry';
import type { Sample } from '../track/sample';
import type { ShiftGain } from './types';
import { calculateTwaDeg, calculateVmgKn } from './windAngles';

/** A smaller shift is neither a lift nor a header. */
const MIN_SHIFT_DEG = 2;

/** Measures the steady `samples` of one beat in their own `twdDeg`. Null if there are none. */
export function measureShiftGain(samples: Sample[]): ShiftGain | null {
  const steadySamples = samples.filter(({ isSteady }) => isSteady);
  const meanTwdDeg = calculateCircularMeanDeg(
    steadySamples.map(({ twdDeg }) => twdDeg).filter((twdDeg) => twdDeg !== null),
  );
  if (meanTwdDeg === null) return null;

  let gainM = 0;
  let liftedS = 0;
  let shiftedS = 0;
  for (const { headingDeg, twdDeg, sogKn, durationS } of steadySamples) {
    if (headingDeg === null || twdDeg === null || sogKn === null) continue;
    const twaDeg = calculateTwaDeg(headingDeg, twdDeg);
    const meanWindTwaDeg = calculateTwaDeg(headingDeg, meanTwdDeg);
    const gainKn = calculateVmgKn(sogKn, meanWindTwaDeg) - calculateVmgKn(sogKn, twaDeg);
    gainM += gainKn * METRES_PER_SECOND_PER_KN * durationS;
    const liftDeg = Math.abs(twaDeg) - Math.abs(meanWindTwaDeg);
    if (liftDeg >= MIN_SHIFT_DEG) liftedS += durationS;
    if (Math.abs(liftDeg) >= MIN_SHIFT_DEG) shiftedS += durationS;
  }
  return { gainM, liftedTackPct: shiftedS > 0 ? (100 * liftedS) / shiftedS : null, shiftedS };
}
