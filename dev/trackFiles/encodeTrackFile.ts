import {
  METRES_PER_SECOND_PER_KN,
  serializeCsvInChunks,
  serializeGpx,
  type TrackFormat,
  type TrackPoint,
} from '@luffline/core';

import { encodeFit, encodeVkx } from './encodeBinary';
import { formatNmeaPoint } from './formatNmea';

export const TRACK_FORMATS: TrackFormat[] = ['gpx', 'tcx', 'kml', 'fit', 'vkx', 'csv', 'nmea'];

function formatTcx(points: TrackPoint[]): string {
  const elements = points.map(({ t, lat, lon, sogKn }) =>
    [
      `<Trackpoint><Time>${new Date(t).toISOString()}</Time>`,
      `<Position><LatitudeDegrees>${lat.toFixed(7)}</LatitudeDegrees>`,
      `<LongitudeDegrees>${lon.toFixed(7)}</LongitudeDegrees></Position>`,
      '<Extensions><ns3:TPX>',
      `<ns3:Speed>${((sogKn ?? 0) * METRES_PER_SECOND_PER_KN).toFixed(3)}</ns3:Speed>`,
      '</ns3:TPX></Extensions></Trackpoint>',
    ].join('\n'),
  );
  const activity = `<Activity><Lap><Track>${elements.join('\n')}</Track></Lap></Activity>`;
  return `<TrainingCenterDatabase><Activities>${activity}</Activities></TrainingCenterDatabase>`;
}

export function formatKmlTrack(points: TrackPoint[]): string {
  return [
    '<gx:Track>',
    ...points.map(({ t }) => `<when>${new Date(t).toISOString()}</when>`),
    ...points.map(({ lat, lon }) => `<gx:coord>${lon.toFixed(7)} ${lat.toFixed(7)} 0</gx:coord>`),
    '</gx:Track>',
  ].join('\n');
}

const ENCODERS: Record<TrackFormat, (points: TrackPoint[]) => string | Uint8Array> = {
  gpx: (trackPoints) => serializeGpx({ trackPoints }).replace('"Luffline"', '"Logger"'),
  tcx: formatTcx,
  kml: (points) => `<kml><Placemark>${formatKmlTrack(points)}</Placemark></kml>`,
  fit: encodeFit,
  vkx: encodeVkx,
  csv: (points) =>
    [...serializeCsvInChunks({ trackChunks: [points] })].join('').replace('lufflineSession', 'x'),
  nmea: (points) => points.map(formatNmeaPoint).join(''),
};

/** Returns `points` as another program's file, with the channels that `format` can hold. */
export function encodeTrackFile(format: TrackFormat, points: TrackPoint[]): Buffer {
  return Buffer.from(ENCODERS[format](points));
}
