import type { ServiceContext } from '../context';

/** Fewer points have no distance, speed or line to show. */
const MIN_TRACK_POINT_COUNT = 2;

/**
 * Atomically finalizes the track and queues it for analysis. A session without a track is
 * removed instead.
 */
export function finishSession(
  { ports, repositories }: Pick<ServiceContext, 'ports' | 'repositories'>,
  sessionId: string,
): 'finished' | 'removed' {
  const { runTransaction, sessions, tracks } = repositories;
  return runTransaction(() => {
    const points = tracks.finalizeTrack(sessionId);
    if (points.length < MIN_TRACK_POINT_COUNT) {
      sessions.deleteSession(sessionId, ports.clock.getTimeMs());
      sessions.purgeSession(sessionId);
      return 'removed';
    }
    const hasCompassHeadings = points.some(({ headingDeg, cogDeg }) => headingDeg !== cogDeg);
    sessions.updateSession(sessionId, {
      state: 'finished',
      endedAt: points[points.length - 1].t,
      headingSource: hasCompassHeadings ? 'compass' : 'course',
    });
    return 'finished';
  });
}
