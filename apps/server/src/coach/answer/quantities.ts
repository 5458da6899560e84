import {
  appendUnitSymbol,
  formatCount,
  formatDegrees,
  formatDuration,
  formatLostDistance,
  formatLostTime,
  formatPercent,
  formatQuantity,
  formatRecoveryTime,
  type DisplayUnits,
} from '@luffline/protocol';

// Each value has the unit and the decimals that the app's screens give it.

interface QuantityText {
  /** Completes a sentence that begins "You". */
  formatPhrase(value: number, units: DisplayUnits): string;
  /** Each completes a sentence that begins with the name of the highest or lowest item. */
  extremes: [highest: string, lowest: string];
  /** Each stands between the name of the higher or lower of two items, and "than". */
  comparatives: [higher: string, lower: string];
  isLowerBetter?: boolean;
}

const ORDINAL_RULES = new Intl.PluralRules('en-GB', { type: 'ordinal' });
const ORDINAL_SUFFIXES: Record<string, string> = { one: 'st', two: 'nd', few: 'rd', other: 'th' };

export function formatOrdinal(value: number): string {
  return `${value}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(value)]}`;
}

export function formatSpeed(speedKn: number, units: DisplayUnits): string {
  return formatQuantity(speedKn, 'speed', units);
}

export function formatMinutes(durationS: number): string {
  return `${Math.max(1, Math.round(durationS / 60))} min`;
}

export function formatVmg(vmgKn: number, units: DisplayUnits): string {
  return formatQuantity(vmgKn, 'speed', units, 2);
}

export function formatWindSpeed(twsKn: number, units: DisplayUnits): string {
  return formatQuantity(twsKn, 'speed', units, 0);
}

function formatGainedDistance(gainM: number): string {
  return `${Math.round(gainM) > 0 ? 'gained' : 'lost'} ${formatLostDistance(gainM)}`;
}

