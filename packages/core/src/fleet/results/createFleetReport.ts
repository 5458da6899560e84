import { median } from 'simple-statistics';

import {
  calculateBearingDeg,
  calculateDistanceAlongM,
  createLocalProjection,
  type Position,
} from '../../geometry';
import { findMaxBy, MINUTE_MS } from '../../math';
import { mapInSteps, type Steps } from '../../steps/runToCompletion';
import { sliceByTime } from '../../track/timeSeries';
import { calculateMeanWind } from '../../wind/meanWind';
import type { WindPoint } from '../../wind/types';
import { calculateMedianPoint } from '../path';
import type {
  BoatLeg,
  BoatResult,
  BoatStart,
  FleetLeg,
  FleetPlan,
  FleetRace,
  FleetReport,
  PlannedEntry,
} from '../types';
import { compareSides } from './beatSides';
import { measureSailedM, type MeasuredRace } from './measureMember';
import { inferStartLine, measureStart, MIN_LINE_BOAT_COUNT } from './startResults';

type Starter = PlannedEntry & MeasuredRace;

function calculateMedianPosition(positions: Position[]): Position {
  const { project, unproject } = createLocalProjection(positions[0]);
  return unproject(calculateMedianPoint(positions.map(project)));
}

function listGunPositions(starters: Starter[]): Position[] {
  return starters.map(({ legs }) => legs[0].start);
}

/** `furthestStarter` is a boat that completed the most legs. */
function createLegs(
  starters: Starter[],
  furthestStarter: Starter,
  windSeries: WindPoint[],
): FleetLeg[] {
  let from = calculateMedianPosition(listGunPositions(starters));
  const kinds = furthestStarter.race.legKinds?.slice(0, furthestStarter.legs.length) ?? [];
  return kinds.map((kind, index) => {
    const name = {
      kind,
      number: kinds.slice(0, index + 1).filter((other) => other === kind).length,
    };
    const boatLegs = starters.flatMap(({ legs }) => legs.at(index) ?? []);
    const ends = furthestStarter.race.marks.at(index)?.positions ?? boatLegs.map(({ end }) => end);
    const winds = sliceByTime(windSeries, {
      startT: Math.min(...boatLegs.map(({ startT }) => startT)) - MINUTE_MS / 2,
      endT: Math.max(...boatLegs.map(({ endT }) => endT)) + MINUTE_MS / 2,
    });
    const twdDeg = calculateMeanWind(winds).twdDeg ?? 0;
    const leg = { name, from, to: calculateMedianPosition(ends), twdDeg, sides: null };
    from = leg.to;
    return leg;
  });
}

/** `endTsByLeg` holds every boat's times, in ascending order. */
function createBoatLegs(
  { legs, gunT, startSamples }: Starter,
  start: BoatStart | null,
  fleetLegs: FleetLeg[],
  endTsByLeg: number[][],
): BoatLeg[] {
  const ranks = legs.map(({ endT }, index) => endTsByLeg[index].indexOf(endT) + 1);
  const lateS = Math.max(start?.lateS ?? 0, 0);
  const beforeLineM = measureSailedM(startSamples, { startT: gunT, endT: gunT + lateS * 1000 });
  return legs.map(
    ({ startT, endT, leg, meanPosition, sailedM, manoeuvreCount, manoeuvreLossS }, index) => {
      const { from, to } = fleetLegs[index];
      return {
        startT,
        endT,
        durationS: (endT - startT) / 1000,
        startLossS: index === 0 ? lateS : 0,
        manoeuvreLossS,
        sailedM: index === 0 ? sailedM - beforeLineM : sailedM,
        rank: ranks[index],
        gapS: (endT - endTsByLeg[index][0]) / 1000,
        rankGain: index === 0 ? null : ranks[index - 1] - ranks[index],
        distanceNm: leg?.distanceNm ?? 0,
        avgSogKn: leg?.avgSog ?? null,
        avgVmgKn: leg?.avgVmg ?? null,
        manoeuvreCount,
        lateralOffsetM: calculateDistanceAlongM(
          from,
          meanPosition,
          calculateBearingDeg(from, to) + 90,
        ),
      };
    },
  );
}

