import { RADIANS_PER_DEG } from '../../geometry';
import { readRowValues } from './gridHeader';
import { getLabel } from './readRows';
import type { LayoutResult, Row } from './types';

const DIRECTION_PATTERNS = [/beat|^up/, /run|gybe|jibe|^down|^dn/];

function findLabelledRow(rows: Row[], pattern: RegExp): Row | undefined {
  return rows.find((row) => pattern.test(getLabel(row)));
}

function convertVmgToSpeedKn(vmgKn: number, twaDeg: number): number {
  return Number(Math.abs(vmgKn / Math.cos(twaDeg * RADIANS_PER_DEG)).toFixed(2));
}

function parseDirection(rows: Row[], header: Row): LayoutResult {
  const angleRow = findLabelledRow(rows, /angle|twa/);
  const speedRow = findLabelledRow(rows, /^(?!.*vmg).*(speed|bsp|btv)/);
  const valueRow = speedRow ?? findLabelledRow(rows, /vmg/);
  if (!angleRow || !valueRow || angleRow === valueRow) return { points: [], usedRows: [] };

  const anglesDeg = readRowValues(angleRow, header);
  const points = readRowValues(valueRow, header).flatMap((valueKn, index) => {
    const twaDeg = anglesDeg[index];
    if (!valueKn || !twaDeg) return [];
    const speedKn = speedRow ? valueKn : convertVmgToSpeedKn(valueKn, twaDeg);
    return { lineNumber: valueRow.lineNumber, twsKn: header.numbers[index], twaDeg, speedKn };
  });
  return { points, usedRows: [angleRow, valueRow] };
}

/** Reads the rows of an ORC certificate that give each wind speed its best angle and VMG. */
export function parseBeatAndRunRows(labelledRows: Row[], header: Row): LayoutResult {
  const results = DIRECTION_PATTERNS.map((pattern) => {
    const directionRows = labelledRows.filter((row) => pattern.test(getLabel(row)));
    return parseDirection(directionRows, header);
  });
  return {
    points: results.flatMap((result) => result.points),
    usedRows: results.flatMap((result) => result.usedRows),
  };
}
