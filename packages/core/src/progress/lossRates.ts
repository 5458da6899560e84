import { sum } from 'simple-statistics';

import { LOSS_CAUSES, type LossCause } from '../debrief/causes';
import { sumCosts } from '../debrief/losses/costs';
import { calculateLostS, findLossPeriods, type RatedInterval } from '../debrief/losses/speedLosses';
import { isStartMeasurable } from '../debrief/losses/startLosses';
import { selectCauseEvents } from '../debrief/summarizeLosses';
import type { OwnReference, SessionReport } from '../debrief/types';
import { findLeg } from '../legs/createLegs';
import type { Leg } from '../legs/types';
import { HOUR_MS } from '../math';
import type { LossRates } from './types';

export interface RatedLeg extends Pick<Leg, 'raceNumber' | 'durationS'> {
  /** The band of its mean wind speed. */
  bandIndex: number | null;
  intervals: RatedInterval[];
}

/** Returns the seconds lost to boat speed in an hour of `legs`, or undefined if they took no time. */
export function calculateSpeedLossRateS(
  legs: RatedLeg[],
  referenceKind: OwnReference['kind'],
): LossRates['speed'] {
  const durationH = (sum(legs.map(({ durationS }) => durationS)) * 1000) / HOUR_MS;
  if (durationH === 0) return undefined;
  const periods = legs.flatMap((leg) => findLossPeriods(leg.intervals, leg, referenceKind));
  return sum(periods.map((period) => calculateLostS(period, referenceKind))) / durationH;
}

/**
 * Divides the loss of each cause on `legs` by its opportunities, so that days of any length
 * compare. It excludes `speed`, the only cause that depends on the polar.
 */
export function calculateLossRatesS(
  { review, races, laylines }: SessionReport,
  legs: Leg[],
): LossRates {
  const isIncluded = (legIndex: number): boolean => findLeg(legs, legIndex) !== null;
  const events = review.events.filter(({ legIndex }) => isIncluded(legIndex));
  const raceLaylines = races.length > 0 ? laylines : [];
  // The other causes have an event at each opportunity, whether or not it lost anything.
  const opportunityCounts: Partial<Record<LossCause, number>> = {
    start: races.filter((race) => isStartMeasurable(race) && isIncluded(race.legs[0].index)).length,
    overstanding: raceLaylines.filter(
      ({ legIndex, overstoodM }) => overstoodM !== null && isIncluded(legIndex),
    ).length,
  };
  const ratesS: LossRates = {};
  for (const cause of LOSS_CAUSES.filter((name) => name !== 'speed')) {
    const causeEvents = selectCauseEvents(events, cause);
    const opportunityCount = opportunityCounts[cause] ?? causeEvents.length;
    if (opportunityCount > 0)
      ratesS[cause] = Math.max(sumCosts(causeEvents).lostS / opportunityCount, 0);
  }
  return ratesS;
}