function compareResults(first: BoatResult, second: BoatResult): number {
  const getEndT = ({ legs }: BoatResult): number => legs[legs.length - 1].endT;
  return second.legs.length - first.legs.length || getEndT(first) - getEndT(second);
}

/** A leg of unknown distance takes the other boats' median, so that it gains or loses none. */
function fillDistances(starter: Starter, starters: Starter[]): Starter {
  const legs = starter.legs.map((measured, index) => {
    if (measured.sailedM > 0) return measured;
    const distancesM = starters
      .map((other) => other.legs.at(index)?.sailedM ?? 0)
      .filter((sailedM) => sailedM > 0);
    return distancesM.length > 0 ? { ...measured, sailedM: median(distancesM) } : measured;
  });
  return { ...starter, legs };
}

function* createRace(starters: Starter[], windSeries: WindPoint[]): Steps<FleetRace> {
  const furthestStarter = findMaxBy(starters, ({ legs }) => legs.length);
  const { number, source, gunT, marks, line: placedLine } = furthestStarter.race;
  const legs = createLegs(starters, furthestStarter, windSeries);
  const line = placedLine ?? inferStartLine(listGunPositions(starters), legs[0]);
  const areEndsKnown = placedLine !== null || starters.length >= MIN_LINE_BOAT_COUNT;
  const endTsByLeg = legs.map((_, index) =>
    starters
      .flatMap((starter) => starter.legs.at(index)?.endT ?? [])
      .sort((first, second) => first - second),
  );
  const boats = yield* mapInSteps(starters, (starter): BoatResult => {
    // An inferred line passes through the fleet's receivers, and not through its bows.
    const bowOffsetM = placedLine ? starter.bowOffsetM : 0;
    const start = measureStart({ ...starter, bowOffsetM }, line, areEndsKnown);
    const boatLegs = createBoatLegs(fillDistances(starter, starters), start, legs, endTsByLeg);
    const finish = starter.hasFinished ? boatLegs.at(-1) : undefined;
    return {
      sessionId: starter.sessionId,
      rank: finish?.rank ?? null,
      finishT: finish?.endT ?? null,
      gapS: finish?.gapS ?? null,
      start,
      legs: boatLegs,
    };
  });
  boats.sort(compareResults);
  const listBoatLegs = (index: number): (BoatLeg & { sessionId: string })[] =>
    boats.flatMap((boat) =>
      boat.legs[index] ? { ...boat.legs[index], sessionId: boat.sessionId } : [],
    );
  return {
    number,
    source,
    gunT,
    timeRange: { startT: gunT, endT: Math.max(...endTsByLeg.flat()) },
    line,
    isLineInferred: placedLine === null,
    marks: marks.map((mark) => ({ number: mark.number, positions: mark.positions })),
    legs: legs.map((leg, index) =>
      leg.name.kind === 'beat' ? { ...leg, sides: compareSides(listBoatLegs(index)) } : leg,
    ),
    boats,
  };
}

function createEmptyResult(sessionId: string): BoatResult {
  return { sessionId, rank: null, finishT: null, gapS: null, start: null, legs: [] };
}

/** `measuredRaces` holds the results of `measureMember` for all of the plan's sessions. */
export function* createFleetReport(
  plan: FleetPlan,
  measuredRaces: MeasuredRace[],
): Steps<FleetReport> {
  const races: FleetRace[] = [];
  for (const [raceIndex, entries] of plan.races.entries()) {
    const starters = entries.flatMap((entry) => {
      const measured = measuredRaces.find(
        ({ sessionId, gunT }) => sessionId === entry.sessionId && gunT === entry.race.gunT,
      );
      // The race of a boat that retired can end with a leg that it did not complete.
      const legs = measured?.legs.filter(({ endT }, index) => endT === entry.legEndTs[index]) ?? [];
      const hasFinished = entry.hasFinished && legs.length === entry.legEndTs.length;
      return measured && legs.length > 0 ? { ...entry, ...measured, legs, hasFinished } : [];
    });
    if (starters.length < 2) continue;
    const race = yield* createRace(starters, plan.windSeries);
    const retirements = plan.firstLegRetirementIds[raceIndex].map(createEmptyResult);
    races.push({ ...race, boats: [...race.boats, ...retirements] });
  }
  return { windSeries: plan.windSeries, races };
}
