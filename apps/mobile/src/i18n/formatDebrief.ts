import { mayBeLulls, type Debrief, type Loss } from '@luffline/core';
import { CAUSE_NAMES, describeReference, formatCost } from '@luffline/protocol';
import type { TFunction } from 'i18next';

/** States the sum of the losses and gains, and what they are measured against. */
export function describeTotal({ total, reference }: Debrief, t: TFunction): string {
  const totalKey = total.lostS < 0 ? 'totalGained' : 'totalLost';
  const totalText = t(`debrief.losses.${totalKey}`, { cost: formatCost(total) });
  return `${totalText} ${describeReference(reference)}`;
}

export function formatLossName(loss: Loss, reference: Debrief['reference'], t: TFunction): string {
  return mayBeLulls(loss, reference) ? t('debrief.losses.speedOrLulls') : CAUSE_NAMES[loss.cause];
}
