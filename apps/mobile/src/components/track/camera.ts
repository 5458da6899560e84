import { NO_ADJUSTMENT, type Adjustment } from './adjustment';
import { findPose, type BoatPath } from './boatPaths';
import type { Viewport } from './viewport';

/** What a worklet may capture of a viewport. The projection's functions are not worklets. */
export type ViewportFrame = Omit<Viewport, 'projection'>;

/** In screen points. It leaves room for names and tails. */
const CAMERA_PADDING = 56;
/** In projected units, which are close to metres. One boat is shown at this span. */
const MIN_SPAN = 240;

/** Returns the adjustment of the fitted viewport that frames `paths` at `t`, if there are any. */
export function calculateCameraAdjustment(
  paths: BoatPath[],
  t: number,
  fitted: ViewportFrame,
): Adjustment {
  'worklet';
  if (paths.length === 0) return NO_ADJUSTMENT;
  const poses = paths.map((path) => findPose(path, t));
  const fitAxis = (values: number[], length: number): { middle: number; scale: number } => {
    const min = Math.min(...values);
    const max = Math.max(...values);
    const usableLength = Math.max(length / 2, length - 2 * CAMERA_PADDING);
    return { middle: (min + max) / 2, scale: usableLength / Math.max(MIN_SPAN, max - min) };
  };
  const horizontal = fitAxis(
    poses.map(({ x }) => x),
    fitted.width,
  );
  const vertical = fitAxis(
    poses.map(({ y }) => y),
    fitted.height,
  );
  const scale = Math.min(horizontal.scale, vertical.scale);
  return {
    x: (fitted.center.x - horizontal.middle) * scale,
    y: (fitted.center.y - vertical.middle) * scale,
    zoom: scale / fitted.scale,
  };
}
