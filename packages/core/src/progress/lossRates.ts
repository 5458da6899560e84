import { sum } from 'simple-statistics';

import { LOSS_CAUSES, type LossCause } from '../debrief/causes';
import { sumCosts } from '../debrief/losses/costs';
import { isStartMeasurable } from '../debrief/losses/startLosses';
import { selectCauseEvents } from '../debrief/summarizeLosses';
import type { SessionReport } from '../debrief/types';
import { findLeg } from '../legs/createLegs';
import type { Leg } from '../legs/types';
import { HOUR_MS } from '../math';
import type { LossRates } from './types';

/** Divides each cause's loss on `legs` by its opportunities, so that days of any length compare. */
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
    speed: (sum(legs.map(({ durationS }) => durationS)) * 1000) / HOUR_MS,
    overstanding: raceLaylines.filter(
      ({ legIndex, overstoodM }) => overstoodM !== null && isIncluded(legIndex),
    ).length,
  };
  const ratesS: LossRates = {};
  for (const cause of LOSS_CAUSES) {
    const causeEvents = selectCauseEvents(events, cause);
    const count = opportunityCounts[cause] ?? causeEvents.length;
    if (count > 0) ratesS[cause] = Math.max(sumCosts(causeEvents).lostS / count, 0);
  }
  return ratesS;
}