const QUANTITY_TEXTS = {
  sogKn: {
    formatPhrase: (value, units) => `averaged ${formatSpeed(value, units)}`,
    extremes: ['was fastest', 'was slowest'],
    comparatives: ['was faster', 'was slower'],
  },
  maxSogKn: {
    formatPhrase: (value, units) => `reached a top speed of ${formatSpeed(value, units)}`,
    extremes: ['had the highest top speed', 'had the lowest top speed'],
    comparatives: ['had a higher top speed', 'had a lower top speed'],
  },
  vmgKn: {
    formatPhrase: (value, units) => `made a VMG of ${formatVmg(value, units)}`,
    extremes: ['was best on VMG', 'was worst on VMG'],
    comparatives: ['had a better VMG', 'had a worse VMG'],
  },
  pctPolar: {
    formatPhrase: (value) => `sailed at ${formatPercent(value)} of polar`,
    extremes: ['was best', 'was worst'],
    comparatives: ['was better', 'was worse'],
  },
  twaDeg: {
    formatPhrase: (value) => `were ${formatDegrees(value)} off the wind`,
    extremes: ['was furthest off the wind', 'was closest to the wind'],
    comparatives: ['was further off the wind', 'was closer to the wind'],
    isLowerBetter: true,
  },
  heelDeg: {
    formatPhrase: (value) => `averaged ${formatDegrees(value)} of heel`,
    extremes: ['had the most heel', 'had the least heel'],
    comparatives: ['had more heel', 'had less heel'],
    isLowerBetter: true,
  },
  twsKn: {
    formatPhrase: (value, units) => `had ${formatWindSpeed(value, units)} of wind`,
    extremes: ['had the most wind', 'had the least wind'],
    comparatives: ['had more wind', 'had less wind'],
  },
  durationS: {
    formatPhrase: (value) => `took ${formatDuration(value)}`,
    extremes: ['took longest', 'took the least time'],
    comparatives: ['took longer', 'took less time'],
    isLowerBetter: true,
  },
  distanceNm: {
    formatPhrase: (value, units) => `covered ${formatQuantity(value, 'distance', units, 2)}`,
    extremes: ['covered the most distance', 'covered the least distance'],
    comparatives: ['covered more distance', 'covered less distance'],
    isLowerBetter: true,
  },
  lostS: {
    formatPhrase: (value) => `${value < 0 ? 'gained' : 'lost'} ${formatLostTime(value)}`,
    extremes: ['cost you most', 'cost you least'],
    comparatives: ['cost you more', 'cost you less'],
    isLowerBetter: true,
  },
  lostM: {
    formatPhrase: (value) => formatGainedDistance(-value),
    extremes: ['cost you most', 'cost you least'],
    comparatives: ['cost you more', 'cost you less'],
    isLowerBetter: true,
  },
  speedKeptPct: {
    formatPhrase: (value) => `kept ${formatPercent(value)} of your speed`,
    extremes: ['was best', 'was worst'],
    comparatives: ['was better', 'was worse'],
  },
  recoveryS: {
    formatPhrase: (value, units) =>
      `took ${appendUnitSymbol(formatRecoveryTime(value), 'seconds', units)} to recover`,
    extremes: ['had the slowest recovery', 'had the quickest recovery'],
    comparatives: ['had a slower recovery', 'had a quicker recovery'],
    isLowerBetter: true,
  },
  turnAngleDeg: {
    formatPhrase: (value) => `turned through ${formatDegrees(value)}`,
    extremes: ['was the widest turn', 'was the tightest turn'],
    comparatives: ['was a wider turn', 'was a tighter turn'],
    isLowerBetter: true,
  },
  entrySpeedKn: {
    formatPhrase: (value, units) => `went in at ${formatSpeed(value, units)}`,
    extremes: ['had the fastest entry', 'had the slowest entry'],
    comparatives: ['had a faster entry', 'had a slower entry'],
  },
  minSpeedKn: {
    formatPhrase: (value, units) => `dropped to ${formatSpeed(value, units)}`,
    extremes: ['had the highest minimum speed', 'had the lowest minimum speed'],
    comparatives: ['had a higher minimum speed', 'had a lower minimum speed'],
  },
  exitSpeedKn: {
    formatPhrase: (value, units) => `came out at ${formatSpeed(value, units)}`,
    extremes: ['had the fastest exit', 'had the slowest exit'],
    comparatives: ['had a faster exit', 'had a slower exit'],
  },
  tackCount: {
    formatPhrase: (value) => `made ${formatCount(value, 'tack')}`,
    extremes: ['had the most tacks', 'had the fewest tacks'],
    comparatives: ['had more tacks', 'had fewer tacks'],
  },
  gybeCount: {
    formatPhrase: (value) => `made ${formatCount(value, 'gybe')}`,
    extremes: ['had the most gybes', 'had the fewest gybes'],
    comparatives: ['had more gybes', 'had fewer gybes'],
  },
  shiftGainM: {
    formatPhrase: (value) => `${formatGainedDistance(value)} on the shifts`,
    extremes: ['made the most of the shifts', 'made the least of the shifts'],
    comparatives: ['made more of the shifts', 'made less of the shifts'],
  },
  currentGainM: {
    formatPhrase: (value) => `${formatGainedDistance(value)} in the modelled current`,
    extremes: ['did best out of the current', 'did worst out of the current'],
    comparatives: ['did better out of the current', 'did worse out of the current'],
  },
  rank: {
    formatPhrase: (value) => `were ${formatOrdinal(value)}`,
    extremes: ['was your worst result', 'was your best result'],
    comparatives: ['was a worse result', 'was a better result'],
    isLowerBetter: true,
  },
} satisfies Record<string, QuantityText>;

export type Quantity = keyof typeof QUANTITY_TEXTS;
/** The request's objects name their fields alike, so each can be used as this. */
export type QuantityValues = Partial<Record<Quantity, number | null>>;

export function getQuantityText(quantity: Quantity): QuantityText {
  return QUANTITY_TEXTS[quantity];
}

/** Returns one phrase for each distinct quantity that has a value. */
export function listPhrases(
  values: QuantityValues,
  quantities: Quantity[],
  units: DisplayUnits,
): string[] {
  return [...new Set(quantities)].flatMap((quantity) => {
    const value = values[quantity] ?? null;
    return value === null ? [] : getQuantityText(quantity).formatPhrase(value, units);
  });
}
