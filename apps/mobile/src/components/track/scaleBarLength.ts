import { METRES_PER_NM } from '@luffline/core';

import type { UnitFormatter } from '@/i18n/unitFormatter';

import type { Viewport } from './viewport';

interface ScaleBarLength {
  distance: number;
  unit: 'metres' | 'distance';
  /** In screen points. */
  width: number;
}

const MAX_WIDTH = 96;

/** Returns the largest 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

/** Returns a round distance and its width at the middle of `viewport`. */
export function calculateScaleBarLength(
  { projection, center, scale }: Viewport,
  units: Pick<UnitFormatter, 'convertValue'>,
): ScaleBarLength {
  const pointsPerMetre = scale * projection.getUnitsPerMetre(projection.unproject(center).lat);
  const pointsPerDistanceUnit =
    (pointsPerMetre * METRES_PER_NM) / units.convertValue(1, 'distance');
  const unit = pointsPerDistanceUnit <= MAX_WIDTH ? 'distance' : 'metres';
  const pointsPerUnit = unit === 'metres' ? pointsPerMetre : pointsPerDistanceUnit;
  const distance = roundDownToStep(MAX_WIDTH / pointsPerUnit);
  return { distance, unit, width: distance * pointsPerUnit };
}
