// Quantities as the coach writes them in a sentence.

export function formatKnots(speedKn: number): string {
  return `${speedKn.toFixed(1)} kn`;
}

export function formatDegrees(angleDeg: number): string {
  return `${Math.round(angleDeg)}°`;
}

export function formatPercent(percentage: number): string {
  return `${Math.round(percentage)}%`;
}

export function formatMetres(distanceM: number): string {
  return `${Math.round(distanceM)} m`;
}

export function formatSeconds(durationS: number): string {
  return `${Math.round(durationS)} s`;
}

/** `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
