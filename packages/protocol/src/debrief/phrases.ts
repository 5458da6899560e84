import type { Cost, LegLabel, LossCause } from '@luffline/core';

import { formatQuantity, STORED_UNITS } from '../units';

export const CAUSE_NAMES: Record<LossCause, string> = {
  start: 'Start',
  speed: 'Speed',
  tacks: 'Tacks',
  gybes: 'Gybes',
  roundings: 'Roundings',
  overstanding: 'Overstanding',
  shifts: 'Shifts',
  distance: 'Distance',
};

/** Each begins a sentence. */
export const CAUSE_SUBJECTS: Record<LossCause, string> = {
  start: 'Starting',
  speed: 'Boat speed',
  tacks: 'Tacking',
  gybes: 'Gybing',
  roundings: 'Mark roundings',
  overstanding: 'Overstanding',
  shifts: 'Sailing the headed tack',
  distance: 'Extra distance',
};

/** Each follows "You gained 5 s". */
export const GAIN_PHRASES: Record<LossCause, string> = {
  start: 'at the start',
  speed: 'on boat speed',
  tacks: 'in your tacks',
  gybes: 'in your gybes',
  roundings: 'at the marks',
  overstanding: 'on the laylines',
  shifts: 'by sailing the lifted tack',
  distance: 'by sailing a shorter course',
};

const LEG_KIND_NAMES = { beat: 'Beat', reach: 'Reach', run: 'Run' };

/** Returns text such as `Beat 2` or `Beat 2, race 1`. */
export function formatLegLabel({ name, raceNumber }: Omit<LegLabel, 'index'>): string {
  const text = `${LEG_KIND_NAMES[name.kind]} ${name.number}`;
  return raceNumber === null ? text : `${text}, race ${raceNumber}`;
}

// Seconds and metres are the same in every choice of display units.

export function formatLostTime(lostS: number): string {
  return formatQuantity(Math.abs(lostS), 'seconds', STORED_UNITS);
}

export function formatLostDistance(lostM: number): string {
  return formatQuantity(Math.abs(lostM), 'metres', STORED_UNITS);
}

/** Returns the size of a loss or a gain, such as `31 s (54 m)`. */
export function formatCost({ lostM, lostS }: Cost): string {
  // Legs have different speeds, so a sum of gains and losses can differ in sign between the units.
  if (Math.sign(lostM) !== Math.sign(lostS)) return formatLostTime(lostS);
  return `${formatLostTime(lostS)} (${formatLostDistance(lostM)})`;
}
