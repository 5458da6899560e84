import { median, sum } from 'simple-statistics';

import type {
  BoatResult,
  FleetRace,
  GainCause,
  GainReference,
  LegGain,
  LegPerformance,
} from './types';

function calculateMedianPerformance(legs: LegPerformance[]): LegPerformance {
  const calculateMedian = (key: keyof LegPerformance): number =>
    median(legs.map((leg) => leg[key]));
  return {
    durationS: calculateMedian('durationS'),
    startLossS: calculateMedian('startLossS'),
    manoeuvreLossS: calculateMedian('manoeuvreLossS'),
    sailedM: calculateMedian('sailedM'),
  };
}

function listReferenceLegs({ boats }: FleetRace, reference: GainReference): LegPerformance[] {
  if (reference === 'winner') return boats[0].legs;
  if (reference === 'median') {
    return boats[0].legs.map((_, index) =>
      calculateMedianPerformance(boats.flatMap(({ legs }) => legs.at(index) ?? [])),
    );
  }
  return boats.find(({ sessionId }) => sessionId === reference.sessionId)?.legs ?? [];
}

/**
 * Distance is valued at the reference's speed, and speed is the remainder. The values are whole
 * seconds, so that they add up as they are shown.
 */
function splitGain(leg: LegPerformance, reference: LegPerformance): LegGain {
  const calculateGainS = (getS: (performance: LegPerformance) => number): number =>
    Math.round(getS(reference)) - Math.round(getS(leg));
  const sailingS = reference.durationS - reference.startLossS - reference.manoeuvreLossS;
  const secondsPerM = reference.sailedM > 0 ? sailingS / reference.sailedM : 0;
  const gainS = calculateGainS(({ durationS }) => durationS);
  const start = calculateGainS(({ startLossS }) => startLossS);
  const manoeuvres = calculateGainS(({ manoeuvreLossS }) => manoeuvreLossS);
  const distance = calculateGainS(({ sailedM }) => sailedM * secondsPerM);
  const speed = gainS - start - manoeuvres - distance;
  return { gainS, gainsByCauseS: { start, manoeuvres, distance, speed } };
}

/** Returns a gain for each leg that both the boat and `reference` completed. */
export function calculateLegGains(
  race: FleetRace,
  sessionId: string,
  reference: GainReference,
): LegGain[] {
  const referenceLegs = listReferenceLegs(race, reference);
  return listReferenceLegs(race, { sessionId })
    .slice(0, referenceLegs.length)
    .map((leg, index) => splitGain(leg, referenceLegs[index]));
}

/** Excludes the boats that completed no leg, which add nothing to a median. */
export function listTimedBoats({ boats }: FleetRace): BoatResult[] {
  return boats.filter(({ legs }) => legs.length > 0);
}

/** The median of two boats would halve every gain, so each is compared with the other. */
export function getDefaultReference(race: FleetRace, sessionId: string): GainReference {
  const rivals = listTimedBoats(race).filter((boat) => boat.sessionId !== sessionId);
  return rivals.length === 1 ? { sessionId: rivals[0].sessionId } : 'median';
}

export function sumGains(gains: LegGain[]): LegGain {
  const sumCause = (cause: GainCause): number =>
    sum(gains.map((gain) => gain.gainsByCauseS[cause]));
  return {
    gainS: sum(gains.map(({ gainS }) => gainS)),
    gainsByCauseS: {
      start: sumCause('start'),
      manoeuvres: sumCause('manoeuvres'),
      distance: sumCause('distance'),
      speed: sumCause('speed'),
    },
  };
}
