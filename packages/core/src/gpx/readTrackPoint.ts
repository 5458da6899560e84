import type { TNode } from 'txml/txml';

import { METRES_PER_SECOND_PER_KN, normalizeDeg } from '../geometry';
import { createTrackPoint, MAX_BOAT_SPEED_KN } from '../track/channels';
import type { TrackPoint } from '../track/types';
import { getLocalName, getText } from './xml';

/** The form that nearly every device writes, which `Date.parse` reads on every engine. */
const UTC_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Returns epoch milliseconds, or NaN. A time without an offset is UTC, as GPX specifies. */
function parseTime(text: string): number {
  if (UTC_TIME.test(text)) return Date.parse(text);
  const match = ISO_TIME.exec(text);
  if (!match) return NaN;
  const [, date, time, seconds = '00', fraction = '', offsetHours = '+00', offsetMinutes = '00'] =
    match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  return Date.parse(`${date}T${time}:${seconds}.${milliseconds}${offsetHours}:${offsetMinutes}`);
}

/** Returns null unless `text` is a number in [`min`, `max`]. Some apps write a decimal comma. */
function parseNumber(text: string | null | undefined, min: number, max: number): number | null {
  if (!text?.trim()) return null;
  const value = Number(text) || Number(text.replace(',', '.'));
  return value >= min && value <= max ? value : null;
}

function parseDirectionDeg(text: string): number | null {
  const directionDeg = parseNumber(text, 0, 360);
  return directionDeg === null ? null : normalizeDeg(directionDeg);
}

/** GPX speeds are in metres per second. */
function parseSpeedKn(text: string): number | null {
  const speedMps = parseNumber(text, 0, MAX_BOAT_SPEED_KN * METRES_PER_SECOND_PER_KN);
  return speedMps === null ? null : speedMps / METRES_PER_SECOND_PER_KN;
}

/** Copies the values under `parent` to `point`, at any depth and under any namespace prefix. */
function readValues(parent: TNode, point: TrackPoint): void {
  for (const node of parent.children) {
    if (typeof node === 'string') continue;
    switch (getLocalName(node)) {
      case 'time':
        if (Number.isNaN(point.t)) point.t = parseTime(getText(node));
        break;
      case 'speed':
        point.sogKn ??= parseSpeedKn(getText(node));
        break;
      case 'course':
      case 'bearing':
      case 'cog':
        point.cogDeg ??= parseDirectionDeg(getText(node));
        break;
      case 'heading':
        point.headingDeg = parseDirectionDeg(getText(node));
        break;
      case 'heel':
        point.heelDeg = parseNumber(getText(node), -180, 180);
        break;
      case 'pitch':
        point.pitchDeg = parseNumber(getText(node), -90, 90);
        break;
      default:
        readValues(node, point);
    }
  }
}

/** Returns the point of a `trkpt` element, or the name of the required value that is invalid. */
export function readTrackPoint(
  element: TNode,
  segmentIndex: number,
): TrackPoint | 'position' | 'time' {
  const lat = parseNumber(element.attributes.lat, -90, 90);
  const lon = parseNumber(element.attributes.lon, -180, 180);
  if (lat === null || lon === null) return 'position';
  const point = { ...createTrackPoint(NaN, lat, lon), segmentIndex };
  readValues(element, point);
  // A device without a clock fix writes the epoch, or an earlier placeholder.
  return point.t > 0 ? point : 'time';
}
