import type { ServiceContext } from '../context';
import { createTrackPacker, type PackedTrack } from './trackPacker';

/** Fewer points have no distance, speed or line to show. */
const MIN_TRACK_POINT_COUNT = 2;

/**
 * Atomically finalizes the track and queues it for analysis. A session without a track is
 * removed instead. `packedTrack` is used only if it holds every stored point, which a late fix can
 * prevent.
 */
export function finishSession(
  { ports, repositories }: Pick<ServiceContext, 'ports' | 'repositories'>,
  sessionId: string,
  packedTrack?: PackedTrack,
): 'finished' | 'removed' {
  const { runTransaction, sessions, tracks } = repositories;
  return runTransaction(() => {
    const { chunks, pointCount, endT, hasCompassHeadings } =
      packedTrack?.pointCount === tracks.countPoints(sessionId)
        ? packedTrack
        : createTrackPacker(tracks.listPoints(sessionId)).getTrack();
    tracks.finalizeTrack(sessionId, chunks);
    if (pointCount < MIN_TRACK_POINT_COUNT) {
      sessions.deleteSession(sessionId, ports.clock.getTimeMs());
      sessions.purgeSession(sessionId);
      return 'removed';
    }
    sessions.updateSession(sessionId, {
      state: 'finished',
      endedAt: endT,
      headingSource: hasCompassHeadings ? 'compass' : 'course',
    });
    return 'finished';
  });
}
