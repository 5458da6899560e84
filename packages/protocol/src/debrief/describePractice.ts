import { CAUSES_BY_LOSS_KIND, type Practice } from '@luffline/core';

import type { DisplayUnits } from '../units';
import { describeFinding } from './describeFinding';
import { DRILLS, type Advice } from './drills';
import { CAUSE_SUBJECTS, formatCost } from './phrases';

export function describePractice(practice: Practice, units: DisplayUnits): Advice {
  if (practice.source === 'finding') return describeFinding(practice.finding, units);
  const evidence =
    practice.avoidable.lostS >= 1
      ? `${CAUSE_SUBJECTS[CAUSES_BY_LOSS_KIND[practice.kind]]} gave your largest avoidable loss, about ${formatCost(practice.avoidable)}.`
      : 'You sailed evenly, so the next gain is in raising your own standard.';
  return { ...DRILLS[practice.kind], evidence };
}
