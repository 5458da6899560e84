import { createTrackPoint } from '../../track/channels';
import {
  addPoint,
  createPointList,
  type FileContent,
  type PointList,
  type Reader,
} from '../fileContent';
import { parseIsoTime, parseNumber } from './textValues';
import { createXmlScanner } from './xmlScanner';

const GENERIC_NAME = /^(?:tracks?|path)?$/i;

/** Reads each `gx:Track`, which lists its times and then a coordinate for each. */
export function createKmlReader(content: FileContent): Reader<string> {
  const folderNames: (string | null)[] = [];
  const folderNamesByList = new Map<PointList, string>();
  let list = createPointList();
  let times: number[] = [];
  let coordinateCount = 0;
  let segmentIndex = 0;
  let untimedLineCount = 0;

  function readName(text: string, parentName: string | undefined): void {
    const name = GENERIC_NAME.test(text) ? null : text;
    if (parentName === 'placemark') list.name = name;
    else if (parentName === 'folder') folderNames[folderNames.length - 1] = name;
    else if (parentName === 'document') content.name = name;
  }

  function readCoordinate(text: string): void {
    const values = text.split(text.includes(',') ? ',' : ' ');
    const t = times[coordinateCount] ?? NaN;
    const point = createTrackPoint(t, parseNumber(values[1] ?? ''), parseNumber(values[0]));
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

  const scanner = createXmlScanner(content, {
    onOpen(name) {
      if (name === 'folder') folderNames.push(null);
      else if (name === 'placemark') list = createPointList(content.pointLists.length);
    },
    onClose(name, text, parentName) {
      if (name === 'when' && parentName === 'track') times.push(parseIsoTime(text));
      else if (name === 'coord') readCoordinate(text.trim());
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
      // Where placemarks share a name, their folders tell the boats apart.
      const { pointLists } = content;
      const hasDistinctNames =
        new Set(pointLists.map(({ name }) => name)).size === pointLists.length;
      for (const [namedList, folderName] of folderNamesByList) {
        if (namedList.name === null || !hasDistinctNames) namedList.name = folderName;
      }
    },
  };
}
