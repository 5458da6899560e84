import type { Finding, ManoeuvreType } from '@luffline/core';

import {
  formatCount,
  formatDegrees,
  formatKnots,
  formatMetres,
  formatPercent,
  formatSeconds,
} from './quantities';

/** A loss is an estimate, so it is rounded to a multiple of this. */
const LOSS_STEP_M = 5;

interface FindingText {
  title: string;
  evidence: string;
  /** One thing to practise. */
  practice: string;
}

const TECHNIQUE_DRILLS: Record<ManoeuvreType, string> = {
  tack: 'Sail ten tacks a minute apart. Start each turn gently, come out a few degrees low with the sheets just eased, and trim on as the speed returns.',
  gybe: 'Sail ten gybes a minute apart. Turn only as fast as the sails can be brought across, and come out a little high until the speed returns.',
};

export function formatLoss({ lostM }: Finding): string {
  return formatMetres(Math.round(lostM / LOSS_STEP_M) * LOSS_STEP_M);
}

/** The wording of each finding, which the app shows and the server quotes. */
export function describeFinding(finding: Finding): FindingText {
  switch (finding.kind) {
    case 'slowManoeuvres':
      return {
        title: `Slow ${finding.type}s`,
        evidence: `${formatCount(finding.count, finding.type)} graded E. On average they kept ${formatPercent(finding.speedKeptPct)} of your speed and took ${formatSeconds(finding.recoveryS)} to recover.`,
        practice: TECHNIQUE_DRILLS[finding.type],
      };
    case 'slowDirection':
      return {
        title: `Slow ${finding.type}s to ${finding.toSide}`,
        evidence: `Your ${formatCount(finding.count, finding.type)} to ${finding.toSide} kept ${formatPercent(finding.speedKeptPct)} of your speed, against ${formatPercent(finding.otherSpeedKeptPct)} the other way.`,
        practice: `Sail five ${finding.type}s each way, talking through feet, hands and helm. Find what differs going to ${finding.toSide}, and copy your good side.`,
      };
    case 'slowOutliers':
      return {
        title: formatCount(finding.count, `costly ${finding.type}`),
        evidence: `${finding.count === 1 ? 'It' : 'They'} kept ${formatPercent(finding.speedKeptPct)} of your speed, against ${formatPercent(finding.otherSpeedKeptPct)} in your other ${finding.type}s.`,
        practice: `Have someone call ${finding.type}s without warning, until a hurried one is as smooth as a planned one.`,
      };
    case 'sailingLow':
      return {
        title: 'Sailing low upwind',
        evidence: `Measured across ${formatCount(finding.tackCount, 'tack')}, you sailed ${formatDegrees(finding.twaDeg)} off the wind, leeway included. Your polar’s best angle is ${formatDegrees(finding.targetTwaDeg)}.`,
        practice:
          'From full speed, sheet on and come up a degree at a time until the speed starts to fall. Mark the sheets just before that point.',
      };
    case 'pinching':
      return {
        title: 'Pinching upwind',
        evidence: `Measured across ${formatCount(finding.tackCount, 'tack')}, you sailed ${formatDegrees(finding.twaDeg)} off the wind and fell short of target VMG. Your polar’s best angle is ${formatDegrees(finding.targetTwaDeg)}.`,
        practice:
          'Sail a whole beat to target speed. Whenever you drop below it, ease a little and bear away until it comes back.',
      };
    case 'slowSide':
      return {
        title: `Slower on ${finding.side} tack`,
        evidence: `Either side of ${formatCount(finding.tackCount, 'tack')} you made ${formatKnots(finding.speedKn)} on ${finding.side} and ${formatKnots(finding.otherSpeedKn)} on the other tack. Tide or waves across the course can also do this.`,
        practice:
          'Check that the mast is centred and the leads match, then sail two minutes on each tack with the sheets on the same marks.',
      };
    case 'headedTack':
      return {
        title: 'Sailing the headed tack',
        evidence: `Going into ${formatCount(finding.tackCount, 'tack')} you were on average ${formatDegrees(finding.liftDeg)} above your usual course, so you were tacking out of lifts.`,
        practice:
          'Note your average heading on each tack before the start. Stay on when you are above it, and tack when you are 5° below it.',
      };
    case 'overstanding':
      return {
        title: 'Overstanding the windward mark',
        evidence: `At ${finding.count} of ${formatCount(finding.markCount, 'windward mark')} you tacked about ${formatMetres(finding.overstoodM)} beyond the layline, and reached in ${formatDegrees(finding.excessAngleDeg)} below close-hauled. The extra speed won only some of that back.`,
        practice:
          'Tack short of the layline and make your last tack within ten lengths of the mark, where it is easy to judge.',
      };
    case 'lateStart':
      return {
        title: 'Late at the start',
        evidence:
          finding.count === 1
            ? `You crossed the line ${formatSeconds(finding.lateS)} after the gun.`
            : `In ${finding.count} starts you crossed the line ${formatSeconds(finding.lateS)} after the gun on average.`,
        practice:
          'Pick a buoy, set one minute on the timer, and pass it at full speed on zero. Repeat until you are within 2 s.',
      };
    case 'excessHeel':
      return {
        title: 'Too much heel upwind',
        evidence: `At ${formatDegrees(finding.heelDeg)} of heel you were ${formatKnots(finding.speedLossKn)} slower than at ${formatDegrees(finding.otherHeelDeg)} on the same tack.`,
        practice: `Sail a beat holding ${formatDegrees(finding.otherHeelDeg)} of heel. Call each gust, and ease the main before it arrives.`,
      };
  }
}
