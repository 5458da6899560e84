import { calculateMean } from '../math';
import type { Manoeuvre, ManoeuvreStatistics, ManoeuvreSummary, ManoeuvreType } from './types';

function calculateManoeuvreStatistics(manoeuvres: Manoeuvre[]): ManoeuvreStatistics {
  const gradedManoeuvres = manoeuvres.filter(({ grade }) => grade !== null);
  return {
    count: manoeuvres.length,
    avgSpeedKeptPct: calculateMean(gradedManoeuvres, ({ speedKeptPct }) => speedKeptPct),
    avgRecoveryS: calculateMean(gradedManoeuvres, ({ recoveryS }) => recoveryS),
    avgTurnAngleDeg: calculateMean(manoeuvres, ({ turnAngleDeg }) => turnAngleDeg),
    avgDistanceLostM: calculateMean(gradedManoeuvres, ({ distanceLostM }) => distanceLostM),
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
  const racingManoeuvres = manoeuvres.filter(({ context }) => context === 'racing');
  return {
    tack: summarizeBySide(racingManoeuvres.filter(({ type }) => type === 'tack')),
    gybe: summarizeBySide(racingManoeuvres.filter(({ type }) => type === 'gybe')),
  };
}
