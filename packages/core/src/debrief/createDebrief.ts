import { findLeg } from '../legs/createLegs';
import type { Leg } from '../legs/types';
import { summarizeMarine } from '../marine/summarizeMarine';
import { CAUSES_BY_LOSS_KIND, FREE_LOSS_CAUSES, LOSS_CAUSES } from './causes';
import { listSideResults, measureSideLoss } from './courseSides';
import { isExplainedByCurrent } from './findings/checkPointing';
import type { Finding } from './findings/types';
import {
  listManoeuvreStrengths,
  listObservations,
  listRaceStrengths,
} from './strengthsAndObservations';
import { sumCosts } from './losses/costs';
import { coversEveryRace, listFleetLosses } from './losses/fleetLosses';
import { selectPractice, type RankedLosses } from './selectPractice';
import { rankLosses, selectCauseEvents, sortByLoss, sumByCause, sumByLeg } from './summarizeLosses';
import type {
  Debrief,
  DebriefOptions,
  DebriefWithEvents,
  FleetComparison,
  Loss,
  LossEvent,
  Observation,
  OwnReference,
  OwnTrackLosses,
  Reference,
  SessionReport,
  Strength,
} from './types';

export const MAX_STRENGTH_COUNT = 3;
/** With fewer losses against its fleet, a boat's debrief also has `ownTrack`. */
const MIN_FLEET_LOSS_COUNT = 2;

type Comparison = RankedLosses & { reference: Reference };

/** Whole seconds and metres make every displayed sum agree with its displayed parts. */
function roundEvent(event: LossEvent): LossEvent {
  const lostS = Math.round(event.lostS);
  const lostM = lostS === 0 ? 0 : Math.round(event.lostM);
  return { ...event, lostM, lostS, avoidableS: Math.round(event.avoidableS) };
}

function rankEvents(exactEvents: LossEvent[], legs: Leg[], reference: Reference): Comparison {
  const events = exactEvents.map(roundEvent);
  return { reference, events, losses: rankLosses(events, legs, reference) };
}

/** Returns null unless `fleet` covers every race of `report`. */
function rankFleetEvents(fleet: FleetComparison, report: SessionReport): Comparison | null {
  if (!coversEveryRace(fleet, report)) return null;
  const { basis, boatCount } = fleet;
  const events = fleet.legs.flatMap((fleetLeg) => listFleetLosses(fleetLeg, report.legs));
  return rankEvents(events, report.legs, { kind: 'fleet', basis, boatCount });
}

function selectOwnTrackLosses(
  ownLosses: Loss[],
  fleetLosses: Loss[],
  reference: OwnReference,
): OwnTrackLosses | null {
  if (fleetLosses.length >= MIN_FLEET_LOSS_COUNT) return null;
  const losses = ownLosses.filter(({ cause }) => fleetLosses.every((loss) => loss.cause !== cause));
  return losses.length > 0 ? { reference, losses } : null;
}

function selectFindings({ review, wind }: SessionReport, options: DebriefOptions): Finding[] {
  if (options.tier === 'free') return [];
  const marine = summarizeMarine(options.marineRecords ?? []);
  if (!marine || !wind) return review.findings;
  return review.findings.filter((finding) => !isExplainedByCurrent(finding, marine, wind.twdDeg));
}

/** Excludes the finding that is already shown as the practice. */
export function listOtherFindings({ findings, practice }: Debrief): Finding[] {
  return findings.filter(
    (finding) => practice?.source !== 'finding' || practice.finding !== finding,
  );
}

/** Excludes the beat that is already shown as the practice. */
export function listOtherObservations({ observations, practice }: Debrief): Observation[] {
  return observations.filter(
    (observation) => practice?.source !== 'courseSide' || practice.worstBeat !== observation,
  );
}

/** Builds the debrief of a session's report, or of one race's. It does not read the track. */
export function createDebrief(
  report: SessionReport,
  options: DebriefOptions = {},
): DebriefWithEvents {
  const isPro = options.tier !== 'free';
  const { review, legs } = report;
  const includedCauses = isPro ? LOSS_CAUSES : FREE_LOSS_CAUSES;
  const ownEvents = review.events.filter(
    ({ kind, legIndex }) =>
      includedCauses.includes(CAUSES_BY_LOSS_KIND[kind]) && findLeg(legs, legIndex),
  );
  const own = rankEvents(ownEvents, legs, review.reference);
  const fleet = isPro && options.fleet ? rankFleetEvents(options.fleet, report) : null;
  const { reference, losses, events: allEvents } = fleet ?? own;
  const gains = sumByCause(allEvents)
    .filter(({ lostS }) => lostS < 0)
    .reverse();
  // A cause that sums to 0 s stays in a fleet's legs, so that each equals its gain in the results.
  const events =
    fleet?.events ??
    [...losses, ...gains].flatMap(({ cause }) => selectCauseEvents(allEvents, cause));
  const findings = selectFindings(report, options);
  const fleetLegs = fleet && options.fleet ? options.fleet.legs : [];
  const unfavouredBeats = listSideResults('unfavouredSide', fleetLegs, legs);
  const sideLoss = measureSideLoss(unfavouredBeats, events);
  const strengths = [
    ...listSideResults('favouredSide', fleetLegs, legs),
    ...gains.map(({ cause, lostS }): Strength => ({ kind: 'gain', cause, gainS: -lostS })),
    ...(isPro ? listRaceStrengths(report) : []),
    ...listManoeuvreStrengths(report),
  ];
  // A fleet measures the start without a recorded gun or line.
  const skippedChecks = review.skippedChecks.filter((name) => !fleet || name !== 'start');
  return {
    events: sortByLoss(events),
    debrief: {
      reference,
      total: sumCosts(events),
      losses,
      ownTrack: fleet && selectOwnTrackLosses(own.losses, fleet.losses, review.reference),
      gains,
      legs: sumByLeg(events, legs),
      findings,
      strengths: strengths.slice(0, MAX_STRENGTH_COUNT),
      observations: isPro ? [...unfavouredBeats, ...listObservations(report, findings)] : [],
      practice: isPro ? selectPractice(own, fleet, sideLoss, findings) : null,
      skippedChecks: isPro ? skippedChecks : [],
    },
  };
}
