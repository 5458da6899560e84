import { CHECK_NAMES, GAIN_CAUSES, WIND_SOURCES } from '@luffline/core';
import { z } from 'zod';

import { createListSchema } from '../api/primitives';
import {
  countSchema,
  debriefSchema,
  legNameSchema,
  manoeuvreTypeSchema,
  sideSchema,
  valueSchema,
} from '../debrief/schema';
import { hullTypeSchema } from '../fields';
import { displayUnitsSchema, STORED_UNITS } from '../units';

// Every object here is strict and holds only numbers, booleans and enums, so that no position, time
// of day, name or note can reach the coach. Release 1.0.0 omits each field that has a default.

export const MAX_COACH_RACE_COUNT = 16;
export const MAX_COACH_BOAT_COUNT = 100;
export const MAX_COACH_LEG_COUNT = 120;
export const MAX_COACH_MANOEUVRE_COUNT = 600;

const nullableValueSchema = valueSchema.nullable().default(null);
const nullableCountSchema = countSchema.nullable().default(null);
const directionSchema = z.number().min(0).max(360);
const courseSideSchema = z.enum(['left', 'middle', 'right']).nullable();

/** Against the rival, which is the boat that the question names, or else the best-placed other. */
const gainSchema = z.strictObject({
  gainS: valueSchema,
  gainsByCauseS: z.record(z.enum(GAIN_CAUSES), valueSchema),
});

/** Means over a period. `vmgKn` is a magnitude, and null on a reach. */
const sailingSchema = z.strictObject({
  durationS: valueSchema,
  distanceNm: nullableValueSchema,
  sogKn: nullableValueSchema,
  vmgKn: nullableValueSchema,
  pctPolar: nullableValueSchema,
  twaDeg: nullableValueSchema,
  heelDeg: nullableValueSchema,
});

const pointOfSailSchema = sailingSchema.extend({
  portDurationS: nullableValueSchema,
  portSogKn: nullableValueSchema,
  portVmgKn: nullableValueSchema,
  portTwaDeg: nullableValueSchema,
  starboardDurationS: nullableValueSchema,
  starboardSogKn: nullableValueSchema,
  starboardVmgKn: nullableValueSchema,
  starboardTwaDeg: nullableValueSchema,
  targetSpeedKn: nullableValueSchema,
  targetTwaDeg: nullableValueSchema,
  pctTargetVmg: nullableValueSchema,
});

const markSchema = z.strictObject({
  number: countSchema,
  rounding: z
    .strictObject({ entrySpeedKn: valueSchema, exitSpeedKn: valueSchema, lostM: valueSchema })
    .nullable(),
});

/** The boat within its fleet, at the end of a leg. */
const standingSchema = z.strictObject({
  rank: countSchema,
  gapS: valueSchema,
  rankGain: nullableValueSchema,
  rivalGain: gainSchema.nullable(),
  rivalSogKn: nullableValueSchema,
  sides: z
    .strictObject({
      favouredSide: courseSideSchema,
      ownSide: courseSideSchema,
      advantageS: valueSchema,
    })
    .nullable(),
});

const legSchema = sailingSchema.extend({
  /** From 1, through the whole session. */
  number: countSchema,
  name: legNameSchema.nullable().default(null),
  raceNumber: nullableCountSchema,
  type: z.enum(['upwind', 'reach', 'downwind']),
  twsKn: nullableValueSchema,
  /** This and the next three are those of a beat's panel on the Wind tab. */
  twdDeg: nullableValueSchema,
  shiftRangeDeg: nullableValueSchema,
  liftedTackPct: nullableValueSchema,
  /** A negative gain is a loss. */
  shiftGainM: nullableValueSchema,
  currentGainM: nullableValueSchema,
  overstoodM: nullableValueSchema,
  approachSide: sideSchema.nullable().default(null),
  /** The mark that ends the leg. */
  mark: markSchema.nullable().default(null),
  standing: standingSchema.nullable().default(null),
});

const manoeuvreSchema = z.strictObject({
  type: manoeuvreTypeSchema,
  toSide: sideSchema,
  context: z.enum(['racing', 'preStart', 'rounding', 'quickPair', 'outsideRace']),
  raceNumber: nullableCountSchema,
  legNumber: nullableCountSchema,
  grade: z.enum(['A', 'B', 'C', 'D', 'E']).nullable(),
  entrySpeedKn: valueSchema,
  minSpeedKn: valueSchema,
  speedKeptPct: valueSchema,
  recoveryS: valueSchema,
  turnAngleDeg: valueSchema,
  distanceLostM: nullableValueSchema,
});

const manoeuvreMeansSchema = z.strictObject({
  count: countSchema,
  speedKeptPct: nullableValueSchema,
  recoveryS: nullableValueSchema,
  turnAngleDeg: nullableValueSchema,
  distanceLostM: nullableValueSchema,
});

const manoeuvreSummarySchema = manoeuvreMeansSchema.extend({
  /** By the side that the boat turned to. */
  bySide: z.record(sideSchema, manoeuvreMeansSchema).nullable().default(null),
});

