import type { Leg } from '../../legs/types';
import { listRoundingRanges } from '../../races/measureRounding';
import type { RaceReport } from '../../report/types';
import type { LossKind } from '../causes';
import type { LossEvent } from '../types';
import { compareWithBetterHalf, type MeasuredEvent } from './costs';

function classifyRounding(leg: Leg, nextLeg: Leg | undefined): LossKind {
  if (leg.name.kind === 'beat') return 'windwardRounding';
  return nextLeg?.name.kind === 'beat' || leg.name.kind === 'run'
    ? 'leewardRounding'
    : 'wingRounding';
}

function listRoundings(race: RaceReport): MeasuredEvent[] {
  const { marks, legs } = race;
  const roundingRanges = listRoundingRanges(race);
  return legs.flatMap((leg, index) => {
    const mark = marks.find(({ t }) => t === leg.endT);
    if (!mark?.rounding) return [];
    const { lostM, lostS } = mark.rounding;
    const kind = classifyRounding(leg, legs.at(index + 1));
    const roundingRange = roundingRanges[marks.indexOf(mark)];
    return { kind, legIndex: leg.index, t: mark.t, ...roundingRange, lostM, lostS };
  });
}

/** A rounding belongs to the leg that ends at its mark. */
export function listRoundingLosses(races: RaceReport[]): LossEvent[] {
  return compareWithBetterHalf(races.flatMap(listRoundings));
}
