import {
  calculateLegDrift,
  clipTrack,
  getExitSide,
  selectLargestLosses,
  selectRaceReport,
  summarizeManoeuvres,
  summarizeMarine,
  type Leg,
  type Manoeuvre,
  type ManoeuvreStatistics,
  type ManoeuvreSummary,
  type PointOfSail,
  type RaceReport,
  type SailingStatistics,
  type SessionReport,
  type TimeRange,
} from '@luffline/core';
import {
  MAX_COACH_LEG_COUNT,
  MAX_COACH_MANOEUVRE_COUNT,
  MAX_COACH_RACE_COUNT,
  MAX_DEBRIEF_LIST_LENGTH,
  type CoachContext,
  type CoachLeg,
  type CoachManoeuvre,
  type CoachManoeuvreMeans,
  type CoachPeriod,
  type CoachSailing,
  type CoachStart,
} from '@luffline/protocol';

import type { CoachInput } from './coachInput';
import { selectFleetResults } from './selectFleetResults';

// Each field is copied by name, because the report's objects also hold positions and times.

type Statistics = CoachPeriod['statistics'];

function selectSailing(statistics: SailingStatistics, type: PointOfSail): CoachSailing {
  const { durationS, distanceNm, avgSog, avgVmg, avgPctPolar, avgTwaDeg, avgHeelDeg } = statistics;
  return {
    durationS,
    distanceNm,
    sogKn: avgSog,
    vmgKn: type === 'reach' || avgVmg === null ? null : Math.abs(avgVmg),
    pctPolar: avgPctPolar,
    twaDeg: avgTwaDeg,
    heelDeg: avgHeelDeg,
  };
}

function selectPointOfSail(report: SessionReport, type: PointOfSail): Statistics[PointOfSail] {
  const { both, port, starboard } = report.pointsOfSail[type];
  return {
    ...selectSailing(both, type),
    portDurationS: port.durationS,
    portSogKn: port.avgSog,
    portVmgKn: selectSailing(port, type).vmgKn,
    portTwaDeg: port.avgTwaDeg,
    starboardDurationS: starboard.durationS,
    starboardSogKn: starboard.avgSog,
    starboardVmgKn: selectSailing(starboard, type).vmgKn,
    starboardTwaDeg: starboard.avgTwaDeg,
    targetSpeedKn: both.targetSpeedKn,
    targetTwaDeg: both.targetTwaDeg,
    pctTargetVmg: both.pctTargetVmg,
  };
}

function selectManoeuvreMeans(statistics: ManoeuvreStatistics): CoachManoeuvreMeans {
  return {
    count: statistics.count,
    speedKeptPct: statistics.avgSpeedKeptPct,
    recoveryS: statistics.avgRecoveryS,
    turnAngleDeg: statistics.avgTurnAngleDeg,
    distanceLostM: statistics.avgDistanceLostM,
  };
}

function selectManoeuvreSummary(byFromSide: ManoeuvreSummary['tack']): Statistics['tacks'] {
  return {
    ...selectManoeuvreMeans(byFromSide.both),
    bySide: {
      port: selectManoeuvreMeans(byFromSide.starboard),
      starboard: selectManoeuvreMeans(byFromSide.port),
    },
  };
}

/** Selects the whole session if `race` is absent. */
function selectPeriod(input: CoachInput, race?: RaceReport): CoachPeriod {
  const report = selectRaceReport(input.report, race?.id);
  const { durationS, distanceNm, avgSogKn, maxSogKn, avgPctPolar } = report.totals;
  const { wind } = report;
  const { tack, gybe } = summarizeManoeuvres(report.manoeuvres);
  const marine = summarizeMarine(input.marineRecords, race?.timeRange);
  const debrief = input.getDebrief(report);
  return {
    statistics: {
      raceNumber: race?.number ?? null,
      durationS,
      distanceNm,
      avgSogKn,
      maxSogKn,
      avgPctPolar,
      upwind: selectPointOfSail(report, 'upwind'),
      reach: selectPointOfSail(report, 'reach'),
      downwind: selectPointOfSail(report, 'downwind'),
      tacks: selectManoeuvreSummary(tack),
      gybes: selectManoeuvreSummary(gybe),
    },
    conditions: {
      wind: wind && { twdDeg: wind.twdDeg, twsKn: wind.twsKn, source: wind.source },
      waveHeightM: marine?.meanWaveHeightM ?? null,
      currentSpeedKn: marine?.meanCurrentSpeedKn ?? null,
      currentDirDeg: marine?.currentDirDeg ?? null,
    },
    debrief: {
      ...debrief,
      legs: selectLargestLosses(debrief.legs, MAX_DEBRIEF_LIST_LENGTH),
      observations: debrief.observations.slice(0, MAX_DEBRIEF_LIST_LENGTH),
    },
    result: selectFleetResults(race, input).result,
  };
}

