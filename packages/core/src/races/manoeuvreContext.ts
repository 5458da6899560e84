import type { Manoeuvre, ManoeuvreContext, MeasuredTurn } from '../manoeuvres/types';
import { MINUTE_MS } from '../math';
import type { TimeRange } from '../track/types';
import { listRoundingRanges } from './measureRounding';
import type { ResolvedRace } from './types';

const PRE_START_DURATION_MS = 10 * MINUTE_MS;

function classifyContext(
  turn: MeasuredTurn,
  nextTurn: MeasuredTurn | undefined,
  races: ResolvedRace[],
  roundingRanges: TimeRange[],
): ManoeuvreContext {
  const { t } = turn;
  const race = races.find(({ gunT, finishT }) => t >= gunT && t <= finishT);
  if (!race && races.length > 0) {
    const isPreStart = races.some(({ gunT }) => t < gunT && gunT - t <= PRE_START_DURATION_MS);
    return isPreStart ? 'preStart' : 'outsideRace';
  }
  const changesPointOfSail = turn.distanceLostM === null;
  const isRounding = race
    ? roundingRanges.some(({ startT, endT }) => t >= startT && t <= endT)
    : changesPointOfSail;
  if (isRounding) return 'rounding';
  return turn.overlapsPrevious || nextTurn?.overlapsPrevious ? 'quickPair' : 'racing';
}

export function assignContexts(turns: MeasuredTurn[], races: ResolvedRace[]): Manoeuvre[] {
  const roundingRanges = races.flatMap(listRoundingRanges);
  return turns.map((turn, index) => ({
    ...turn,
    context: classifyContext(turn, turns.at(index + 1), races, roundingRanges),
  }));
}
