import { escapeUTF8 } from 'entities';

import { METRES_PER_SECOND_PER_KN, type Position } from '../geometry';
import { roundToDecimals } from '../math';
import { TRACK_CHANNEL_NAMES, type TrackChannel } from '../track/channels';
import type { TrackPoint } from '../track/types';
import {
  roundChannelValue,
  serializeDetails,
  serializePoints,
  type ExportedSession,
} from './exportedSession';

export const GPX_CREATOR = 'Luffline';

const GPX_START_TAG =
  `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1"` +
  ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"' +
  ' xmlns:luffline="urn:luffline:gpx:1">';
/** XML 1.0 cannot represent these, even as character references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uFFFD]/g;

/** Every other channel's element has the channel's name. */
const ELEMENT_NAMES: Partial<Record<TrackChannel, string>> = {
  sogKn: 'speed',
  cogDeg: 'course',
  headingDeg: 'heading',
  heelDeg: 'heel',
  pitchDeg: 'pitch',
};
/** The channels for which Garmin's extension has no element. */
const OWN_CHANNELS = TRACK_CHANNEL_NAMES.filter((name) => name !== 'sogKn' && name !== 'cogDeg');

export function getGpxElementName(channel: TrackChannel): string {
  return ELEMENT_NAMES[channel] ?? channel;
}

function serializeElement(tagName: string, content: string | number): string {
  return content === '' ? '' : `<${tagName}>${content}</${tagName}>`;
}

function serializeName(name: string): string {
  return serializeElement('name', escapeUTF8(name.replace(NON_XML_CHARACTERS, '')));
}

function serializePosition({ lat, lon }: Position): string {
  return `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;
}

function serializeChannel(point: TrackPoint, channel: TrackChannel, prefix: string): string {
  const value = point[channel];
  if (value === null || (channel === 'headingDeg' && value === point.cogDeg)) return '';
  return serializeElement(
    `${prefix}:${getGpxElementName(channel)}`,
    channel === 'sogKn'
      ? roundToDecimals(value * METRES_PER_SECOND_PER_KN, 4)
      : roundChannelValue(value, channel),
  );
}

function serializePoint(point: TrackPoint): string {
  let extensions = serializeElement(
    'gpxtpx:TrackPointExtension',
    serializeChannel(point, 'sogKn', 'gpxtpx') + serializeChannel(point, 'cogDeg', 'gpxtpx'),
  );
  for (const channel of OWN_CHANNELS) extensions += serializeChannel(point, channel, 'luffline');
  const time = serializeElement('time', new Date(point.t).toISOString());
  return `<trkpt ${serializePosition(point)}>${time}${serializeElement('extensions', extensions)}</trkpt>\n`;
}

/** Yields a GPX 1.1 document in chunks, with one `trkseg` for each segment of the track. */
export function* serializeGpxInChunks(session: ExportedSession): Generator<string> {
  const details = serializeElement('luffline:session', serializeDetails(session));
  yield [
    '<?xml version="1.0" encoding="UTF-8"?>',
    GPX_START_TAG,
    `<metadata><extensions>${details}</extensions></metadata>`,
    ...(session.waypoints ?? []).map(
      (waypoint) => `<wpt ${serializePosition(waypoint)}>${serializeName(waypoint.name)}</wpt>`,
    ),
    `<trk>${serializeName(session.name ?? '')}`,
    '<trkseg>\n',
  ].join('\n');

  let segmentIndex: number | null = null;
  yield* serializePoints(session, (point) => {
    const isNewSegment = segmentIndex !== null && point.segmentIndex !== segmentIndex;
    segmentIndex = point.segmentIndex;
    return (isNewSegment ? '</trkseg>\n<trkseg>\n' : '') + serializePoint(point);
  });
  yield '</trkseg>\n</trk>\n</gpx>\n';
}

/** Like `serializeGpxInChunks`, for a track that is short enough to hold as one string. */
export function serializeGpx({
  trackPoints,
  ...session
}: Omit<ExportedSession, 'trackChunks'> & { trackPoints: TrackPoint[] }): string {
  return [...serializeGpxInChunks({ ...session, trackChunks: [trackPoints] })].join('');
}
