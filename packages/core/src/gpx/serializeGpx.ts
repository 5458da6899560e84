import { stringify } from 'txml/txml';

import { METRES_PER_SECOND_PER_KN } from '../geometry';
import { splitByDuration, splitSegments } from '../track/timeSeries';
import type { TrackPoint } from '../track/types';

export const GPX_CREATOR = 'Luffline';

const GPX_START_TAG =
  `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1"` +
  ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"' +
  ' xmlns:luffline="urn:luffline:gpx:1">';
/** XML 1.0 cannot represent these, even as character references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uFFFD]/g;

function serializeNumber(tagName: string, value: number | null): string {
  return value === null ? '' : `<${tagName}>${Number(value.toFixed(4))}</${tagName}>`;
}

function serializeParent(tagName: string, children: string[]): string {
  const content = children.join('');
  return content && `<${tagName}>${content}</${tagName}>`;
}

function serializePoint(point: TrackPoint): string {
  const speedMps = point.sogKn === null ? null : point.sogKn * METRES_PER_SECOND_PER_KN;
  const extensions = serializeParent('extensions', [
    serializeParent('gpxtpx:TrackPointExtension', [
      serializeNumber('gpxtpx:speed', speedMps),
      serializeNumber('gpxtpx:course', point.cogDeg),
    ]),
    serializeNumber(
      'luffline:heading',
      point.headingDeg === point.cogDeg ? null : point.headingDeg,
    ),
    serializeNumber('luffline:heel', point.heelDeg),
    serializeNumber('luffline:pitch', point.pitchDeg),
  ]);
  const position = `lat="${point.lat.toFixed(7)}" lon="${point.lon.toFixed(7)}"`;
  return `<trkpt ${position}><time>${new Date(point.t).toISOString()}</time>${extensions}</trkpt>`;
}

/** Joins each minute first, so that a long track never holds all of its fragments at once. */
function serializeSegment(segment: TrackPoint[]): string {
  const minutes = splitByDuration(segment, 60).map((points) =>
    points.map(serializePoint).join('\n'),
  );
  return ['<trkseg>', ...minutes, '</trkseg>'].join('\n');
}

/** Returns a GPX 1.1 document with one `trkseg` for each segment of `trackPoints`. */
export function serializeGpx({
  name,
  trackPoints,
}: {
  name: string | null;
  trackPoints: TrackPoint[];
}): string {
  const nameText = (name ?? '').replace(NON_XML_CHARACTERS, '');
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    GPX_START_TAG,
    '<trk>',
    stringify({ tagName: 'name', attributes: {}, children: [nameText] }, { encodeEntities: true }),
    ...splitSegments(trackPoints).map(serializeSegment),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}
