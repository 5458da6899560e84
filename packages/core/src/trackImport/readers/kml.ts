import { createTrackPoint } from '../../track/channels';
import type { TrackPoint } from '../../track/types';
import {
  addPoint,
  createPointList,
  type FileContent,
  type PointList,
  type Reader,
} from '../fileContent';
import { parseIsoTime, parseNumber } from './textValues';
import { createXmlScanner } from './xmlScanner';

const GENERIC_NAME = /^(?:tracks?|path|(?:track )?points)?$/i;

/** `text` is a longitude, a latitude and possibly an altitude. */
function parsePoint(t: number, text: string): TrackPoint {
  const [lon, lat = ''] = text.trim().split(text.includes(',') ? ',' : /\s+/);
  return createTrackPoint(t, parseNumber(lat), parseNumber(lon));
}

/**
 * Reads each `gx:Track`, which lists its times and then a coordinate for each. A file without one
 * may have a placemark with a time for each fix, and a folder for each track.
 */
export function createKmlReader(content: FileContent): Reader<string> {
  const folderNames: (string | null)[] = [];
  const folderNamesByList = new Map<PointList, string>();
  let list = createPointList();
  let times: number[] = [];
  let coordinateCount = 0;
  let segmentIndex = 0;
  let untimedLineCount = 0;
  const placemarkLists = new Set<PointList>();
  let placemarkList = createPointList();
  let placemark = { t: NaN, coordinates: '' };

  function readName(text: string, parentName: string | undefined): void {
    const name = GENERIC_NAME.test(text) ? null : text;
    if (parentName === 'placemark') list.name = name;
    else if (parentName === 'folder') folderNames[folderNames.length - 1] = name;
    else if (parentName === 'document') content.name = name;
  }

  function readCoordinate(text: string): void {
    const point = parsePoint(times[coordinateCount] ?? NaN, text);
    point.segmentIndex = segmentIndex;
    addPoint(content, list, point);
    coordinateCount += 1;
  }

  function endTrack(): void {
    content.skippedCounts.noPosition += Math.max(times.length - coordinateCount, 0);
    const folderName = folderNames.findLast(Boolean);
    if (folderName) folderNamesByList.set(list, folderName);
    times = [];
    coordinateCount = 0;
    segmentIndex += 1;
  }

  function endPlacemark(): void {
    if (placemark.t && placemark.coordinates) {
      placemarkList.name = folderNames.findLast(Boolean) ?? null;
      placemarkLists.add(placemarkList);
      addPoint(content, placemarkList, parsePoint(placemark.t, placemark.coordinates));
    }
  }

  const scanner = createXmlScanner(content, {
    onOpen(name) {
      if (name === 'folder') {
        folderNames.push(null);
        placemarkList = createPointList(content.pointLists.length);
      } else if (name === 'placemark') {
        list = createPointList(content.pointLists.length);
        placemark = { t: NaN, coordinates: '' };
      }
    },
    onClose(name, text, parentName) {
      if (name === 'when' && parentName === 'track') times.push(parseIsoTime(text));
      else if (name === 'coord') readCoordinate(text);
      else if (name === 'when' || name === 'begin') placemark.t = parseIsoTime(text);
      else if (name === 'coordinates' && parentName === 'point') placemark.coordinates = text;
      else if (name === 'placemark') endPlacemark();
      else if (name === 'track') endTrack();
      else if (name === 'name') readName(text.trim(), parentName);
      else if (name === 'folder') folderNames.pop();
      else if (name === 'linestring') untimedLineCount += 1;
    },
  });

  return {
    write: scanner.write,
    end() {
      scanner.end();
      endTrack();
      if (content.pointCount === 0) content.skippedCounts.noTime += untimedLineCount;
      // Beside a track, placemarks with times are marks or photos.
      const trackLists = content.pointLists.filter((pointList) => !placemarkLists.has(pointList));
      if (trackLists.length > 0) content.pointLists = trackLists;
      // Where placemarks share a name, their folders distinguish the boats.
      const { pointLists } = content;
      const hasDistinctNames =
        new Set(pointLists.map(({ name }) => name)).size === pointLists.length;
      for (const [namedList, folderName] of folderNamesByList) {
        if (namedList.name === null || !hasDistinctNames) namedList.name = folderName;
      }
    },
  };
}
