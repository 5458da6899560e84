import {
  calculateLegDrift,
  clipTrack,
  summarizeManoeuvres,
  type Leg,
  type ManoeuvreStatistics,
  type PointOfSail,
  type SailingStatistics,
  type SessionReport,
} from '@luffline/core';
import {
  MAX_COACH_LEG_COUNT,
  MAX_COACH_START_COUNT,
  type CoachContext,
  type CoachLeg,
  type CoachSpeeds,
  type CoachStatistics,
} from '@luffline/protocol';

import type { CoachInput } from './coachInput';

// Each field is copied by name, because the report's objects also hold positions and times.

function selectSpeeds(statistics: SailingStatistics, type: PointOfSail): CoachSpeeds {
  const { durationS, avgSog, avgVmg, avgPctPolar } = statistics;
  const vmgKn = type === 'reach' || avgVmg === null ? null : Math.abs(avgVmg);
  return { durationS, sogKn: avgSog, vmgKn, pctPolar: avgPctPolar };
}

function selectPointOfSail(report: SessionReport, type: PointOfSail): CoachStatistics[PointOfSail] {
  const { both, port, starboard } = report.pointsOfSail[type];
  return {
    ...selectSpeeds(both, type),
    portSogKn: port.avgSog,
    starboardSogKn: starboard.avgSog,
    twaDeg: both.avgTwaDeg,
    heelDeg: both.avgHeelDeg,
    targetSpeedKn: both.targetSpeedKn,
    targetTwaDeg: both.targetTwaDeg,
  };
}

function selectManoeuvreMeans(statistics: ManoeuvreStatistics): CoachStatistics['tacks'] {
  return {
    count: statistics.count,
    speedKeptPct: statistics.avgSpeedKeptPct,
    recoveryS: statistics.avgRecoveryS,
    distanceLostM: statistics.avgDistanceLostM,
  };
}

function selectLeg(leg: Leg, { analysis: { report }, marineRecords }: CoachInput): CoachLeg {
  const isForLeg = ({ legIndex }: { legIndex: number }): boolean => legIndex === leg.index;
  return {
    number: leg.index + 1,
    name: leg.name,
    ...(report.races.length > 1 && { raceNumber: leg.raceNumber ?? undefined }),
    type: leg.type,
    ...selectSpeeds(leg, leg.type),
    shiftGainM: report.shifts?.legGains.find(isForLeg)?.gainM ?? null,
    currentGainM: calculateLegDrift(clipTrack(report.vertices, leg), marineRecords)?.gainM ?? null,
    overstoodM: report.laylines.find(isForLeg)?.overstoodM ?? null,
  };
}

function selectLongestLegs(input: CoachInput): CoachLeg[] {
  return [...input.analysis.report.legs]
    .sort((a, b) => b.durationS - a.durationS)
    .slice(0, MAX_COACH_LEG_COUNT)
    .sort((a, b) => a.index - b.index)
    .map((leg) => selectLeg(leg, input));
}

function selectStarts(races: SessionReport['races']): CoachStatistics['starts'] {
  return races.slice(0, MAX_COACH_START_COUNT).flatMap(({ number, start }) => {
    if (!start) return [];
    const { sogKn, line } = start;
    return {
      raceNumber: number,
      sogKn,
      line: line && {
        distanceM: line.distanceM,
        biasDeg: line.bias.biasDeg,
        favoured: line.bias.favoured,
      },
    };
  });
}

function selectStatistics(input: CoachInput): CoachStatistics {
  const { raceNumber, hullType } = input;
  const { report } = input.analysis;
  const { durationS, distanceNm, avgSogKn, maxSogKn, avgPctPolar } = report.totals;
  const { tack, gybe } = summarizeManoeuvres(report.manoeuvres);
  return {
    hullType,
    raceNumber,
    durationS,
    distanceNm,
    avgSogKn,
    maxSogKn,
    avgPctPolar,
    liftedTackPct: report.shifts?.liftedTackPct ?? null,
    upwind: selectPointOfSail(report, 'upwind'),
    reach: selectPointOfSail(report, 'reach'),
    downwind: selectPointOfSail(report, 'downwind'),
    tacks: selectManoeuvreMeans(tack.both),
    gybes: selectManoeuvreMeans(gybe.both),
    legCount: report.legs.length,
    legs: selectLongestLegs(input),
    starts: selectStarts(report.races),
  };
}

function selectConditions({ analysis, marine }: CoachInput): CoachContext['conditions'] {
  const { wind, shifts } = analysis.report;
  const shiftsDeg = shifts?.timeline.flatMap(({ shiftDeg }) => shiftDeg ?? []) ?? [];
  return {
    wind: wind && { twdDeg: wind.twdDeg, twsKn: wind.twsKn, source: wind.source },
    shiftRangeDeg: shiftsDeg.length > 0 ? Math.max(...shiftsDeg) - Math.min(...shiftsDeg) : null,
    waveHeightM: marine?.meanWaveHeightM ?? null,
    currentSpeedKn: marine?.meanCurrentSpeedKn ?? null,
    currentDirDeg: marine?.currentDirDeg ?? null,
  };
}

export function createCoachContext(input: CoachInput): CoachContext {
  const { findings, skippedChecks } = input.debrief;
  return {
    statistics: selectStatistics(input),
    conditions: selectConditions(input),
    findings,
    skippedChecks,
  };
}
