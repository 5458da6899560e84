import type { Position } from '../../geometry';
import { createNmeaDecoder, NMEA_VALUE_TIMEOUT_MS, type NmeaFix } from '../../nmea';
import { createTrackPoint } from '../../track/channels';
import { addPoint, createPointList, type FileContent, type Reader } from '../fileContent';
import type { ImportAnswers } from '../types';
import { parseIsoTime, requireDateT, resolveTimeOfDay } from './textValues';

/**
 * Only fixes have times, so they advance the clock by which values expire. The limit keeps the
 * values that arrive between two sparse fixes.
 */
const MAX_CLOCK_STEP_MS = NMEA_VALUE_TIMEOUT_MS;
/** GGA and GLL repeat the RMC's fix or come from a second antenna, until this many arrive alone. */
const MIN_FIX_COUNT_WITHOUT_RMC = 12;
/** An arbitrary date within the validity period of the magnetic model. */
const PLACEHOLDER_DATE_T = Date.UTC(2025, 0);

/** Reads an NMEA 0183 log. Each fix takes the latest value of every instrument. */
export function createNmeaReader(content: FileContent, answers: ImportAnswers): Reader<string> {
  const list = createPointList();
  const firstDateT = parseIsoTime(`${answers.date}T00:00:00Z`) || PLACEHOLDER_DATE_T;
  /** The latest time in the log. Until `hasDate`, times count from `firstDateT`. */
  let referenceT: number | null = null;
  let hasDate = false;
  let clockMs = 0;
  let previousFixT = -Infinity;
  let fixCountWithoutRmc = Infinity;

  function shiftTimes(offsetMs: number): void {
    for (const point of list.points) point.t += offsetMs;
    previousFixT += offsetMs;
  }

  function onDateTime(t: number): void {
    if (!hasDate && referenceT !== null) shiftTimes(resolveTimeOfDay(referenceT, t) - referenceT);
    hasDate = true;
    referenceT = t;
  }

  function onFix({ sentenceType, timeOfDayMs, position }: NmeaFix): void {
    const isRmc = sentenceType === 'RMC';
    if (!isRmc && position) fixCountWithoutRmc += 1;
    const hadRmc = fixCountWithoutRmc < MIN_FIX_COUNT_WITHOUT_RMC;
    if (!isRmc && hadRmc) return;

    // An old GLL sentence has no time, and takes that of the last ZDA.
    const t =
      timeOfDayMs === null
        ? referenceT
        : resolveTimeOfDay(timeOfDayMs, referenceT ?? firstDateT + timeOfDayMs);
    if (!position || t === null) {
      content.skippedCounts[position ? 'noTime' : 'noPosition'] += 1;
      return;
    }
    if (isRmc) fixCountWithoutRmc = 0;
    if (t !== previousFixT) addFix(t, position);
    else if (isRmc && !hadRmc && list.points.at(-1)?.t === t) {
      const { sogKn, cogDeg } = decoder.getReadings(null);
      Object.assign(list.points[list.points.length - 1], { sogKn, cogDeg });
    }
  }

  function addFix(t: number, position: Position): void {
    const point = createTrackPoint(t, position.lat, position.lon);
    const readings = decoder.getReadings(point);
    point.sogKn = readings.sogKn;
    point.cogDeg = readings.cogDeg;
    point.headingDeg = readings.headingDeg;
    point.heelDeg = readings.heelDeg;
    point.pitchDeg = readings.pitchDeg;
    point.stwKn = readings.stwKn;
    point.twdDeg = readings.twdDeg;
    point.twsKn = readings.twsKn;
    addPoint(content, list, point, readings.relativeWind);

    clockMs += Math.min(Math.abs(t - previousFixT), MAX_CLOCK_STEP_MS);
    previousFixT = t;
    referenceT = t;
  }

  const decoder = createNmeaDecoder({ getTimeMs: () => clockMs, onFix, onDateTime });

  return {
    write: decoder.write,
    end() {
      if (!decoder.end()) content.damage = 'cutOff';
      if (!hasDate && list.points.length > 0) requireDateT(answers, list.points[0].t);
    },
  };
}
