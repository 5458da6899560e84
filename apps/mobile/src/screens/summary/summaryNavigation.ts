import type { Manoeuvre } from '@luffline/core';
import { router } from 'expo-router';

export function openManoeuvre(
  sessionId: string,
  manoeuvre: Pick<Manoeuvre, 't'>,
  raceId?: string,
): void {
  router.navigate({
    pathname: '/sessions/[sessionId]/manoeuvres/[t]',
    params: { sessionId, t: manoeuvre.t, raceId },
  });
}

/** Highlights a leg on Session Summary's map. `undefined` clears the selection. */
export function selectLeg(legIndex: number | undefined): void {
  router.setParams({ legIndex: legIndex?.toString() });
}

export function openReplay(sessionId: string, t: number, raceId?: string): void {
  router.navigate({ pathname: '/sessions/[sessionId]/replay', params: { sessionId, raceId, t } });
}
