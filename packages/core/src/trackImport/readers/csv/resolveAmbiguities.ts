import { calculateSeparationDeg, KN_PER_SPEED_UNIT, RADIANS_PER_DEG } from '../../../geometry';
import { findMaxBy, findMinBy } from '../../../math';
import { sortByTime } from '../../../track/cleanTrack';
import { ImportQuestionError } from '../../errors';
import { createPointList, type FileContent } from '../../fileContent';
import {
  calculateIntervalMedian,
  listMovingIntervals,
  measureSpeedRatio,
  type MovingInterval,
} from '../../normalize/movingIntervals';
import type { FileSpeedUnit, ImportAnswers } from '../../types';
import { convertWindAnglesIfSteadier, measureWindSteadiness } from '../windAngles';
import type { CsvColumn, TrackColumns } from './columns';

const SPEED_UNITS = Object.keys(KN_PER_SPEED_UNIT) as FileSpeedUnit[];
const MAX_UNIT_ERROR_RATIO = 0.25;
/** Unsigned angles put the wind 90° out on one tack of a beat, which gives about 0.7. */
const MIN_WIND_STEADINESS = 0.9;

const ANGLE_CHANNELS = ['cogDeg', 'headingDeg', 'heelDeg', 'pitchDeg', 'twdDeg'] as const;

/** A column in which few names repeat names the points, and not the boats. */
function resolveNames(content: FileContent): void {
  if (content.pointLists.length <= content.pointCount / 2) return;
  const points = content.pointLists.flatMap((list) => list.points);
  content.pointLists = [{ ...createPointList(), points }];
}

/** Whether the logged directions are at most 2π, and as radians match the positions better. */
function hasRadians(intervals: MovingInterval[]): boolean {
  const gainDeg = calculateIntervalMedian(intervals, ({ middlePoint, courseDeg }) => {
    const value = middlePoint.cogDeg ?? middlePoint.headingDeg;
    if (value === null) return null;
    const getErrorDeg = (angleDeg: number): number => calculateSeparationDeg(angleDeg, courseDeg);
    return value > 2 * Math.PI ? 0 : getErrorDeg(value) - getErrorDeg(value / RADIANS_PER_DEG);
  });
  return gainDeg !== null && gainDeg > 0;
}

/** Signal K stores every angle in radians, and its exports name no unit. */
function convertRadians({ pointLists, relativeWinds }: FileContent): void {
  for (const point of pointLists.flatMap(({ points }) => points)) {
    for (const channel of ANGLE_CHANNELS) point[channel] &&= point[channel] / RADIANS_PER_DEG;
  }
  for (const wind of relativeWinds.values()) wind.angleDeg /= RADIANS_PER_DEG;
}

/** Returns the unit in which the logged speeds over ground match the positions. */
function inferSogUnit(intervals: MovingInterval[], { alias }: CsvColumn): FileSpeedUnit {
  const ratio = measureSpeedRatio(intervals) ?? 1;
  const getError = (unit: FileSpeedUnit): number => Math.abs(ratio * KN_PER_SPEED_UNIT[unit] - 1);
  // Many turns can make knots look like mph, which no marine program uses for SOG.
  const units = SPEED_UNITS.filter((unit) => unit !== 'mph' || alias !== 'sog');
  const nearestUnit = findMinBy(units, getError);
  return getError(nearestUnit) <= MAX_UNIT_ERROR_RATIO ? nearestUnit : 'kn';
}

function resolveSpeedUnits(
  content: FileContent,
  intervals: MovingInterval[],
  { sogKn, stwKn, twsKn, awsKn }: TrackColumns,
  answers: ImportAnswers,
): void {
  const sogUnit = sogKn ? (sogKn.speedUnit ?? inferSogUnit(intervals, sogKn)) : 'kn';
  if (sogUnit !== 'kn' && !sogKn?.speedUnit) {
    for (const { points } of content.pointLists) {
      for (const point of points) point.sogKn &&= point.sogKn * KN_PER_SPEED_UNIT[sogUnit];
    }
  }
  // Sailing's abbreviations mean knots, unless the file shows that it uses another unit.
  const ambiguousColumn = [twsKn, awsKn, stwKn].find(
    (column) => column?.speedUnit === null && (sogUnit !== 'kn' || column.alias === 'windspeed'),
  );
  if (!ambiguousColumn || answers.speedUnit) return;
  throw new ImportQuestionError(
    { kind: 'speedUnit', options: SPEED_UNITS, example: ambiguousColumn.label },
    `The column "${ambiguousColumn.label}" has no unit`,
  );
}

function resolveWindSides(content: FileContent): void {
  const { relativeWinds } = content;
  const hasBothSides = Array.from(relativeWinds.values()).some(
    ({ angleDeg }) => angleDeg < 0 || angleDeg > 180,
  );
  // Spreadsheets differ on which side is positive, and some omit the side.
  if (hasBothSides) convertWindAnglesIfSteadier(content, (angleDeg) => -angleDeg);
  else if (measureWindSteadiness(content) < MIN_WIND_STEADINESS) relativeWinds.clear();
}

/** Infers from the rows the units and signs that the labels omit, or throws an `ImportQuestionError`. */
export function resolveAmbiguities(
  content: FileContent,
  columns: TrackColumns,
  answers: ImportAnswers,
): void {
  if (content.pointCount === 0 || content.exportedDetails) return;
  resolveNames(content);
  const longestList = findMaxBy(content.pointLists, ({ points }) => points.length);
  const intervals = listMovingIntervals(sortByTime(longestList.points));
  if (hasRadians(intervals)) convertRadians(content);
  resolveSpeedUnits(content, intervals, columns, answers);
  resolveWindSides(content);
}
