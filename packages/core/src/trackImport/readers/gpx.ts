import { KN_PER_SPEED_UNIT } from '../../geometry';
import { createTrackPoint, TRACK_CHANNEL_NAMES, type TrackChannel } from '../../track/channels';
import type { TrackPoint } from '../../track/types';
import { getGpxElementName, GPX_CREATOR } from '../../trackExport/serializeGpx';
import {
  addPoint,
  createPointList,
  readExportedDetails,
  type FileContent,
  type Reader,
} from '../fileContent';
import { parseIsoTime, parseNumber } from './textValues';
import { createXmlScanner } from './xmlScanner';

const ELEMENT_CHANNELS = new Map<string, TrackChannel>([
  ...TRACK_CHANNEL_NAMES.map(
    (channel) => [getGpxElementName(channel).toLowerCase(), channel] as const,
  ),
  ['bearing', 'cogDeg'],
  ['cog', 'cogDeg'],
  ['navionics_speed', 'sogKn'],
]);
/** Nearly every file spells an attribute as `prefix`, which is faster to find than `pattern`. */
const LAT_ATTRIBUTE = { prefix: ' lat="', pattern: /\slat\s*=\s*["']([^"']*)/i };
const LON_ATTRIBUTE = { prefix: ' lon="', pattern: /\slon\s*=\s*["']([^"']*)/i };

function parseAttribute(attributes: string, { prefix, pattern }: typeof LAT_ATTRIBUTE): number {
  const prefixIndex = attributes.indexOf(prefix);
  if (prefixIndex < 0) return parseNumber(pattern.exec(attributes)?.[1] ?? '');
  const startIndex = prefixIndex + prefix.length;
  const endIndex = attributes.indexOf('"', startIndex);
  return parseNumber(attributes.slice(startIndex, endIndex < 0 ? undefined : endIndex));
}

/** Reads GPX 1.0 and 1.1. A point's values may be at any depth and under any namespace prefix. */
export function createGpxReader(content: FileContent): Reader<string> {
  let trackCount = 0;
  let trackName: string | null = null;
  let segmentIndex = 0;
  let list = createPointList();
  let point: TrackPoint | null = null;

  function onOpen(name: string, attributes: string): void {
    if (name === 'trkpt') {
      const lat = parseAttribute(attributes, LAT_ATTRIBUTE);
      point = createTrackPoint(NaN, lat, parseAttribute(attributes, LON_ATTRIBUTE));
      point.segmentIndex = segmentIndex;
    } else if (name === 'trkseg') {
      segmentIndex += 1;
      list = createPointList(trackCount, trackName);
    } else if (name === 'trk') {
      trackCount += 1;
      trackName = null;
    } else if (name === 'gpx' && attributes.includes(`creator="${GPX_CREATOR}"`)) {
      readExportedDetails(content, '{}');
      content.isLegacyExport = true;
    }
  }

  function readValue(target: TrackPoint, name: string, text: string): void {
    const channel = ELEMENT_CHANNELS.get(name);
    if (!channel) return;
    const value = parseNumber(text);
    if (Number.isNaN(value)) return;
    target[channel] ??= channel === 'sogKn' ? value * KN_PER_SPEED_UNIT.mps : value;
  }

  function onClose(name: string, text: string, parentName: string | undefined): void {
    if (point) {
      if (name === 'trkpt') {
        addPoint(content, list, point);
        point = null;
      } else if (name === 'time') point.t ||= parseIsoTime(text);
      else readValue(point, name, text);
    } else if (name === 'name' && parentName === 'trk') {
      trackName = text.trim() || null;
    } else if (name === 'name' && (parentName === 'metadata' || parentName === 'gpx')) {
      content.name = text.trim() || null;
    } else if (name === 'session' && content.exportedDetails) {
      readExportedDetails(content, text);
      content.isLegacyExport = false;
    }
  }

  return createXmlScanner(content, { onOpen, onClose });
}
