import type { Observation, SideResult, Strength } from '@luffline/core';

import { formatCount, formatPercent } from '../coach/quantities';
import { formatQuantity, type DisplayUnits } from '../units';
import { formatLegLabel, formatLostDistance, formatLostTime, GAIN_PHRASES } from './phrases';

function formatGun(raceNumber: number | null): string {
  return raceNumber === null ? 'the gun' : `the gun of race ${raceNumber}`;
}

function formatShare(
  { count, totalCount }: { count: number; totalCount: number },
  noun: string,
): string {
  if (totalCount === 1) return `your one ${noun}`;
  if (count === totalCount) return count === 2 ? `both ${noun}s` : `all ${count} ${noun}s`;
  return `${count} of ${formatCount(totalCount, noun)}`;
}

export function describeSideResult({ leg, side, gainS }: SideResult<string>): string {
  const otherSide = side === 'left' ? 'right' : 'left';
  const outcome = gainS > 0 ? 'and it paid' : `but the ${otherSide} paid`;
  return `You went ${side} on ${formatLegLabel(leg)}, ${outcome} by ${formatLostTime(gainS)}.`;
}

export function describeStrength(strength: Strength, units: DisplayUnits): string {
  switch (strength.kind) {
    case 'favouredSide':
      return describeSideResult(strength);
    case 'gain':
      return `You gained ${formatLostTime(strength.gainS)} ${GAIN_PHRASES[strength.cause]}.`;
    case 'goodStart':
      return `You were on the line at ${formatGun(strength.raceNumber)}, doing ${formatQuantity(strength.sogKn, 'speed', units)}.`;
    case 'goodManoeuvres':
      return `You kept at least three quarters of your speed in ${formatShare(strength, strength.type)}.`;
    case 'bestManoeuvre':
      return `Your best ${strength.type}, on ${formatLegLabel(strength.leg)}, kept ${formatPercent(strength.speedKeptPct)} of your speed.`;
    case 'goodLaylines':
      return `You made ${formatShare(strength, 'layline call')} without overstanding.`;
    case 'cleanRoundings':
      return `You kept your speed through ${formatShare(strength, 'rounding')}.`;
  }
}

export function describeObservation(observation: Observation, units: DisplayUnits): string {
  if (observation.kind === 'unfavouredSide') return describeSideResult(observation);
  if (observation.kind === 'sideDifference') {
    const { slowSide, speedKn, otherSpeedKn } = observation;
    return `Upwind you were slower over the ground on ${slowSide}: ${formatQuantity(speedKn, 'speed', units)} against ${formatQuantity(otherSpeedKn, 'speed', units)}. Tide, waves or more wind on one tack can do that to every boat, so it is not counted as your loss.`;
  }
  const { raceNumber, distanceM } = observation;
  const distance = formatLostDistance(distanceM);
  return distanceM < 0
    ? `You were ${distance} over the line at ${formatGun(raceNumber)} and did not go back, which is scored OCS. If that is not what happened, correct the gun or the line on the Race tab.`
    : `You were ${distance} behind the line at ${formatGun(raceNumber)} and had not crossed it three minutes later. If that is not what happened, correct the gun or the line on the Race tab.`;
}
