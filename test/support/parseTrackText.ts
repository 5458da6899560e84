import {
  parseTrackFile,
  type ImportAnswers,
  type ParsedTrackFile,
  type TrackPoint,
} from '@luffline/core';

export function parseText(text: string, answers?: ImportAnswers): ParsedTrackFile {
  return parseTrackFile(Buffer.from(text), answers);
}

/** Returns the points of the first track in `text`. */
export function parsePoints(text: string, answers?: ImportAnswers): TrackPoint[] {
  return parseText(text, answers).tracks[0].points;
}
