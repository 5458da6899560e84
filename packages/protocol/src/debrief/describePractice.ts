import { CAUSES_BY_LOSS_KIND, type Practice } from '@luffline/core';

import type { DisplayUnits } from '../units';
import { describeFinding } from './describeFinding';
import { DRILLS, type Advice } from './drills';
import { CAUSE_SUBJECTS, formatCost } from './phrases';

function describeEvidence({
  source,
  kind,
  avoidable,
}: Exclude<Practice, { source: 'finding' }>): string {
  if (avoidable.lostS < 1) {
    return 'Your track shows no clear mistake, so the next gain is in raising your own standard.';
  }
  const subject = CAUSE_SUBJECTS[CAUSES_BY_LOSS_KIND[kind]];
  return source === 'ownTrack'
    ? `You lost little to the other boats that you could have avoided. Against your own best, ${subject.toLowerCase()} left most to gain, about ${formatCost(avoidable)}.`
    : `${subject} gave your largest avoidable loss, about ${formatCost(avoidable)}.`;
}

export function describePractice(practice: Practice, units: DisplayUnits): Advice {
  if (practice.source === 'finding') return describeFinding(practice.finding, units);
  return { ...DRILLS[practice.kind], evidence: describeEvidence(practice) };
}
