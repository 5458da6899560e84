import { isOverstood } from '../legs/laylines';
import { rankManoeuvres } from '../manoeuvres/rankManoeuvres';
import type { ManoeuvreType } from '../manoeuvres/types';
import type { PeriodSummary, RaceReport } from '../report/types';
import { findRangeAt } from '../track/timeRanges';
import type { Finding } from './findings/types';
import { sumCosts } from './losses/costs';
import { isStartMeasurable, LINE_TOLERANCE_M } from './losses/startLosses';
import { createLegLabel, selectCauseEvents } from './summarizeLosses';
import type { LossEvent, Observation, SessionReport, Strength } from './types';

/** A start or a rounding that lost less time is a strength. */
const MAX_CLEAN_LOSS_S = 2.5;
const MIN_SIDE_DIFFERENCE_FRACTION = 0.07;
const MIN_SIDE_DURATION_S = 120;

function getRaceNumber(race: RaceReport, { races }: SessionReport): number | null {
  return races.length > 1 ? race.number : null;
}

function listStartEvents({ gunT }: RaceReport, { review }: SessionReport): LossEvent[] {
  return selectCauseEvents(review.events, 'start').filter(({ t }) => t === gunT);
}

function findGoodStart(race: RaceReport, report: SessionReport): Strength | null {
  const { line, sogKn } = race.start ?? {};
  if (!isStartMeasurable(race) || !line || !sogKn) return null;
  const isGood =
    Math.abs(line.distanceM) <= LINE_TOLERANCE_M &&
    sumCosts(listStartEvents(race, report)).lostS < MAX_CLEAN_LOSS_S;
  return isGood ? { kind: 'goodStart', raceNumber: getRaceNumber(race, report), sogKn } : null;
}

/** Returns null unless at least two thirds of `outcomes`, and at least one, are true. */
function countSuccesses(outcomes: boolean[]): { count: number; totalCount: number } | null {
  const count = outcomes.filter(Boolean).length;
  return count > 0 && 3 * count >= 2 * outcomes.length
    ? { count, totalCount: outcomes.length }
    : null;
}

function findManoeuvreStrength(
  { manoeuvres, legs }: SessionReport,
  type: ManoeuvreType,
): Strength | null {
  const rankedTurns = rankManoeuvres(manoeuvres, type);
  const counts = countSuccesses(rankedTurns.map(({ grade }) => grade === 'A' || grade === 'B'));
  if (counts) return { kind: 'goodManoeuvres', type, ...counts };
  if (rankedTurns.length < 2) return null;
  const [{ t, speedKeptPct, grade }] = rankedTurns;
  if (grade === 'D' || grade === 'E') return null;
  const leg = findRangeAt(legs, t);
  return leg && { kind: 'bestManoeuvre', type, speedKeptPct, leg: createLegLabel(leg, legs) };
}

export function listManoeuvreStrengths(report: SessionReport): Strength[] {
  return [findManoeuvreStrength(report, 'tack'), findManoeuvreStrength(report, 'gybe')].filter(
    (strength) => strength !== null,
  );
}

export function listRaceStrengths(report: SessionReport): Strength[] {
  const { races, laylines } = report;
  if (races.length === 0) return [];
  const laylineCounts = countSuccesses(
    laylines.flatMap(({ overstoodM }) => (overstoodM === null ? [] : !isOverstood(overstoodM))),
  );
  const roundingCounts = countSuccesses(
    races
      .flatMap(({ marks }) => marks)
      .flatMap(({ rounding }) => (rounding ? rounding.lostS < MAX_CLEAN_LOSS_S : [])),
  );
  const strengths: (Strength | null)[] = [
    races.flatMap((race) => findGoodStart(race, report) ?? []).at(0) ?? null,
    roundingCounts && { kind: 'cleanRoundings', ...roundingCounts },
    laylineCounts && { kind: 'goodLaylines', ...laylineCounts },
  ];
  return strengths.filter((strength) => strength !== null);
}

/** The boat was away from the line at the gun, and the track shows no start after it. */
function findMissedLine(race: RaceReport, report: SessionReport): Observation | null {
  const distanceM = race.start?.line?.distanceM ?? 0;
  const hasStarted = listStartEvents(race, report).some(
    ({ kind }) => kind === 'lateStart' || kind === 'earlyStart',
  );
  if (!isStartMeasurable(race) || Math.abs(distanceM) <= LINE_TOLERANCE_M || hasStarted)
    return null;
  return { kind: 'missedLine', raceNumber: getRaceNumber(race, report), distanceM };
}

/** Uses the speeds of the Speed/VMG table. */
function findSideDifference({ pointsOfSail }: PeriodSummary): Observation | null {
  const { port, starboard } = pointsOfSail.upwind;
  if (port.avgSog === null || starboard.avgSog === null) return null;
  if (Math.min(port.durationS, starboard.durationS) < MIN_SIDE_DURATION_S) return null;
  const speedKn = Math.min(port.avgSog, starboard.avgSog);
  const otherSpeedKn = Math.max(port.avgSog, starboard.avgSog);
  if (speedKn > otherSpeedKn * (1 - MIN_SIDE_DIFFERENCE_FRACTION)) return null;
  const slowSide = speedKn === port.avgSog ? 'port' : 'starboard';
  return { kind: 'sideDifference', slowSide, speedKn, otherSpeedKn };
}

export function listObservations(report: SessionReport, findings: Finding[]): Observation[] {
  const hasSlowSide = findings.some(({ kind }) => kind === 'slowSide');
  const isOnlyOutsideRaces =
    report.races.length > 0 && !report.races.some(({ summary }) => findSideDifference(summary));
  return [
    ...report.races.map((race) => findMissedLine(race, report)),
    hasSlowSide || isOnlyOutsideRaces ? null : findSideDifference(report),
  ].filter((observation) => observation !== null);
}
