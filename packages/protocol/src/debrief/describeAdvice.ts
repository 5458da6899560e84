import {
  CAUSES_BY_LOSS_KIND,
  type Finding,
  type LossPractice,
  type Practice,
} from '@luffline/core';

import { formatCount, formatDegrees, formatPercent } from '../coach/quantities';
import { formatQuantity, type DisplayUnits } from '../units';
import { DRILLS, type Advice } from './drills';
import { CAUSE_SUBJECTS, formatCost } from './phrases';
import { describeSideResult } from './strengthsAndObservations';

export function describeFinding(finding: Finding, units: DisplayUnits): Advice {
  const formatSpeed = (speedKn: number): string => formatQuantity(speedKn, 'speed', units);
  switch (finding.kind) {
    case 'slowManoeuvres':
      return {
        title: `Slow ${finding.type}s`,
        evidence: `${formatCount(finding.count, finding.type)} graded E over the whole day. On average they kept ${formatPercent(finding.speedKeptPct)} of your speed and took ${formatQuantity(finding.recoveryS, 'seconds', units)} to recover.`,
        drill: DRILLS[finding.type].drill,
      };
    case 'slowDirection':
      return {
        title: `Slow ${finding.type}s to ${finding.toSide}`,
        evidence: `Your ${formatCount(finding.count, finding.type)} to ${finding.toSide} kept ${formatPercent(finding.speedKeptPct)} of your speed, against ${formatPercent(finding.otherSpeedKeptPct)} the other way.`,
        drill: `Sail five ${finding.type}s each way, talking through feet, hands and helm. Find what differs going to ${finding.toSide}, and copy your good side.`,
      };
    case 'sailingLow':
      return {
        title: 'Sailing low upwind',
        evidence: `Measured across ${formatCount(finding.tackCount, 'tack')}, you sailed ${formatDegrees(finding.twaDeg)} off the wind, leeway included. Your polar’s best angle is ${formatDegrees(finding.targetTwaDeg)}.`,
        drill:
          'From full speed, sheet on and come up a degree at a time until the speed starts to fall. Mark the sheets just before that point.',
      };
    case 'pinching':
      return {
        title: 'Pinching upwind',
        evidence: `Measured across ${formatCount(finding.tackCount, 'tack')}, you sailed ${formatDegrees(finding.twaDeg)} off the wind and fell short of target VMG. Your polar’s best angle is ${formatDegrees(finding.targetTwaDeg)}.`,
        drill:
          'Sail a whole beat to target speed. Whenever you drop below it, ease a little and bear away until it comes back.',
      };
    case 'slowSide':
      return {
        title: `Slower on ${finding.side} tack`,
        evidence: `Either side of ${formatCount(finding.tackCount, 'tack')} you made ${formatSpeed(finding.speedKn)} on ${finding.side} and ${formatSpeed(finding.otherSpeedKn)} on the other tack. Your speed through the water agrees, so it is not tide, though waves across the course can also do this.`,
        drill:
          'Check that the mast is centred and the leads match, then sail two minutes on each tack with the sheets on the same marks.',
      };
    case 'headedTack':
      return {
        title: 'Tacking out of lifts',
        evidence: `Going into ${formatCount(finding.tackCount, 'tack')} you were on average ${formatDegrees(finding.liftDeg)} above your usual course, so you were tacking out of lifts.`,
        drill: DRILLS.shifts.drill,
      };
    case 'excessHeel':
      return {
        title: 'Too much heel upwind',
        evidence: `At ${formatDegrees(finding.heelDeg)} of heel you were ${formatSpeed(finding.speedLossKn)} slower than at ${formatDegrees(finding.otherHeelDeg)} on the same tack.`,
        drill: `Sail a beat holding ${formatDegrees(finding.otherHeelDeg)} of heel. Call each gust, and ease the main before it arrives.`,
      };
  }
}

function describeEvidence({ source, kind, avoidable }: LossPractice): string {
  if (avoidable.lostS < 1) {
    return 'Your track shows no clear mistake, so the next gain is in raising your own standard.';
  }
  const subject = CAUSE_SUBJECTS[CAUSES_BY_LOSS_KIND[kind]].toLowerCase();
  return source === 'ownTrack'
    ? `You lost little to the other boats that you could have avoided. Against your own best, ${subject} left most to gain, about ${formatCost(avoidable)}.`
    : `Of the time lost to ${subject}, about ${formatCost(avoidable)} was avoidable, more than from any other cause.`;
}

export function describePractice(practice: Practice, units: DisplayUnits): Advice {
  if (practice.source === 'finding') return describeFinding(practice.finding, units);
  if (practice.source === 'courseSide') {
    return {
      title: 'Choosing a side',
      evidence: `${describeSideResult(practice.worstBeat)} Going the slower way cost you about ${formatCost(practice.avoidable)}, which is counted as speed and distance.`,
      drill:
        'Before the start, split tacks with another boat for three minutes, tack back and see who crosses ahead. Look upwind for the darker water, then start where you can hold a lane to that side.',
    };
  }
  return { ...DRILLS[practice.kind], evidence: describeEvidence(practice) };
}
