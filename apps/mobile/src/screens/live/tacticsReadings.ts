import { METRES_PER_NM, type TackSide } from '@luffline/core';
import type { TFunction } from 'i18next';

import { formatDuration, formatSignedNumber } from '@/i18n/format';
import type { UnitFormatter } from '@/i18n/unitFormatter';
import type { TacticsState } from '@/store/tacticsStore';
import type { CellAppearance, Reading } from '@/widgets/ReadingCell';

export const TACTICS_KEYS = [
  'markBearing',
  'markDistance',
  'portLayline',
  'starboardLayline',
  'lift',
] as const;
export type TacticsKey = (typeof TACTICS_KEYS)[number];

/** A smaller change is within the noise of a vane, or within a helm's ordinary steering. */
const MIN_SHIFTS_DEG = { wind: 3, heading: 5 };
const MAX_DISTANCE_IN_METRES = 1000;

type TacticsValue = Partial<Reading> & Pick<Reading, 'text'> & Pick<CellAppearance, 'color'>;

const NO_VALUE: TacticsValue = { text: null };

function formatLift({ tack }: TacticsState, t: TFunction): TacticsValue {
  if (!tack || tack.liftDeg === null) {
    const note = tack?.direction === 'upwind' ? t('live.lift.learning') : t('live.lift.needsBeat');
    return { unit: 'degrees', text: null, note };
  }
  const source = tack.isLiftMeasured ? 'wind' : 'heading';
  const value = {
    label: t(`live.lift.${source}.label`),
    unit: 'degrees',
    text: formatSignedNumber(tack.liftDeg),
  } as const;
  if (Math.round(Math.abs(tack.liftDeg)) < MIN_SHIFTS_DEG[source])
    return { ...value, note: t('live.lift.steady') };
  return tack.liftDeg > 0
    ? { ...value, note: t(`live.lift.${source}.lifted`), color: 'primary' }
    : { ...value, note: t(`live.lift.${source}.headed`), color: 'warning' };
}

function formatLayline(side: TackSide, { mark, tack }: TacticsState, t: TFunction): TacticsValue {
  if (!mark?.laylineTimes) return NO_VALUE;
  const timeS = Math.round(mark.laylineTimes[side]);
  const text = formatDuration(Math.abs(timeS));
  if (timeS < 0) return { text, note: t('live.marks.overstood'), color: 'warning' };
  return { text, note: t(side === tack?.side ? 'live.marks.otherTack' : 'live.marks.thisTack') };
}

function formatValue(
  key: TacticsKey,
  state: TacticsState,
  t: TFunction,
  units: UnitFormatter,
): TacticsValue {
  if (key === 'lift') return formatLift(state, t);
  if (key === 'portLayline') return formatLayline('port', state, t);
  if (key === 'starboardLayline') return formatLayline('starboard', state, t);
  if (!state.mark) return NO_VALUE;

  const { kind, bearingDeg, distanceM } = state.mark;
  const note = t(`live.marks.${kind}.note`);
  if (key === 'markBearing')
    return { unit: 'bearing', text: units.formatValue(bearingDeg, 'bearing'), note };
  return distanceM < MAX_DISTANCE_IN_METRES
    ? { unit: 'metres', text: units.formatValue(distanceM, 'metres'), note }
    : { unit: 'distance', text: units.formatValue(distanceM / METRES_PER_NM, 'distance', 2), note };
}

/** Every field of the result is a primitive, so a shallow comparison detects a visible change. */
export function selectTacticsReading(
  key: TacticsKey,
  state: TacticsState,
  t: TFunction,
  units: UnitFormatter,
): Reading & TacticsValue {
  return {
    label: t(`live.cells.${key}.label`),
    name: t(`live.cells.${key}.name`),
    ...formatValue(key, state, t, units),
  };
}
