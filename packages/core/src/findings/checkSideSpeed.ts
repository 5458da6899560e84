import type { Beat } from '../legs/beats';
import { calculateMeanBy } from '../math';
import { calculateCloseHauledTwaDeg, type MeasuredTack } from '../wind/tacks';
import { TACK_SIDES, type TackSide } from '../wind/types';
import { calculateVmgKn } from '../wind/windAngles';
import { calculateBoardDistanceM, linkWorstBeat } from './beatTotals';
import { isSignificantlyPositive } from './significance';
import type { CheckResult, LinkedFinding } from './types';

const MIN_TACK_COUNT = 5;
const MIN_DIRECTION_COUNT = 2;
const MIN_SPEED_LOSS_FRACTION = 0.05;

function getSideSpeedKn({ fromSide, entry, exit }: MeasuredTack, side: TackSide): number {
  return (fromSide === side ? entry : exit).speedKn;
}

function groupByDirection(tacks: MeasuredTack[]): MeasuredTack[][] {
  return TACK_SIDES.map((side) => tacks.filter(({ fromSide }) => fromSide === side));
}

function findSlowSide(beats: Beat[], side: TackSide, otherSide: TackSide): LinkedFinding | null {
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

  const boards = beats.flatMap((beat) => beat.boards).filter((board) => board.side === side);
  const vmgLossKn = calculateVmgKn(otherSpeedKn - speedKn, calculateCloseHauledTwaDeg(tacks));
  const lostM = (calculateBoardDistanceM(boards) * vmgLossKn) / speedKn;
  return {
    finding: { kind: 'slowSide', side, tackCount: tacks.length, speedKn, otherSpeedKn, lostM },
    link: linkWorstBeat(beats, calculateLossKn),
  };
}

/** Compares the speeds just before and after each tack, which are sailed in similar wind. */
export function checkSideSpeed(beats: Beat[]): CheckResult {
  const tacks = beats.flatMap((beat) => beat.tacks);
  const hasEnoughTacks =
    tacks.length >= MIN_TACK_COUNT &&
    groupByDirection(tacks).every((group) => group.length >= MIN_DIRECTION_COUNT);
  if (!hasEnoughTacks) return 'insufficientData';
  return (
    findSlowSide(beats, 'port', 'starboard') ??
    findSlowSide(beats, 'starboard', 'port') ??
    'noFault'
  );
}
