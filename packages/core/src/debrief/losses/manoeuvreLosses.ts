import { sum } from 'simple-statistics';

import type { BeatInput } from '../../legs/beats';
import { calculateExpectedSpeedKn, sliceManoeuvre } from '../../manoeuvres/measureManoeuvre';
import type { Manoeuvre } from '../../manoeuvres/types';
import type { Sample } from '../../track/sample';
import { findRangeAt, getTrackRange, overlapsAny } from '../../track/timeRanges';
import { sliceByTime, splitRuns } from '../../track/timeSeries';
import type { TimeRange } from '../../track/types';
import type { LossEvent } from '../types';
import {
  compareWithBetterHalf,
  createCostFromMetres,
  createCostFromSeconds,
  type MeasuredEvent,
} from './costs';

const DOUBLE_KINDS = { tack: 'doubleTack', gybe: 'doubleGybe' } as const;

type RangedTurn = Manoeuvre & TimeRange;

/** From the start of the turn to the end of its recovery. */
export function getManoeuvreRange(manoeuvre: Manoeuvre, samples: Sample[]): TimeRange {
  const turnSamples = sliceManoeuvre(samples, manoeuvre);
  return getTrackRange(turnSamples);
}

/** The first of `samples` covers the time before the turn. */
function measureSpeedLossS(samples: Sample[], expectedKn: number): number {
  return sum(
    samples
      .slice(1)
      .map(
        ({ sogKn, durationS }) => Math.max(1 - (sogKn ?? expectedKn) / expectedKn, 0) * durationS,
      ),
  );
}

/**
 * Measures a quick pair of `turns` together, by the speed that they lost. It does the same for a single
 * turn whose metres are unknown, or whose fixes are too sparse for a grade.
 */
function measureTurns(turns: RangedTurn[], { samples, legs }: BeatInput): MeasuredEvent | null {
  const [{ type, t, startT, grade, distanceLostM, entrySpeedKn }] = turns;
  const leg = findRangeAt(legs, t);
  if (!leg) return null;
  const { endT, recoveryS } = turns[turns.length - 1];
  const turnSamples = sliceByTime(samples, { startT, endT });
  const expectedSpeedKn = calculateExpectedSpeedKn(turnSamples, entrySpeedKn, recoveryS);
  const isSingle = turns.length === 1;
  // A turn gains only when it meets a gust or a lift, which does not offset another turn's loss.
  const cost =
    isSingle && grade !== null && distanceLostM !== null
      ? createCostFromMetres(Math.max(distanceLostM, 0), leg)
      : createCostFromSeconds(measureSpeedLossS(turnSamples, expectedSpeedKn), leg);
  return {
    kind: isSingle ? type : DOUBLE_KINDS[type],
    legIndex: leg.index,
    t,
    startT,
    endT,
    ...cost,
  };
}

/**
 * Measures the tacks and gybes on open water. Turns that overlap one of `countedRanges` are part of
 * that start or rounding, and so is the other half of a double tack into a mark.
 */
export function measureManoeuvreLosses(input: BeatInput, countedRanges: TimeRange[]): LossEvent[] {
  const ranges = input.manoeuvres.map((turn) => getManoeuvreRange(turn, input.samples));
  const turns = input.manoeuvres.map((turn, index) => ({
    ...turn,
    startT: ranges[index].startT,
    endT: Math.min(ranges[index].endT, ranges.at(index + 1)?.startT ?? Infinity),
  }));
  const events = splitRuns(turns, (_previous, next) => !next.overlapsPrevious)
    .filter((run) => run.every(({ context }) => context === 'racing' || context === 'quickPair'))
    .flatMap((run) => measureTurns(run, input) ?? [])
    .filter((event) => !overlapsAny(event, countedRanges));
  const doubleEvents = events.filter(({ kind }) => kind !== 'tack' && kind !== 'gybe');
  return [
    ...compareWithBetterHalf(events.filter(({ kind }) => kind === 'tack')),
    ...compareWithBetterHalf(events.filter(({ kind }) => kind === 'gybe')),
    ...doubleEvents.map((event) => ({ ...event, avoidableS: event.lostS })),
  ];
}
