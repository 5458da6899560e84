export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** Returns `from` for a `fraction` of 0, and `to` for a `fraction` of 1. */
export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}
