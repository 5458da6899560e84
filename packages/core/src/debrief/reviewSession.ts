import type { Beat } from '../legs/beats';
import type { PolarGrid } from '../polar/types';
import { listRoundingRanges } from '../races/measureRounding';
import type { RaceReport, SessionMeasurements } from '../report/types';
import { mapInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import type { TimeRange } from '../track/types';
import { CHECK_NAMES, type CheckName } from './causes';
import { checkHeel } from './findings/checkHeel';
import { checkManoeuvres } from './findings/checkManoeuvres';
import { checkPointing } from './findings/checkPointing';
import { checkShifts } from './findings/checkShifts';
import { checkSideSpeed } from './findings/checkSideSpeed';
import type { CheckResult } from './findings/types';
import { listShiftLosses, measureOverstandLoss } from './losses/beatLosses';
import { getManoeuvreRange, measureManoeuvreLosses } from './losses/manoeuvreLosses';
import { listRoundingLosses } from './losses/roundingLosses';
import { measureSpeedIntervals, type SpeedInterval } from './losses/speedIntervals';
import { listSpeedLosses, selectReferenceKind } from './losses/speedLosses';
import { isStartMeasurable, measureStartLosses } from './losses/startLosses';
import type { LossEvent, OwnReference, SessionReview } from './types';

/** A habit that costs less is within the error of GPS positions. */
const MIN_FINDING_LOST_M = 10;
/** A detected gun can be early and a finish late, and a boat slows on purpose outside its race. */
const DETECTED_GUN_MARGIN_MS = 60_000;
const FINISH_MARGIN_MS = 30_000;

interface ReviewInput extends SessionMeasurements {
  samples: Sample[];
  beats: Beat[];
  polar: PolarGrid | null;
}

function selectReference({ polar, totals, wind }: ReviewInput): OwnReference {
  return {
    kind: selectReferenceKind(polar, totals.avgPctPolar),
    hasLoggedWind: wind?.source === 'instrument' && wind.twsKn !== null,
  };
}

function listMarkAndLineRanges(race: RaceReport): TimeRange[] {
  const { source, gunT, finishT } = race;
  return [
    { startT: gunT, endT: source === 'detected' ? gunT + DETECTED_GUN_MARGIN_MS : gunT },
    ...listRoundingRanges(race),
    { startT: finishT - FINISH_MARGIN_MS, endT: finishT },
  ];
}

/**
 * Each second belongs to one cause, in this order: the start, a rounding, a tack or gybe, an
 * overstood approach, and straight sailing.
 */
function* measureLosses(
  input: ReviewInput,
  reference: OwnReference,
): Steps<{ events: LossEvent[]; speedIntervalsByLeg: SpeedInterval[][] }> {
  const { samples, races, legs, manoeuvres, laylines, beats } = input;
  const starts = races.flatMap((race) => measureStartLosses(race, samples));
  const raceRanges = [...starts, ...races.flatMap(listMarkAndLineRanges)];
  const overstands = laylines.flatMap((mark) => measureOverstandLoss(mark, input, beats) ?? []);
  const countedRanges = [
    ...raceRanges,
    ...manoeuvres.map((manoeuvre) => getManoeuvreRange(manoeuvre, samples)),
    ...overstands,
  ].sort((first, second) => first.startT - second.startT);
  const speedIntervalsByLeg = yield* mapInSteps(legs, (leg) =>
    measureSpeedIntervals(samples, leg, countedRanges, reference.hasLoggedWind),
  );
  const events = [
    ...starts,
    ...listRoundingLosses(races),
    ...measureManoeuvreLosses(input, raceRanges),
    ...overstands,
    ...legs.flatMap((leg, index) => listSpeedLosses(speedIntervalsByLeg[index], leg, reference)),
    ...listShiftLosses(input.shifts, legs),
  ].sort((first, second) => first.t - second.t);
  return { events, speedIntervalsByLeg };
}

function runChecks(input: ReviewInput): Record<CheckName, CheckResult> {
  const { races, manoeuvres, laylines, beats } = input;
  // The first three have losses and no habit, so they report only whether there was data.
  const checkData = (hasData: boolean): CheckResult => (hasData ? 'noFault' : 'insufficientData');
  return {
    start: checkData(races.some((race) => isStartMeasurable(race) && race.start?.line)),
    roundings: checkData(races.some(({ marks }) => marks.some(({ rounding }) => rounding))),
    laylines: checkData(races.length > 0 && laylines.some(({ overstoodM }) => overstoodM !== null)),
    tacks: checkManoeuvres(manoeuvres, 'tack'),
    gybes: checkManoeuvres(manoeuvres, 'gybe'),
    shifts: checkShifts(beats, input.shifts),
    pointing: checkPointing(beats, input.polar, input.wind?.twsKn ?? null),
    sideSpeed: checkSideSpeed(beats),
    heel: checkHeel(beats),
  };
}

/** Measures a session's losses, and tests it for habits. */
export function* reviewSession(
  input: ReviewInput,
): Steps<{ review: SessionReview; speedIntervalsByLeg: SpeedInterval[][] }> {
  const reference = selectReference(input);
  const results = runChecks(input);
  yield;
  const { events, speedIntervalsByLeg } = yield* measureLosses(input, reference);
  const review = {
    reference,
    events,
    findings: Object.values(results)
      .filter((result) => typeof result === 'object')
      .filter(({ lostM }) => lostM >= MIN_FINDING_LOST_M)
      .sort((first, second) => second.lostM - first.lostM),
    skippedChecks: CHECK_NAMES.filter((name) => results[name] === 'insufficientData'),
  };
  return { review, speedIntervalsByLeg };
}
