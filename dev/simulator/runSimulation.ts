import { classifyTackSide, normalizeDeg } from '@luffline/core';

import { BOAT_END, calculateCourseWind, createCourseProjection, MARKS, PIN_END } from './course';
import { createDynamics, type AdvanceBoat } from './dynamics';
import { getPolarSpeedKn } from './polar';
import { createNormalSource } from './random';
import { createSensors } from './sensors';
import { createTactics, getPreStartTwaDeg, PRE_START_DURATION_S } from './tactics';
import type {
  BoatState,
  CoursePoint,
  CourseWind,
  MarkRounding,
  SimulationOptions,
  Simulation,
  TrueManoeuvre,
} from './types';

const DEFAULT_OPTIONS: SimulationOptions = {
  seed: 1,
  startT: Date.UTC(2026, 5, 13, 11),
  // Weymouth Bay.
  origin: { lat: 50.605, lon: -2.385 },
  twdDeg: 225,
  twsKn: 12,
  durationS: 2400,
  speedFactor: 0.96,
  faults: {},
};

/** Returns the states up to the gun, translated so that the last one is at `gunPoint`. */
function simulatePreStart(
  { twsKn, speedFactor }: SimulationOptions,
  winds: CourseWind[],
  advanceBoat: AdvanceBoat,
  gunPoint: CoursePoint,
): BoatState[] {
  const twaDeg = getPreStartTwaDeg(0, twsKn);
  const speedKn = getPolarSpeedKn(twsKn, twaDeg) * speedFactor;
  const states = [{ rightM: 0, upwindM: 0, twaDeg, speedKn }];
  for (let second = 1; second <= PRE_START_DURATION_S; second++) {
    states.push(advanceBoat(states[second - 1], getPreStartTwaDeg(second, twsKn), winds[second]));
  }
  const gunState = states[PRE_START_DURATION_S];
  return states.map((state) => ({
    ...state,
    rightM: state.rightM - gunState.rightM + gunPoint.rightM,
    upwindM: state.upwindM - gunState.upwindM + gunPoint.upwindM,
  }));
}

function listManoeuvres(states: BoatState[], startT: number): TrueManoeuvre[] {
  const manoeuvres: TrueManoeuvre[] = [];
  for (let second = 1; second < states.length; second++) {
    const fromSide = classifyTackSide(states[second - 1].twaDeg);
    if (classifyTackSide(states[second].twaDeg) === fromSide) continue;
    const type = Math.abs(states[second].twaDeg) < 90 ? 'tack' : 'gybe';
    manoeuvres.push({ type, t: startT + second * 1000, fromSide });
  }
  return manoeuvres;
}

/** Simulates a pre-start and laps of a windward-leeward race. Equal options give equal results. */
export function runSimulation(overrides: Partial<SimulationOptions> = {}): Simulation {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const { startT, twdDeg, twsKn, durationS } = options;
  const drawNormal = createNormalSource(options.seed);
  const advanceBoat = createDynamics(options, drawNormal);
  const decideSteering = createTactics(options);
  const winds = Array.from({ length: Math.max(durationS, PRE_START_DURATION_S + 1) }, (_, second) =>
    calculateCourseWind(startT + second * 1000, twsKn),
  );

  const gunPoint = options.gunPoint ?? { rightM: 40 + 8 * drawNormal(), upwindM: -3 };
  const states = simulatePreStart(options, winds, advanceBoat, gunPoint).slice(0, durationS);
  const roundings: MarkRounding[] = [];
  for (let second = states.length; second < durationS; second++) {
    const { targetTwaDeg, roundedMark } = decideSteering(states[second - 1], winds[second]);
    if (roundedMark) roundings.push({ mark: roundedMark, t: startT + second * 1000 });
    states.push(advanceBoat(states[second - 1], targetTwaDeg, winds[second]));
  }

  const projectPoint = createCourseProjection(options.origin, twdDeg);
  // A separate sequence keeps the noise independent of `durationS`.
  const readSensors = createSensors(twdDeg, projectPoint, createNormalSource(-options.seed - 1));
  return {
    trackPoints: states.map((state, second) =>
      readSensors(startT + second * 1000, state, winds[second]),
    ),
    trueWind: states.map((_, second) => ({
      t: startT + second * 1000,
      twdDeg: normalizeDeg(twdDeg + winds[second].shiftDeg),
      twsKn: winds[second].twsKn,
      source: 'observed',
    })),
    meanWind: { t: startT, twdDeg, twsKn, source: 'manual' },
    manoeuvres: listManoeuvres(states, startT),
    roundings,
    marks: { windward: projectPoint(MARKS.windward), leeward: projectPoint(MARKS.leeward) },
    startLine: { pin: projectPoint(PIN_END), boatEnd: projectPoint(BOAT_END) },
    gunT: startT + PRE_START_DURATION_S * 1000,
  };
}
