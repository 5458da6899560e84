import { calculateAdvantageM, calculateLineBias, type OrientedLine } from '@luffline/core';
import type { TFunction } from 'i18next';

import { formatNumber } from '@/i18n/format';

import type { Reading } from './ReadingCell';

/** The value is the favoured end, and the note gives the bias in degrees and metres. */
export function formatLineBias(line: OrientedLine, t: TFunction): Reading {
  const { biasDeg, favoured } = calculateLineBias(line);
  const advantageM = formatNumber(calculateAdvantageM(line));
  return {
    label: t('start.line.favouredEnd'),
    text: t(`start.line.favoured.${favoured}`),
    note:
      favoured === 'square'
        ? t('start.line.noBias')
        : t('start.line.bias', { biasDeg: formatNumber(biasDeg), advantageM }),
  };
}

/** A negative `distanceM` is on the course side. */
export function formatLineDistance(distanceM: number | null, t: TFunction): Reading {
  const label = t('start.line.distance');
  const reading = { label, name: t('start.line.distanceName'), unit: 'metres' } as const;
  if (distanceM === null) return { ...reading, text: null, note: '' };
  const note = distanceM < 0 ? t('start.line.over') : t('start.line.behind');
  return { ...reading, text: formatNumber(distanceM), note };
}

/** Returns the magnitude of `earlyS`, with the word for its sign. A negative value is late. */
export function formatStartTiming(earlyS: number | null, t: TFunction): Omit<Reading, 'label'> {
  if (earlyS === null) return { unit: 'seconds', text: null, note: '' };
  const text = formatNumber(Math.abs(earlyS));
  if (text === '0') return { unit: 'seconds', text, note: t('start.line.onTime') };
  return { unit: 'seconds', text, note: earlyS > 0 ? t('start.line.early') : t('start.line.late') };
}
