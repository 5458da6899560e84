import type { Leg } from '../../legs/types';
import { ROUNDING_WINDOW_S } from '../../races/measureRounding';
import type { Mark } from '../../races/types';
import type { RaceReport } from '../../report/types';
import type { TimeRange } from '../../track/types';
import type { LossKind } from '../causes';
import type { LossEvent } from '../types';
import { compareWithBetterHalf, type MeasuredEvent } from './costs';

export function getRoundingRange({ t }: Mark): TimeRange {
  return { startT: t - ROUNDING_WINDOW_S * 1000, endT: t + ROUNDING_WINDOW_S * 1000 };
}

function classifyRounding(leg: Leg, nextLeg: Leg | undefined): LossKind {
  if (leg.name.kind === 'beat') return 'windwardRounding';
  return nextLeg?.name.kind === 'beat' || leg.name.kind === 'run'
    ? 'leewardRounding'
    : 'wingRounding';
}

function listRoundings({ marks, legs }: RaceReport): MeasuredEvent[] {
  return legs.flatMap((leg, index) => {
    const mark = marks.find(({ t }) => t === leg.endT);
    if (!mark?.rounding) return [];
    const { lostM, lostS } = mark.rounding;
    const kind = classifyRounding(leg, legs.at(index + 1));
    return { kind, legIndex: leg.index, t: mark.t, ...getRoundingRange(mark), lostM, lostS };
  });
}

/** A rounding belongs to the leg that ends at its mark. */
export function listRoundingLosses(races: RaceReport[]): LossEvent[] {
  return compareWithBetterHalf(races.flatMap(listRoundings));
}
