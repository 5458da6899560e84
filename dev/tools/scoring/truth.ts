import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  calculateCircularMeanDeg,
  findTimeInterval,
  interpolateDeg,
  parseTrackFile,
  type TrackPoint,
} from '@luffline/core';
import { z } from 'zod';

const TRUTH_SUFFIX = '.truth.json';

export const truthSchema = z.object({
  /** The mean of the minute that is centred on `t`. */
  wind: z
    .array(z.object({ t: z.number(), twdDeg: z.number(), twsKn: z.number().nullish() }))
    .min(1),
  manoeuvres: z.array(z.object({ t: z.number(), type: z.enum(['tack', 'gybe']) })),
});

/** What a boat's instruments recorded. */
export type Truth = z.infer<typeof truthSchema>;

export interface TruthTrack {
  name: string;
  trackPoints: TrackPoint[];
  truth: Truth;
}

/** Reads each file in `trackDirectory` that has a truth file of its name in `truthDirectory`. */
export function loadTruthTracks(
  truthDirectory: string,
  trackDirectory = truthDirectory,
): TruthTrack[] {
  const tracks = readdirSync(trackDirectory).flatMap((fileName) => {
    const { name } = path.parse(fileName);
    const truthPath = path.join(truthDirectory, name + TRUTH_SUFFIX);
    if (!existsSync(truthPath)) return [];
    const [{ points }] = parseTrackFile(readFileSync(path.join(trackDirectory, fileName))).tracks;
    const truth = truthSchema.parse(JSON.parse(readFileSync(truthPath, 'utf8')));
    return { name, trackPoints: points, truth };
  });
  if (tracks.length === 0) {
    throw new Error(
      `No file in ${trackDirectory} has a *${TRUTH_SUFFIX} file in ${truthDirectory}`,
    );
  }
  return tracks;
}

export function calculateMeanTwdDeg({ wind }: Truth): number {
  return calculateCircularMeanDeg(wind.map(({ twdDeg }) => twdDeg)) ?? 0;
}

export function interpolateTrueTwdDeg({ wind }: Truth, t: number): number {
  const { from, to, fraction } = findTimeInterval(wind, t);
  return interpolateDeg(from.twdDeg, to.twdDeg, fraction);
}
