import { CHECK_NAMES, WIND_SOURCES } from '@luffline/core';
import { z } from 'zod';

import { createListSchema } from '../api/primitives';
import { findingSchema } from '../debrief/schema';
import { hullTypeSchema } from '../fields';

// Every object here is strict and holds only numbers and enums, so that no position, time of day,
// name or contact detail can reach the coach.

export const MAX_COACH_LEG_COUNT = 30;
export const MAX_COACH_START_COUNT = 12;

const valueSchema = z.number().min(-1e9).max(1e9);
const nullableValueSchema = valueSchema.nullable();
const countSchema = z.int().min(0).max(1e6);
const directionSchema = z.number().min(0).max(360);

/** Means over a period. `vmgKn` is a magnitude, and null on a reach. */
const speedsSchema = z.strictObject({
  durationS: valueSchema,
  sogKn: nullableValueSchema,
  vmgKn: nullableValueSchema,
  pctPolar: nullableValueSchema,
});

const pointOfSailSchema = speedsSchema.extend({
  portSogKn: nullableValueSchema,
  starboardSogKn: nullableValueSchema,
  twaDeg: nullableValueSchema,
  heelDeg: nullableValueSchema,
  targetSpeedKn: nullableValueSchema,
  targetTwaDeg: nullableValueSchema,
});

const legSchema = speedsSchema.extend({
  /** From 1, through the whole session. */
  number: countSchema,
  /** As the app shows it. Absent in a request from release 1.0.0. */
  name: z.strictObject({ kind: z.enum(['beat', 'reach', 'run']), number: countSchema }).optional(),
  /** Present if the legs are from several races. */
  raceNumber: countSchema.optional(),
  type: z.enum(['upwind', 'reach', 'downwind']),
  /** A negative gain is a loss. */
  shiftGainM: nullableValueSchema,
  currentGainM: nullableValueSchema,
  overstoodM: nullableValueSchema,
});

const manoeuvreMeansSchema = z.strictObject({
  count: countSchema,
  speedKeptPct: nullableValueSchema,
  recoveryS: nullableValueSchema,
  distanceLostM: nullableValueSchema,
});

const startSchema = z.strictObject({
  raceNumber: countSchema,
  /** At the gun. */
  sogKn: nullableValueSchema,
  line: z
    .strictObject({
      /** Behind the line at the gun. Negative when the boat was over. */
      distanceM: valueSchema,
      biasDeg: valueSchema,
      favoured: z.enum(['pin', 'boat', 'square']),
    })
    .nullable(),
});

const statisticsSchema = z.strictObject({
  hullType: hullTypeSchema.nullable(),
  /** Null when the figures cover the whole session. */
  raceNumber: countSchema.nullable(),
  durationS: valueSchema,
  distanceNm: valueSchema,
  avgSogKn: nullableValueSchema,
  maxSogKn: nullableValueSchema,
  avgPctPolar: nullableValueSchema,
  liftedTackPct: nullableValueSchema,
  upwind: pointOfSailSchema,
  reach: pointOfSailSchema,
  downwind: pointOfSailSchema,
  tacks: manoeuvreMeansSchema,
  gybes: manoeuvreMeansSchema,
  legCount: countSchema,
  /** The longest legs, in the order sailed. */
  legs: createListSchema(legSchema, MAX_COACH_LEG_COUNT),
  starts: createListSchema(startSchema, MAX_COACH_START_COUNT),
});

const conditionsSchema = z.strictObject({
  wind: z
    .strictObject({
      twdDeg: directionSchema,
      twsKn: nullableValueSchema,
      source: z.enum(WIND_SOURCES),
    })
    .nullable(),
  /** From the furthest left to the furthest right, estimated from close-hauled courses. */
  shiftRangeDeg: nullableValueSchema,
  waveHeightM: nullableValueSchema,
  currentSpeedKn: nullableValueSchema,
  currentDirDeg: directionSchema.nullable(),
});

/** Everything that the coach knows about a session. */
export const coachContextSchema = z.strictObject({
  statistics: statisticsSchema,
  conditions: conditionsSchema,
  /** In descending order of `lostM`. */
  findings: createListSchema(findingSchema, CHECK_NAMES.length),
  skippedChecks: createListSchema(z.enum(CHECK_NAMES), CHECK_NAMES.length),
});

export type CoachContext = z.infer<typeof coachContextSchema>;
export type CoachStatistics = CoachContext['statistics'];
export type CoachSpeeds = z.infer<typeof speedsSchema>;
export type CoachLeg = z.infer<typeof legSchema>;
