import { router } from 'expo-router';

/** A replay of a start begins this long before the gun. */
export const START_LEAD_IN_MS = 60_000;

/** The parameters of both fleet routes. */
export type FleetParams = {
  /** Any member of the fleet. */
  sessionId: string;
  /** Selects a race. Without it, the results are of the first, and a replay is of the whole day. */
  gunT?: string | number;
  /** The session that the race is seen from. */
  boat?: string;
  /** `median`, `winner` or a session id. */
  reference?: string;
};

export function openFleet(params: FleetParams): void {
  router.navigate({ pathname: '/sessions/[sessionId]/fleet', params });
}

/** Plays from `t`, and without it opens paused. */
export function openFleetReplay(params: FleetParams, t?: number): void {
  router.navigate({ pathname: '/sessions/[sessionId]/fleet/replay', params: { ...params, t } });
}
