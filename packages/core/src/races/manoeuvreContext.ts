import type { Manoeuvre, ManoeuvreContext, MeasuredTurn } from '../manoeuvres/types';
import { MINUTE_MS } from '../math';
import { ROUNDING_WINDOW_S } from './measureRounding';
import type { ResolvedRace } from './types';

const PRE_START_DURATION_MS = 10 * MINUTE_MS;

function classifyContext(
  turn: MeasuredTurn,
  nextTurn: MeasuredTurn | undefined,
  races: ResolvedRace[],
): ManoeuvreContext {
  const { t } = turn;
  const race = races.find(({ gunT, finishT }) => t >= gunT && t <= finishT);
  if (!race && races.length > 0) {
    const isPreStart = races.some(({ gunT }) => t < gunT && gunT - t <= PRE_START_DURATION_MS);
    return isPreStart ? 'preStart' : 'outsideRace';
  }
  const changesPointOfSail = turn.distanceLostM === null;
  const isRounding = race
    ? race.marks.some((mark) => Math.abs(mark.t - t) <= ROUNDING_WINDOW_S * 1000)
    : changesPointOfSail;
  if (isRounding) return 'rounding';
  return turn.overlapsPrevious || nextTurn?.overlapsPrevious ? 'quickPair' : 'racing';
}

export function assignContexts(turns: MeasuredTurn[], races: ResolvedRace[]): Manoeuvre[] {
  return turns.map((turn, index) => ({
    ...turn,
    context: classifyContext(turn, turns.at(index + 1), races),
  }));
}
