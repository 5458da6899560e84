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
  },
  maxSogKn: {
    formatPhrase: (value, units) => `reached a top speed of ${formatSpeed(value, units)}`,
    extremes: ['had the highest top speed', 'had the lowest top speed'],
  },
  vmgKn: {
    formatPhrase: (value, units) => `made a VMG of ${formatVmg(value, units)}`,
    extremes: ['was best on VMG', 'was worst on VMG'],
  },
  pctPolar: {
    formatPhrase: (value) => `sailed at ${formatPercent(value)} of polar`,
    extremes: ['was best', 'was worst'],
  },
  twaDeg: {
    formatPhrase: (value) => `were ${formatDegrees(value)} off the wind`,
    extremes: ['was furthest off the wind', 'was closest to the wind'],
    isLowerBetter: true,
  },
  heelDeg: {
    formatPhrase: (value) => `averaged ${formatDegrees(value)} of heel`,
    extremes: ['had the most heel', 'had the least heel'],
    isLowerBetter: true,
  },
  twsKn: {
    formatPhrase: (value, units) => `had ${formatWindSpeed(value, units)} of wind`,
    extremes: ['had the most wind', 'had the least wind'],
  },
  durationS: {
    formatPhrase: (value) => `took ${formatDuration(value)}`,
    extremes: ['took longest', 'took the least time'],
    isLowerBetter: true,
  },
  distanceNm: {
    formatPhrase: (value, units) => `covered ${formatQuantity(value, 'distance', units, 2)}`,
    extremes: ['covered the most distance', 'covered the least distance'],
    isLowerBetter: true,
  },
  lostS: {
    formatPhrase: (value) => `${value < 0 ? 'gained' : 'lost'} ${formatLostTime(value)}`,
    extremes: ['cost you most', 'cost you least'],
    isLowerBetter: true,
  },
  lostM: {
    formatPhrase: (value) => formatGainedDistance(-value),
    extremes: ['cost you most', 'cost you least'],
    isLowerBetter: true,
  },
  speedKeptPct: {
    formatPhrase: (value) => `kept ${formatPercent(value)} of your speed`,
    extremes: ['was best', 'was worst'],
  },
  recoveryS: {
    formatPhrase: (value, units) =>
      `took ${appendUnitSymbol(formatRecoveryTime(value), 'seconds', units)} to recover`,
    extremes: ['had the slowest recovery', 'had the quickest recovery'],
    isLowerBetter: true,
  },
  turnAngleDeg: {
    formatPhrase: (value) => `turned through ${formatDegrees(value)}`,
    extremes: ['was the widest turn', 'was the tightest turn'],
    isLowerBetter: true,
  },
  entrySpeedKn: {
    formatPhrase: (value, units) => `went in at ${formatSpeed(value, units)}`,
    extremes: ['had the fastest entry', 'had the slowest entry'],
  },
  minSpeedKn: {
    formatPhrase: (value, units) => `dropped to ${formatSpeed(value, units)}`,
    extremes: ['had the highest minimum speed', 'had the lowest minimum speed'],
  },
  exitSpeedKn: {
    formatPhrase: (value, units) => `came out at ${formatSpeed(value, units)}`,
    extremes: ['had the fastest exit', 'had the slowest exit'],
  },
  tackCount: {
    formatPhrase: (value) => `made ${formatCount(value, 'tack')}`,
    extremes: ['had the most tacks', 'had the fewest tacks'],
  },
  gybeCount: {
    formatPhrase: (value) => `made ${formatCount(value, 'gybe')}`,
    extremes: ['had the most gybes', 'had the fewest gybes'],
  },
  shiftGainM: {
    formatPhrase: (value) => `${formatGainedDistance(value)} on the shifts`,
    extremes: ['made the most of the shifts', 'made the least of the shifts'],
  },
  currentGainM: {
    formatPhrase: (value) => `${formatGainedDistance(value)} in the modelled current`,
    extremes: ['did best out of the current', 'did worst out of the current'],
  },
  rank: {
    formatPhrase: (value) => `were ${formatOrdinal(value)}`,
    extremes: ['was your worst result', 'was your best result'],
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
