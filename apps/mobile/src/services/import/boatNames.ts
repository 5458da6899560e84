import { DAY_MS } from '@luffline/core';

/** Longer than a regatta's lay day, and shorter than the time between two weekends. */
const MAX_EVENT_GAP_MS = 3 * DAY_MS;
const GENERIC_NAME =
  /^(?:boat|competitor|team|rival|track|activity|export|log)?[\s_#-]*(?:\d{0,2}|[a-z])$/i;

/** A name such as `Boat 1` or `track` identifies a boat only within one event. */
export function isGenericName(name: string): boolean {
  return GENERIC_NAME.test(name);
}

export function areInSameEvent(
  first: { startedAt: number },
  second: { startedAt: number },
): boolean {
  return Math.abs(first.startedAt - second.startedAt) <= MAX_EVENT_GAP_MS;
}