function selectEndMark(leg: Leg, race?: RaceReport): CoachLeg['mark'] {
  const mark = race?.marks.find(
    ({ t }) => race.legs.findLast(({ startT }) => startT < t)?.index === leg.index,
  );
  if (!mark) return null;
  const { number, rounding } = mark;
  return {
    number,
    rounding: rounding && {
      entrySpeedKn: rounding.entrySpeedKn,
      exitSpeedKn: rounding.exitSpeedKn,
      lostM: rounding.lostM,
    },
  };
}

function selectLeg(leg: Leg, input: CoachInput): CoachLeg {
  const { races, shifts, laylines, vertices } = input.report;
  const isForLeg = ({ legIndex }: { legIndex: number }): boolean => legIndex === leg.index;
  const race = races.find(({ number }) => number === leg.raceNumber);
  const indexInRace = race?.legs.findIndex(({ index }) => index === leg.index) ?? -1;
  const beatWind = shifts?.beats.find(isForLeg);
  const shiftsDeg = beatWind?.timeline.map(({ shiftDeg }) => shiftDeg) ?? [];
  const shiftGain = shifts?.legGains.find(isForLeg);
  const approach = laylines.find(isForLeg);
  return {
    number: leg.index + 1,
    name: leg.name,
    raceNumber: leg.raceNumber,
    type: leg.type,
    ...selectSailing(leg, leg.type),
    twsKn: leg.avgTwsKn,
    twdDeg: beatWind?.meanTwdDeg ?? null,
    shiftRangeDeg: shiftsDeg.length > 0 ? Math.max(...shiftsDeg) - Math.min(...shiftsDeg) : null,
    liftedTackPct: shiftGain?.liftedTackPct ?? null,
    shiftGainM: shiftGain?.gainM ?? null,
    currentGainM: calculateLegDrift(clipTrack(vertices, leg), input.marineRecords)?.gainM ?? null,
    overstoodM: approach?.overstoodM ?? null,
    approachSide: approach?.approachSide ?? null,
    mark: selectEndMark(leg, race),
    standing: selectFleetResults(race, input).standings[indexInRace] ?? null,
  };
}

function selectLongestLegs(input: CoachInput): CoachLeg[] {
  return [...input.report.legs]
    .sort((a, b) => b.durationS - a.durationS)
    .slice(0, MAX_COACH_LEG_COUNT)
    .sort((a, b) => a.index - b.index)
    .map((leg) => selectLeg(leg, input));
}

function selectManoeuvre(manoeuvre: Manoeuvre, { races, legs }: SessionReport): CoachManoeuvre {
  const includesTurn = ({ startT, endT }: TimeRange): boolean =>
    startT <= manoeuvre.t && manoeuvre.t <= endT;
  const leg = legs.find(includesTurn);
  return {
    type: manoeuvre.type,
    toSide: getExitSide(manoeuvre),
    context: manoeuvre.context,
    raceNumber: races.find(({ timeRange }) => includesTurn(timeRange))?.number ?? null,
    legNumber: leg ? leg.index + 1 : null,
    grade: manoeuvre.grade,
    entrySpeedKn: manoeuvre.entrySpeedKn,
    minSpeedKn: manoeuvre.minSpeedKn,
    speedKeptPct: manoeuvre.speedKeptPct,
    recoveryS: manoeuvre.recoveryS,
    turnAngleDeg: manoeuvre.turnAngleDeg,
    distanceLostM: manoeuvre.distanceLostM,
  };
}

function selectStarts(races: RaceReport[]): CoachStart[] {
  return races.flatMap(({ number, source, start }) => {
    if (!start) return [];
    const { sogKn, settledSogKn, line } = start;
    return {
      raceNumber: number,
      isGunEstimated: source === 'detected',
      sogKn,
      settledSogKn,
      line: line && {
        distanceM: line.distanceM,
        lateS: line.lateS,
        fractionFromPin: line.fractionFromPin,
        biasDeg: line.bias.biasDeg,
        favoured: line.bias.favoured,
      },
    };
  });
}

export function createCoachContext(input: CoachInput): CoachContext {
  const { report, hullType, units, selectedRaceId } = input;
  const races = report.races.slice(0, MAX_COACH_RACE_COUNT);
  const period = selectPeriod(input);
  return {
    ...period,
    statistics: {
      ...period.statistics,
      hullType,
      legCount: report.legs.length,
      legs: selectLongestLegs(input),
      starts: selectStarts(races),
    },
    races: races.map((race) => selectPeriod(input, race)),
    manoeuvres:
      report.manoeuvres.length > MAX_COACH_MANOEUVRE_COUNT
        ? null
        : report.manoeuvres.map((manoeuvre) => selectManoeuvre(manoeuvre, report)),
    selectedRaceNumber: report.races.find(({ id }) => id === selectedRaceId)?.number ?? null,
    units,
  };
}
