import { calculateMean } from '../math';
import type { Manoeuvre, ManoeuvreStatistics, ManoeuvreSummary, ManoeuvreType } from './types';

function calculateManoeuvreStatistics(manoeuvres: Manoeuvre[]): ManoeuvreStatistics {
  return {
    count: manoeuvres.length,
    avgSpeedKeptPct: calculateMean(manoeuvres, ({ speedKeptPct }) => speedKeptPct),
    avgRecoveryS: calculateMean(manoeuvres, ({ recoveryS }) => recoveryS),
    avgTurnAngleDeg: calculateMean(manoeuvres, ({ turnAngleDeg }) => turnAngleDeg),
    avgDistanceLostM: calculateMean(manoeuvres, ({ distanceLostM }) => distanceLostM),
  };
}

function summarizeBySide(manoeuvres: Manoeuvre[]): ManoeuvreSummary[ManoeuvreType] {
  return {
    port: calculateManoeuvreStatistics(manoeuvres.filter(({ fromSide }) => fromSide === 'port')),
    starboard: calculateManoeuvreStatistics(
      manoeuvres.filter(({ fromSide }) => fromSide === 'starboard'),
    ),
    both: calculateManoeuvreStatistics(manoeuvres),
  };
}

export function summarizeManoeuvres(manoeuvres: readonly Manoeuvre[]): ManoeuvreSummary {
  return {
    tack: summarizeBySide(manoeuvres.filter(({ type }) => type === 'tack')),
    gybe: summarizeBySide(manoeuvres.filter(({ type }) => type === 'gybe')),
  };
}
