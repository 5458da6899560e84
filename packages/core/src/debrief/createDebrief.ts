import type { SessionReport } from '../analysis/types';
import { findLeg } from '../legs/createLegs';
import { summarizeMarine } from '../marine/summarizeMarine';
import { findMaxBy } from '../math';
import { FREE_LOSS_CAUSES, getCheckName, LOSS_CAUSES } from './causes';
import { isExplainedByCurrent } from './findings/explainByCurrent';
import type { Finding } from './findings/types';
import { listManoeuvreStrengths, listObservations, listRaceStrengths } from './listRemarks';
import { sumCosts } from './losses/costs';
import { coversEveryRace, listFleetLosses } from './losses/fleetLosses';
import { createLoss, selectCauseEvents, sortByLoss, sumByCause, sumByLeg } from './summarizeLosses';
import type {
  Debrief,
  DebriefOptions,
  DebriefWithEvents,
  Loss,
  LossEvent,
  Practice,
  Reference,
  Strength,
} from './types';

export const MAX_STRENGTH_COUNT = 3;

function selectEvents(
  report: SessionReport,
  { fleet, tier }: DebriefOptions,
): { reference: Reference; events: LossEvent[] } {
  const { review, legs } = report;
  if (fleet && tier !== 'free' && coversEveryRace(fleet, report)) {
    return {
      reference: { kind: 'fleet', basis: fleet.basis, boatCount: fleet.boatCount },
      events: fleet.legs.flatMap((fleetLeg) => listFleetLosses(fleetLeg, legs)),
    };
  }
  const events = review.events.filter(({ legIndex }) => findLeg(legs, legIndex));
  return { reference: review.reference, events };
}

/** Whole seconds and metres make every displayed sum agree with its displayed parts. */
function roundEvent(event: LossEvent): LossEvent {
  const lostS = Math.round(event.lostS);
  return { ...event, lostM: lostS === 0 ? 0 : Math.round(event.lostM), lostS };
}

function selectFindings({ review, wind }: SessionReport, options: DebriefOptions): Finding[] {
  if (options.tier === 'free') return [];
  const marine = summarizeMarine(options.marineRecords ?? []);
  if (!marine || !wind) return review.findings;
  return review.findings.filter((finding) => !isExplainedByCurrent(finding, marine, wind.twdDeg));
}

/** The largest avoidable loss, unless a habit explains that loss or costs more than it. */
function selectPractice(losses: Loss[], findings: Finding[]): Practice | null {
  const loss = losses.length > 0 ? findMaxBy(losses, ({ avoidable }) => avoidable.lostS) : null;
  const finding = findings.find(
    (candidate) =>
      !loss || candidate.lostM > loss.avoidable.lostM || getCheckName(candidate) === loss.cause,
  );
  if (finding) return { source: 'finding', finding };
  return loss && { source: 'loss', kind: loss.parts[0].kind, avoidable: loss.avoidable };
}

/** Excludes the finding that is already shown as the practice. */
export function listOtherFindings({ findings, practice }: Debrief): Finding[] {
  return findings.filter(
    (finding) => practice?.source !== 'finding' || practice.finding !== finding,
  );
}

/** Builds the debrief of a session's report, or of one race's. It does not read the track. */
export function createDebrief(
  report: SessionReport,
  options: DebriefOptions = {},
): DebriefWithEvents {
  const isPro = options.tier !== 'free';
  const { reference, events: exactEvents } = selectEvents(report, options);
  const allEvents = exactEvents.map(roundEvent);
  const includedCauses = isPro ? LOSS_CAUSES : FREE_LOSS_CAUSES;
  const totals = sumByCause(allEvents).filter(({ cause }) => includedCauses.includes(cause));
  const losses = totals
    .filter(({ lostS }) => lostS > 0)
    .map((total) => createLoss(total, allEvents, report.legs));
  const gains = totals.filter(({ lostS }) => lostS < 0).reverse();
  const events = [...losses, ...gains].flatMap(({ cause }) => selectCauseEvents(allEvents, cause));
  const findings = selectFindings(report, options);
  const strengths = [
    ...gains.map(({ cause, lostS }): Strength => ({ kind: 'gain', cause, gainS: -lostS })),
    ...(isPro ? listRaceStrengths(report) : []),
    ...listManoeuvreStrengths(report),
  ];
  return {
    events: sortByLoss(events),
    debrief: {
      reference,
      total: sumCosts(events),
      losses,
      gains,
      legs: sumByLeg(events, report.legs),
      findings,
      strengths: strengths.slice(0, MAX_STRENGTH_COUNT),
      observations: isPro ? listObservations(report, findings) : [],
      practice: isPro ? selectPractice(losses, findings) : null,
      skippedChecks: isPro ? report.review.skippedChecks : [],
    },
  };
}
