import {
  analyzeSession,
  assertTrackFileByteCount,
  findLongestTrack,
  parseTrackFile,
  type ImportAnswers,
  type LineEnds,
  type TrackPoint,
} from '@luffline/core';

import type { PickedFile } from '@/ports/files';

import { addInstrumentChannels } from '../nmea/simulateInstruments';
import { runSimulation } from '../simulator';

export interface PlaybackSource {
  name: string;
  /** At least one point, in time order. */
  points: Omit<TrackPoint, 'accuracyM'>[];
  wind: { twdDeg: number; twsKn: number | null } | null;
  /** Null for a file. */
  startLine: LineEnds | null;
}

const SIMULATED_DURATION_S = 3 * 3600;
/** Playback replaces the times, so the date is arbitrary. */
const DATE_ANSWERS: ImportAnswers = { date: '2020-01-01', dateOrder: 'dayFirst' };

export function createSimulatedSource(): PlaybackSource {
  const simulation = runSimulation({ durationS: SIMULATED_DURATION_S });
  return {
    name: 'Simulated race',
    points: addInstrumentChannels(simulation),
    wind: simulation.meanWind,
    startLine: simulation.startLine,
  };
}

/** Analysis supplies the speed and course that a receiver has and most files lack. */
export async function loadFileSource(file: PickedFile): Promise<PlaybackSource> {
  assertTrackFileByteCount(file.byteCount);
  const { tracks } = parseTrackFile(await file.readBytes(), DATE_ANSWERS);
  const trackPoints = findLongestTrack(tracks).points;
  const { samples, report } = analyzeSession({ trackPoints, windRecords: [], polar: null });
  const points = samples.map((sample) => ({ ...sample, stwKn: null }));
  return { name: file.name, points, wind: report.wind, startLine: null };
}
