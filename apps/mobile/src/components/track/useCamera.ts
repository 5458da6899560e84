import { useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { Adjustment } from './adjustment';
import type { BoatPath } from './boatPaths';
import { calculateCameraAdjustment } from './camera';
import type { Playback } from './types';
import type { Viewport } from './viewport';

/** The adjustment that keeps the followed boats in view. The sailor's own is applied after it. */
export interface Camera {
  /** Changes with the choice of followed boats. */
  key: string;
  isFollowing: boolean;
  /** At the playback's `liveT`. */
  liveAdjustment: DerivedValue<Adjustment>;
  /** At the playback's `t`. */
  drawnAdjustment: Adjustment;
}

/** `paths` is indexed like the playback's tracks. Without a playback, the camera does not move. */
export function useCamera(
  { width, height, center, scale }: Viewport,
  paths: BoatPath[],
  playback: Playback | undefined,
): Camera {
  const { t = 0, liveT, followedIndices } = playback ?? {};
  const followedPaths = useMemo(
    () => followedIndices?.map((index) => paths[index]) ?? [],
    [followedIndices, paths],
  );
  const frame = useMemo(() => ({ width, height, center, scale }), [width, height, center, scale]);
  return {
    key: followedIndices?.join() ?? '',
    isFollowing: followedPaths.length > 0,
    liveAdjustment: useDerivedValue(() =>
      calculateCameraAdjustment(followedPaths, liveT?.get() ?? 0, frame),
    ),
    drawnAdjustment: calculateCameraAdjustment(followedPaths, t, frame),
  };
}
