import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { FileContent, Reader } from '../fileContent';
import type { ImportAnswers, TrackFormat } from '../types';
import { createCsvReader, findCsvHeader } from './csv';
import { createFitReader } from './fit';
import { hasFitHeader } from './fitBatches';
import { createGpxReader } from './gpx';
import { createKmlReader } from './kml';
import { createNmeaReader } from './nmeaLog';
import { createTcxReader } from './tcx';
import { createVkxReader, hasVkxRows } from './vkx';

type FormatReader<Chunk> = Reader<Chunk> & { format: TrackFormat };

const XML_ROOT = /<(?:[\w.-]{1,40}:)?(gpx|kml|TrainingCenterDatabase)[\s>/]/i;
const XML_COMMENT = /<!--[^]*?(?:-->|$)/g;
const NMEA_ADDRESS = /\$[A-Z][A-Z0-9][A-Z]{3},|!AIVD[MO],/;

function createTextReader(
  head: string,
  content: FileContent,
  answers: ImportAnswers,
): FormatReader<string> | null {
  const rootName = XML_ROOT.exec(head.replace(XML_COMMENT, ''))?.[1].toLowerCase();
  if (rootName === 'gpx') return { format: 'gpx', ...createGpxReader(content) };
  if (rootName === 'kml') return { format: 'kml', ...createKmlReader(content) };
  if (rootName) return { format: 'tcx', ...createTcxReader(content) };
  if (NMEA_ADDRESS.test(head)) return { format: 'nmea', ...createNmeaReader(content, answers) };
  const header = findCsvHeader(head);
  return header && { format: 'csv', ...createCsvReader(content, answers, header) };
}

/**
 * Returns a reader for the file that starts with `head`, or null for an unknown format. Only the
 * content is used, because shared files often lose their extension.
 */
export function createReader(
  head: Uint8Array,
  content: FileContent,
  answers: ImportAnswers,
): FormatReader<Uint8Array> | null {
  if (hasFitHeader(head)) return { format: 'fit', ...createFitReader(content) };
  if (hasVkxRows(head)) return { format: 'vkx', ...createVkxReader(content) };

  const decoder = new TextDecoder(getBOMEncoding(head) ?? 'utf-8');
  const textReader = createTextReader(decoder.decode(head), content, answers);
  return (
    textReader && {
      ...textReader,
      write: (bytes) => textReader.write(decoder.decode(bytes, { stream: true })),
    }
  );
}
