import {
  decodeTrackChunk,
  serializeCsvInChunks,
  serializeGpxInChunks,
  type Position,
  type RaceReport,
  type TrackPoint,
} from '@luffline/core';

import type { Session } from '@/database/schema';

import type { ServiceContext } from '../context';
import { createFileName } from '../createFileName';
import type { Analyzer } from './analyzer';
import { loadSessionDetails } from './sessionDetails';

/** Each key is also the file's extension. */
const EXPORT_FORMATS = {
  gpx: { mimeType: 'application/gpx+xml', serialize: serializeGpxInChunks },
  csv: { mimeType: 'text/csv', serialize: serializeCsvInChunks },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export interface SessionExporter {
  /** Shares the whole session as one file, with one chunk of its track in memory at a time. */
  exportSession(session: Session, format: ExportFormat): Promise<void>;
}

type ExporterDependencies = Pick<ServiceContext, 'ports' | 'repositories' | 'i18n'> & {
  analyzer: Analyzer;
};

export function createSessionExporter({
  ports: { crashReporter, files },
  repositories,
  i18n: { t },
  analyzer,
}: ExporterDependencies): SessionExporter {
  function* readTrackChunks(sessionId: string): Generator<TrackPoint[]> {
    for (const chunk of repositories.tracks.listChunks(sessionId)) yield decodeTrackChunk(chunk);
  }

  /** A failed analysis must not prevent the export of the track. */
  async function loadRaces(session: Session): Promise<RaceReport[]> {
    try {
      return (await analyzer.loadReport(session)).races;
    } catch (error) {
      crashReporter.reportError(error, 'loadExportedRaces');
      return [];
    }
  }

  /** The lines and marks, in the form that other programs draw. */
  function listWaypoints(races: RaceReport[]): (Position & { name: string })[] {
    return races.flatMap(({ number: race, line, marks }) => [
      ...(line
        ? [
            { ...line.pin, name: t('sessions.waypoints.pin', { race }) },
            { ...line.boatEnd, name: t('sessions.waypoints.boatEnd', { race }) },
          ]
        : []),
      ...marks.flatMap(({ number: mark, positions }) =>
        positions.map((position) => ({
          ...position,
          name: t('sessions.waypoints.mark', { race, mark }),
        })),
      ),
    ]);
  }

  return {
    async exportSession(session, format) {
      const races = await loadRaces(session);
      const { mimeType, serialize } = EXPORT_FORMATS[format];
      return files.shareFile({
        name: createFileName(session.name, format),
        mimeType,
        parts: serialize({
          ...loadSessionDetails(repositories, session),
          waypoints: listWaypoints(races),
          trackChunks: readTrackChunks(session.id),
        }),
      });
    },
  };
}
