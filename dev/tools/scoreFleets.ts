import { parseArgs } from 'node:util';

import {
  calculateDestination,
  calculateMeanBy,
  roundToDecimals,
  type TrackPoint,
} from '@luffline/core';
import { median, sample } from 'simple-statistics';

import { createUniformSource } from '../simulator/random';
import { parseArgumentFile, parseNumberOption } from './arguments';
import { loadFleet } from './loadTrackFile';
import { runTool } from './runTool';
import { measureDisturbanceS, scoreFleet, type FleetScore } from './scoring/scoreFleet';
import { timingSchema } from './scoring/scoreRaces';

const USAGE = 'Usage: npm run score:fleet -- TRACK_FILE TRUTH_FILE [--sets N] [--seed N]';
const SET_SIZES = [8, 4, 2];
const DEFAULT_SET_COUNT = 100;

function summarizeScores(scores: FleetScore[]): Record<string, number> {
  const convertToPct = (fraction: number): number => roundToDecimals(100 * fraction, 1);
  return {
    setCount: scores.length,
    courseFoundPct: convertToPct(calculateMeanBy(scores, (score) => Number(score.hasCourse))),
    roundingsPct: convertToPct(calculateMeanBy(scores, (score) => score.roundingFraction)),
    worstRoundingsPct: convertToPct(Math.min(...scores.map((score) => score.roundingFraction))),
    finishesPct: convertToPct(calculateMeanBy(scores, (score) => score.finishFraction)),
    medianGunErrorS: median(scores.map((score) => score.gunErrorS)),
    maxCauseErrorS: Math.max(...scores.map((score) => score.maxCauseErrorS)),
  };
}

/** The boat reverses after `fraction` of its track, and retraces that track. */
function createRetiredTrack(points: TrackPoint[], fraction: number): TrackPoint[] {
  const outbound = points.slice(0, Math.round(points.length * fraction));
  const turnT = outbound[outbound.length - 1].t;
  const inbound = outbound.map((point) => ({ ...point, t: 2 * turnT - point.t, cogDeg: null }));
  return [...outbound, ...inbound.reverse().slice(1)];
}

function moveTrack(points: TrackPoint[], distanceM: number): TrackPoint[] {
  return points.map((point) => ({ ...point, ...calculateDestination(point, distanceM, 315) }));
}

runTool(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sets: { type: 'string' }, seed: { type: 'string' } },
  });
  if (positionals.length !== 2) throw new Error(USAGE);
  const setCount = parseNumberOption('sets', values.sets, 1, 10_000) ?? DEFAULT_SET_COUNT;
  const drawUniform = createUniformSource(parseNumberOption('seed', values.seed, 1, 1e9) ?? 1);
  const members = loadFleet([positionals[0]]);
  const truth = timingSchema.parse(
    parseArgumentFile(positionals[1], (bytes) => JSON.parse(new TextDecoder().decode(bytes))),
  );

  const scoreSets = (size: number): FleetScore[] =>
    Array.from({ length: setCount }, () => scoreFleet(sample(members, size, drawUniform), truth));
  const [{ input }, ...others] = members;
  const measureErrorS = (points: TrackPoint[]): number => measureDisturbanceS(others, points);
  return {
    all: summarizeScores([scoreFleet(members, truth)]),
    ...Object.fromEntries(
      SET_SIZES.map((size) => [`setsOf${size}`, summarizeScores(scoreSets(size))]),
    ),
    maxChangeOfOtherBoatsS: {
      retired: [0.1, 0.35, 0.6, 0.8].map((fraction) =>
        measureErrorS(createRetiredTrack(input.trackPoints, fraction)),
      ),
      otherCourse: [300, 1000, 3000].map((distanceM) =>
        measureErrorS(moveTrack(input.trackPoints, distanceM)),
      ),
    },
  };
});
