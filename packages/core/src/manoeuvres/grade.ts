import type { Grade } from './types';

const GRADE_THRESHOLDS: { grade: Grade; minPct: number }[] = [
  { grade: 'A', minPct: 85 },
  { grade: 'B', minPct: 75 },
  { grade: 'C', minPct: 65 },
  { grade: 'D', minPct: 55 },
];

/** Grades `speedKeptPct` as it is displayed: rounded to a whole percentage. */
export function gradeSpeedKept(speedKeptPct: number): Grade {
  return GRADE_THRESHOLDS.find(({ minPct }) => Math.round(speedKeptPct) >= minPct)?.grade ?? 'E';
}
