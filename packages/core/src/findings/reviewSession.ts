import { measureBeats, type Beat } from '../legs/beats';
import { checkHeel } from './checkHeel';
import { checkLaylines } from './checkLaylines';
import { checkManoeuvres } from './checkManoeuvres';
import { checkPointing } from './checkPointing';
import { checkShifts } from './checkShifts';
import { checkSideSpeed } from './checkSideSpeed';
import { checkStarts } from './checkStarts';
import { confirmThroughWater } from './confirmThroughWater';
import {
  CHECK_NAMES,
  type CheckName,
  type CheckResult,
  type ReviewInput,
  type SessionReview,
} from './types';

/** A smaller loss is within the error of GPS positions. */
const MIN_LOST_M = 10;

function runChecks(input: ReviewInput): Record<CheckName, CheckResult> {
  const { analysis, polar, marineRecords = [] } = input;
  const { report, samples } = analysis;
  const { races, manoeuvres } = report;
  const beats = measureBeats({ ...report, samples });
  const checkAgainstPolar = (checkedBeats: Beat[]): CheckResult =>
    checkPointing(checkedBeats, polar, report.wind?.twsKn ?? null);
  return {
    tacks: checkManoeuvres(manoeuvres, 'tack'),
    gybes: checkManoeuvres(manoeuvres, 'gybe'),
    pointing: confirmThroughWater(checkAgainstPolar, beats, marineRecords),
    sideSpeed: confirmThroughWater(checkSideSpeed, beats, marineRecords),
    shifts: checkShifts(beats, report.shifts),
    laylines: checkLaylines(beats, report.laylines),
    start: checkStarts(races),
    heel: checkHeel(beats),
  };
}

/** Finds the faults that an analysed session gives clear evidence of, at most one for each check. */
export function reviewSession(input: ReviewInput): SessionReview {
  const results = runChecks(input);
  return {
    findings: Object.values(results)
      .filter((result) => typeof result === 'object')
      .filter(({ finding }) => finding.lostM >= MIN_LOST_M)
      .sort((a, b) => b.finding.lostM - a.finding.lostM),
    skippedChecks: CHECK_NAMES.filter((name) => results[name] === 'insufficientData'),
  };
}
