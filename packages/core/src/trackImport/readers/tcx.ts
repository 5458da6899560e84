import { KN_PER_SPEED_UNIT } from '../../geometry';
import { createTrackPoint } from '../../track/channels';
import { addPoint, createPointList, type FileContent, type Reader } from '../fileContent';
import { parseIsoTime, parseNumber } from './textValues';
import { createXmlScanner } from './xmlScanner';

/** Reads Garmin's Training Center XML, in which each lap or pause starts another `Track`. */
export function createTcxReader(content: FileContent): Reader<string> {
  let segmentIndex = 0;
  let list = createPointList();
  let point = createTrackPoint(NaN, NaN, NaN);

  return createXmlScanner(content, {
    onOpen(name) {
      if (name === 'track') segmentIndex += 1;
      else if (name === 'activity') list = createPointList(segmentIndex);
    },
    onClose(name, text) {
      if (name === 'time') point.t = parseIsoTime(text);
      else if (name === 'latitudedegrees') point.lat = parseNumber(text);
      else if (name === 'longitudedegrees') point.lon = parseNumber(text);
      else if (name === 'speed') point.sogKn = parseNumber(text) * KN_PER_SPEED_UNIT.mps;
      else if (name === 'trackpoint') {
        point.segmentIndex = segmentIndex;
        addPoint(content, list, point);
        point = createTrackPoint(NaN, NaN, NaN);
      }
    },
  });
}
