import type { Point } from './types';

/**
 * Returns the vertical offset that, applied to each of two handles, separates their touch targets.
 * `separation` is from the other handle to this one, in screen points.
 */
export function calculateHandleOffsetY(
  separation: Point,
  { width, height }: { width: number; height: number },
  defaultSign: -1 | 1,
): number {
  'worklet';
  const overlap = height - Math.abs(separation.y);
  if (overlap <= 0 || Math.abs(separation.x) >= width) return 0;
  return ((Math.sign(separation.y) || defaultSign) * overlap) / 2;
}
