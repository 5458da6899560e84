import { KN_PER_SPEED_UNIT } from '../../../geometry';
import { findMaxBy, findMinBy } from '../../../math';
import { ImportQuestionError } from '../../errors';
import type { FileContent } from '../../fileContent';
import { listMovingIntervals, measureSpeedRatio } from '../../normalize/movingIntervals';
import type { FileSpeedUnit, ImportAnswers } from '../../types';
import { convertWindAnglesIfSteadier, measureWindSteadiness } from '../windAngles';
import type { CsvColumn, TrackColumns } from './columns';

const SPEED_UNITS = Object.keys(KN_PER_SPEED_UNIT) as FileSpeedUnit[];
const MAX_UNIT_ERROR_RATIO = 0.25;
/** Unsigned angles put the wind 90° out on one tack of a beat, which gives about 0.7. */
const MIN_WIND_STEADINESS = 0.9;

/** Returns the unit in which the logged speeds over ground match the positions. */
function inferSogUnit({ pointLists }: FileContent, { alias }: CsvColumn): FileSpeedUnit {
  const { points } = findMaxBy(pointLists, (list) => list.points.length);
  const ratio = measureSpeedRatio(listMovingIntervals(points)) ?? 1;
  const getError = (unit: FileSpeedUnit): number => Math.abs(ratio * KN_PER_SPEED_UNIT[unit] - 1);
  // Many turns can make knots look like mph, which no marine program uses for SOG.
  const units = SPEED_UNITS.filter((unit) => unit !== 'mph' || alias !== 'sog');
  const nearestUnit = findMinBy(units, getError);
  return getError(nearestUnit) <= MAX_UNIT_ERROR_RATIO ? nearestUnit : 'kn';
}

function resolveSpeedUnits(
  content: FileContent,
  { sogKn, stwKn, twsKn, awsKn }: TrackColumns,
  answers: ImportAnswers,
): void {
  const sogUnit = sogKn ? (sogKn.speedUnit ?? inferSogUnit(content, sogKn)) : 'kn';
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

/** Settles from the rows what the labels leave open, or throws an `ImportQuestionError`. */
export function resolveAmbiguities(
  content: FileContent,
  columns: TrackColumns,
  answers: ImportAnswers,
): void {
  if (content.pointCount === 0) return;
  resolveSpeedUnits(content, columns, answers);
  resolveWindSides(content);
}
