import type { TackSide } from '../wind/types';
import type { Manoeuvre } from './types';

/** Returns the tack that the boat is on after the turn. */
export function getExitSide({ fromSide }: Pick<Manoeuvre, 'fromSide'>): TackSide {
  return fromSide === 'port' ? 'starboard' : 'port';
}