const startSchema = z.strictObject({
  raceNumber: countSchema,
  isGunEstimated: z.boolean().default(false),
  /** At the gun. */
  sogKn: nullableValueSchema,
  settledSogKn: nullableValueSchema,
  line: z
    .strictObject({
      /** Behind the line at the gun. Negative when the boat was over. */
      distanceM: valueSchema,
      lateS: nullableValueSchema,
      fractionFromPin: nullableValueSchema,
      biasDeg: valueSchema,
      favoured: z.enum(['pin', 'boat', 'square']),
    })
    .nullable(),
});

const statisticsSchema = z.strictObject({
  /** Null when the values cover the whole session. */
  raceNumber: countSchema.nullable(),
  durationS: valueSchema,
  distanceNm: valueSchema,
  avgSogKn: nullableValueSchema,
  maxSogKn: nullableValueSchema,
  avgPctPolar: nullableValueSchema,
  upwind: pointOfSailSchema,
  reach: pointOfSailSchema,
  downwind: pointOfSailSchema,
  tacks: manoeuvreSummarySchema,
  gybes: manoeuvreSummarySchema,
});

const conditionsSchema = z.strictObject({
  wind: z
    .strictObject({
      twdDeg: directionSchema,
      twsKn: nullableValueSchema,
      source: z.enum(WIND_SOURCES),
    })
    .nullable(),
  waveHeightM: nullableValueSchema,
  currentSpeedKn: nullableValueSchema,
  currentDirDeg: directionSchema.nullable(),
  /** Only release 1.0.0 sends it, and no answer uses it. */
  shiftRangeDeg: valueSchema.nullish(),
});

/** The whole session, or one race. */
const periodSchema = z.strictObject({
  statistics: statisticsSchema,
  conditions: conditionsSchema,
  debrief: debriefSchema.nullable().default(null),
  /** Only for a race in a fleet. `rank` and `gapS` are null if the boat did not finish. */
  result: z
    .strictObject({
      boatCount: countSchema,
      rank: nullableCountSchema,
      gapS: nullableValueSchema,
      /** Of each finisher behind the winner, in finishing order. Release 1.1.0 omits it. */
      finishGapsS: createListSchema(valueSchema, MAX_COACH_BOAT_COUNT).default([]),
      rivalGain: gainSchema,
      isRivalNamed: z.boolean().default(false),
      /** Behind the fleet's line at the gun. That line may be inferred from the tracks. */
      lineDistanceM: nullableValueSchema,
    })
    .nullable()
    .default(null),
});

const LEGACY_EVIDENCE_KEYS = `count speedKeptPct otherSpeedKeptPct recoveryS tackCount twaDeg
  targetTwaDeg speedKn otherSpeedKn liftDeg markCount excessAngleDeg overstoodM lateS heelDeg
  otherHeelDeg speedLossKn`.split(/\s+/);

const legacyFindingSchema = z.strictObject({
  ...Object.fromEntries(LEGACY_EVIDENCE_KEYS.map((key) => [key, valueSchema.optional()])),
  kind: z.enum([
    'slowManoeuvres',
    'slowDirection',
    'slowOutliers',
    'sailingLow',
    'pinching',
    'slowSide',
    'headedTack',
    'overstanding',
    'lateStart',
    'excessHeel',
  ]),
  lostM: valueSchema,
  type: manoeuvreTypeSchema.optional(),
  side: sideSchema.optional(),
  toSide: sideSchema.optional(),
});

/** All of a session's data that the coach can answer from. */
export const coachContextSchema = periodSchema.extend({
  statistics: statisticsSchema.extend({
    hullType: hullTypeSchema.nullable(),
    legCount: countSchema,
    /** The longest legs, in the order sailed. */
    legs: createListSchema(legSchema, MAX_COACH_LEG_COUNT),
    starts: createListSchema(startSchema, MAX_COACH_RACE_COUNT),
    /** Only release 1.0.0 sends it, and no answer uses it. */
    liftedTackPct: valueSchema.nullish(),
  }),
  races: createListSchema(periodSchema, MAX_COACH_RACE_COUNT).default([]),
  /** In the order sailed. Null if there are too many to send. */
  manoeuvres: createListSchema(manoeuvreSchema, MAX_COACH_MANOEUVRE_COUNT).nullable().default(null),
  /** The race that a question is about unless it names another. */
  selectedRaceNumber: nullableCountSchema,
  units: displayUnitsSchema.strict().default(STORED_UNITS),
  /** Release 1.0.0 sends these two in place of `debrief`. */
  findings: createListSchema(legacyFindingSchema, CHECK_NAMES.length).optional(),
  skippedChecks: createListSchema(z.enum(CHECK_NAMES), CHECK_NAMES.length).optional(),
});

export type CoachContext = z.infer<typeof coachContextSchema>;
export type CoachPeriod = z.infer<typeof periodSchema>;
export type CoachSailing = z.infer<typeof sailingSchema>;
export type CoachLeg = z.infer<typeof legSchema>;
export type CoachManoeuvre = z.infer<typeof manoeuvreSchema>;
export type CoachManoeuvreMeans = z.infer<typeof manoeuvreMeansSchema>;
export type CoachStart = z.infer<typeof startSchema>;
export type LegacyFinding = z.infer<typeof legacyFindingSchema>;
