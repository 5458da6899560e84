import { calculateDestination, type Position } from '@luffline/core';

import { ORIGIN } from './buildTrack';
import type { TestPhone } from './launchTestPhone';
import { playStraightTrack } from './recordTrack';

/** Returns a 100 m line whose pin is at `ORIGIN`. `bearingDeg` runs from the pin to the boat. */
export function buildLineEnds(bearingDeg = 90) {
  return { pin: ORIGIN, boatEnd: calculateDestination(ORIGIN, 100, bearingDeg) };
}

/** Returns the position `eastM` east and `southM` south of the pin. */
export function getPositionFromPin(eastM: number, southM: number) {
  return calculateDestination(calculateDestination(ORIGIN, eastM, 90), southM, 180);
}

/** Delivers a fix at `position`, one second later, and pings `end` there. GPS must be running. */
export function pingAt(phone: TestPhone, end: 'pin' | 'boatEnd', position: Position) {
  playStraightTrack(phone, 1, position);
  phone.services.start.line.pingEnd(end);
}

export function pingLine(phone: TestPhone, { pin, boatEnd } = buildLineEnds()) {
  pingAt(phone, 'pin', pin);
  pingAt(phone, 'boatEnd', boatEnd);
}
