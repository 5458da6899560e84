import type { Beat, Board } from '../../legs/beats';
import { calculateCloseHauledTwaDeg, type MeasuredTack } from '../../manoeuvres/measureTack';
import { calculateMean, calculateMeanBy } from '../../math';
import { joinRuns } from '../../track/timeSeries';
import { TACK_SIDES, type TackSide } from '../../wind/types';
import { calculateVmgKn } from '../../wind/windAngles';
import { calculateBoardDistanceM } from './boardDistance';
import { isSignificantlyPositive } from './significance';
import type { CheckResult, Finding } from './types';

const MIN_TACK_COUNT = 5;
const MIN_DIRECTION_COUNT = 2;
const MIN_SPEED_LOSS_FRACTION = 0.05;

function getSideSpeedKn({ fromSide, entry, exit }: MeasuredTack, side: TackSide): number {
  return (fromSide === side ? entry : exit).speedKn;
}

function groupByDirection(tacks: MeasuredTack[]): MeasuredTack[][] {
  return TACK_SIDES.map((side) => tacks.filter(({ fromSide }) => fromSide === side));
}

function listBoards(beats: Beat[], side: TackSide): Board[] {
  return beats.flatMap((beat) => beat.boards).filter((board) => board.side === side);
}

function calculateMeanStwKn(boards: Board[]): number | null {
  return calculateMean(joinRuns(boards.map(({ samples }) => samples)), ({ stwKn }) => stwKn);
}

function findSlowSide(beats: Beat[], side: TackSide, otherSide: TackSide): Finding | null {
  const tacks = beats.flatMap((beat) => beat.tacks);
  const calculateLossKn = (tack: MeasuredTack): number =>
    getSideSpeedKn(tack, otherSide) - getSideSpeedKn(tack, side);
  const speedKn = calculateMeanBy(tacks, (tack) => getSideSpeedKn(tack, side));
  const otherSpeedKn = calculateMeanBy(tacks, (tack) => getSideSpeedKn(tack, otherSide));
  // A boat is slower after any tack, so the side must also be slower when the boat leaves it.
  const isSlowerInBothDirections = groupByDirection(tacks).every(
    (group) => calculateMeanBy(group, calculateLossKn) >= otherSpeedKn * MIN_SPEED_LOSS_FRACTION,
  );
  if (!isSlowerInBothDirections || !isSignificantlyPositive(tacks.map(calculateLossKn))) {
    return null;
  }

  const vmgLossKn = calculateVmgKn(otherSpeedKn - speedKn, calculateCloseHauledTwaDeg(tacks));
  const lostM = (calculateBoardDistanceM(listBoards(beats, side)) * vmgLossKn) / speedKn;
  return { kind: 'slowSide', side, tackCount: tacks.length, speedKn, otherSpeedKn, lostM };
}

/**
 * Compares the speeds just before and after each tack, which are sailed in similar wind. A current
 * makes one side slower over the ground, so the speed through the water must agree.
 */
export function checkSideSpeed(beats: Beat[]): CheckResult {
  const tacks = beats.flatMap((beat) => beat.tacks);
  const hasEnoughTacks =
    tacks.length >= MIN_TACK_COUNT &&
    groupByDirection(tacks).every((group) => group.length >= MIN_DIRECTION_COUNT);
  if (!hasEnoughTacks) return 'insufficientData';

  const [portKn, starboardKn] = TACK_SIDES.map((side) =>
    calculateMeanStwKn(listBoards(beats, side)),
  );
  if (portKn === null || starboardKn === null) return 'insufficientData';
  const lossFraction = Math.abs(portKn - starboardKn) / Math.max(portKn, starboardKn);
  if (lossFraction < MIN_SPEED_LOSS_FRACTION) return 'noFault';
  const finding =
    portKn < starboardKn
      ? findSlowSide(beats, 'port', 'starboard')
      : findSlowSide(beats, 'starboard', 'port');
  return finding ?? 'noFault';
}
