import {
  calculateComponents,
  classifyTackSide,
  METRES_PER_SECOND_PER_KN,
  normalizeSignedDeg,
} from '@luffline/core';

import { getPolarSpeedKn } from './polar';
import { createCorrelatedSource, type RandomSource } from './random';
import type { BoatState, CourseWind, SimulationFaults, SimulationOptions } from './types';

const TURN_RATE_DEG_PER_S = 11;
const SPEED_KEPT_DEVIATION = 0.045;

interface TurnProfile {
  /** The speed at the end of the turn, as a fraction of the entry speed. */
  speedKeptFraction: number;
  /** The time constant of the acceleration that follows. */
  responseTimeS: number;
}

const CLEAN_TACK: TurnProfile = { speedKeptFraction: 0.77, responseTimeS: 6 };
const SLOW_TACK: TurnProfile = { speedKeptFraction: 0.42, responseTimeS: 13 };
const GYBE: TurnProfile = { speedKeptFraction: 0.85, responseTimeS: 6 };

/** Returns the state one second after `boat`, which steers towards `targetTwaDeg`. */
export type AdvanceBoat = (boat: BoatState, targetTwaDeg: number, wind: CourseWind) => BoatState;

function selectTurnProfile(boat: BoatState, { slowTacksFrom }: SimulationFaults): TurnProfile {
  if (Math.abs(boat.twaDeg) > 90) return GYBE;
  return slowTacksFrom === 'both' || slowTacksFrom === classifyTackSide(boat.twaDeg)
    ? SLOW_TACK
    : CLEAN_TACK;
}

export function createDynamics(options: SimulationOptions, drawNormal: RandomSource): AdvanceBoat {
  const drawSteeringErrorDeg = createCorrelatedSource(drawNormal, 1.5, 8);
  const drawTrimError = createCorrelatedSource(drawNormal, 0.015, 30);
  let turnProfile = CLEAN_TACK;
  let turnRemainingS = 0;
  let turnLossKnPerS = 0;

  function startTurn(boat: BoatState, turnAngleDeg: number): void {
    turnProfile = selectTurnProfile(boat, options.faults);
    const speedKeptFraction = turnProfile.speedKeptFraction + drawNormal() * SPEED_KEPT_DEVIATION;
    turnRemainingS = Math.ceil(Math.abs(turnAngleDeg) / TURN_RATE_DEG_PER_S);
    turnLossKnPerS = (boat.speedKn * (1 - speedKeptFraction)) / turnRemainingS;
  }

  function advanceSpeedKn(boat: BoatState, wind: CourseWind): number {
    if (turnRemainingS > 0) {
      turnRemainingS--;
      return boat.speedKn - turnLossKnPerS;
    }
    const steadySpeedKn =
      getPolarSpeedKn(wind.twsKn, boat.twaDeg) * (options.speedFactor + drawTrimError());
    return boat.speedKn + (steadySpeedKn - boat.speedKn) / turnProfile.responseTimeS;
  }

  return (boat, targetTwaDeg, wind) => {
    const turnAngleDeg = normalizeSignedDeg(targetTwaDeg + drawSteeringErrorDeg() - boat.twaDeg);
    const changesSide = Math.sign(targetTwaDeg) !== Math.sign(boat.twaDeg);
    if (changesSide && turnRemainingS === 0) startTurn(boat, turnAngleDeg);

    const stepDeg = Math.sign(turnAngleDeg) * Math.min(Math.abs(turnAngleDeg), TURN_RATE_DEG_PER_S);
    const twaDeg = normalizeSignedDeg(boat.twaDeg + stepDeg);
    const speedKn = advanceSpeedKn(boat, wind);
    const distanceM = speedKn * METRES_PER_SECOND_PER_KN;
    const [rightStepM, upwindStepM] = calculateComponents(distanceM, twaDeg + wind.shiftDeg);
    return {
      rightM: boat.rightM + rightStepM,
      upwindM: boat.upwindM + upwindStepM,
      twaDeg,
      speedKn,
    };
  };
}
