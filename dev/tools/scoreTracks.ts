import { parseArgs } from 'node:util';

import { splitRuns, type TrackPoint } from '@luffline/core';

import { parseNumberOption, resolveArgumentPath } from './arguments';
import { runTool } from './runTool';
import { scoreLastTack } from './scoring/scoreLastTack';
import { scoreRaces } from './scoring/scoreRaces';
import { scoreTrack, type TrackScore } from './scoring/scoreTrack';
import { summarizeScores } from './scoring/summarizeScores';
import { loadTruthTracks } from './scoring/truth';

const USAGE =
  'Usage: npm run score -- DIRECTORY [--positions-only] [--interval SECONDS] [--twd-offset=DEG] [--logs DIRECTORY] [--races DIRECTORY]';
/** The error of a wind that was judged by eye. */
const WRONG_WIND_OFFSETS_DEG = [-15, 15];

function downsampleTrack(trackPoints: TrackPoint[], intervalS: number): TrackPoint[] {
  const getIntervalIndex = ({ t }: TrackPoint): number => Math.floor(t / 1000 / intervalS);
  return splitRuns(
    trackPoints,
    (previous, next) => getIntervalIndex(previous) !== getIntervalIndex(next),
  ).map(([first]) => first);
}

runTool(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'positions-only': { type: 'boolean' },
      interval: { type: 'string' },
      'twd-offset': { type: 'string' },
      logs: { type: 'string' },
      races: { type: 'string' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const intervalS = parseNumberOption('interval', values.interval, 1, 30) ?? 1;
  const twdOffsetDeg = parseNumberOption('twd-offset', values['twd-offset'], -180, 180) ?? 0;
  const pointOverrides = values['positions-only'] ? { sogKn: null, cogDeg: null } : {};

  const directory = resolveArgumentPath(positionals[0]);
  const trackDirectory = values.logs === undefined ? directory : resolveArgumentPath(values.logs);
  const tracks = loadTruthTracks(directory, trackDirectory).map((track) => ({
    ...track,
    trackPoints: downsampleTrack(track.trackPoints, intervalS).map((point) => ({
      ...point,
      ...pointOverrides,
    })),
  }));

  const scoreTracks = (offsetDeg: number): TrackScore[] =>
    tracks.map(({ trackPoints, truth }) => scoreTrack(trackPoints, truth, offsetDeg));
  const scores = scoreTracks(twdOffsetDeg);
  return {
    tracks: scores.map((score, index) => ({
      name: tracks[index].name,
      ...summarizeScores([score]),
    })),
    total: summarizeScores(scores),
    wrongWind: WRONG_WIND_OFFSETS_DEG.map((offsetDeg) => {
      const { medianWindErrorDeg, precisionPct, recallPct } = summarizeScores(
        scoreTracks(offsetDeg),
      );
      return { twdOffsetDeg: offsetDeg, medianWindErrorDeg, precisionPct, recallPct };
    }),
    races: scoreRaces(values.races === undefined ? directory : resolveArgumentPath(values.races)),
    lastTack: {
      withWind: scoreLastTack(tracks, twdOffsetDeg),
      withoutWind: scoreLastTack(tracks, null),
    },
  };
});
