import {
  CAUSES_BY_LOSS_KIND,
  CHECK_NAMES,
  LOSS_CAUSES,
  MAX_STRENGTH_COUNT,
  TACK_SIDES,
  type Debrief,
  type Finding,
  type LossKind,
} from '@luffline/core';
import { z } from 'zod';

import { createListSchema } from '../api/primitives';

/** The most `legs`, and the most `observations`, in a transmitted debrief. */
export const MAX_DEBRIEF_LIST_LENGTH = 60;

const LOSS_KINDS = Object.keys(CAUSES_BY_LOSS_KIND) as LossKind[];

export const valueSchema = z.number().min(-1e9).max(1e9);
export const countSchema = z.int().min(0).max(1e6);
export const sideSchema = z.enum(TACK_SIDES);
export const manoeuvreTypeSchema = z.enum(['tack', 'gybe']);
const causeSchema = z.enum(LOSS_CAUSES);
const kindSchema = z.enum(LOSS_KINDS);
const raceNumberSchema = countSchema.nullable();
const costSchema = z.strictObject({ lostM: valueSchema, lostS: valueSchema });
const causeCostSchema = costSchema.extend({ cause: causeSchema });
const causeCostsSchema = createListSchema(causeCostSchema, LOSS_CAUSES.length);
export const legNameSchema = z.strictObject({
  kind: z.enum(['beat', 'reach', 'run']),
  number: countSchema,
});
const legLabelSchema = z.strictObject({
  index: countSchema,
  name: legNameSchema,
  raceNumber: raceNumberSchema,
});
const legCostSchema = legLabelSchema.extend(costSchema.shape);

const baseFindingSchema = z.strictObject({ lostM: valueSchema });
const manoeuvreFindingSchema = baseFindingSchema.extend({
  type: manoeuvreTypeSchema,
  count: countSchema,
  speedKeptPct: valueSchema,
});

const findingSchema: z.ZodType<Finding> = z.discriminatedUnion('kind', [
  manoeuvreFindingSchema.extend({ kind: z.literal('slowManoeuvres'), recoveryS: valueSchema }),
  manoeuvreFindingSchema.extend({
    kind: z.literal('slowDirection'),
    toSide: sideSchema,
    otherSpeedKeptPct: valueSchema,
  }),
  baseFindingSchema.extend({
    kind: z.enum(['sailingLow', 'pinching']),
    tackCount: countSchema,
    speedKn: valueSchema,
    twaDeg: valueSchema,
    targetTwaDeg: valueSchema,
  }),
  baseFindingSchema.extend({
    kind: z.literal('slowSide'),
    side: sideSchema,
    tackCount: countSchema,
    speedKn: valueSchema,
    otherSpeedKn: valueSchema,
  }),
  baseFindingSchema.extend({
    kind: z.literal('headedTack'),
    tackCount: countSchema,
    liftDeg: valueSchema,
  }),
  baseFindingSchema.extend({
    kind: z.literal('excessHeel'),
    heelDeg: valueSchema,
    otherHeelDeg: valueSchema,
    speedLossKn: valueSchema,
  }),
]);

const ownReferenceSchema = z.strictObject({
  kind: z.enum(['polar', 'own']),
  hasLoggedWind: z.boolean(),
});

const referenceSchema = z.discriminatedUnion('kind', [
  ownReferenceSchema,
  z.strictObject({
    kind: z.literal('fleet'),
    basis: z.enum(['median', 'boat']),
    boatCount: countSchema,
  }),
]);

const lossSchema = causeCostSchema.extend({
  avoidable: costSchema,
  parts: createListSchema(
    costSchema.extend({ kind: kindSchema, count: countSchema }),
    LOSS_KINDS.length,
  ).refine((parts) => parts.length > 0, 'expected at least one part'),
  worstLeg: legCostSchema,
});

const successCountSchema = z.strictObject({ count: countSchema, totalCount: countSchema });

const sideResultSchema = z.strictObject({
  leg: legLabelSchema,
  side: z.enum(['left', 'right']),
  gainS: valueSchema,
});
const unfavouredSideSchema = sideResultSchema.extend({ kind: z.literal('unfavouredSide') });

const strengthSchema = z.discriminatedUnion('kind', [
  sideResultSchema.extend({ kind: z.literal('favouredSide') }),
  z.strictObject({ kind: z.literal('gain'), cause: causeSchema, gainS: valueSchema }),
  z.strictObject({
    kind: z.literal('goodStart'),
    raceNumber: raceNumberSchema,
    sogKn: valueSchema,
  }),
  z.strictObject({
    kind: z.literal('bestManoeuvre'),
    type: manoeuvreTypeSchema,
    speedKeptPct: valueSchema,
    leg: legLabelSchema,
  }),
  successCountSchema.extend({ kind: z.literal('goodManoeuvres'), type: manoeuvreTypeSchema }),
  successCountSchema.extend({ kind: z.enum(['goodLaylines', 'cleanRoundings']) }),
]);

const observationSchema = z.discriminatedUnion('kind', [
  unfavouredSideSchema,
  z.strictObject({
    kind: z.literal('sideDifference'),
    slowSide: sideSchema,
    speedKn: valueSchema,
    otherSpeedKn: valueSchema,
  }),
  z.strictObject({
    kind: z.literal('missedLine'),
    raceNumber: raceNumberSchema,
    distanceM: valueSchema,
  }),
]);

const lossesSchema = createListSchema(lossSchema, LOSS_CAUSES.length);

const practiceSchema = z.discriminatedUnion('source', [
  z.strictObject({ source: z.enum(['loss', 'ownTrack']), kind: kindSchema, avoidable: costSchema }),
  z.strictObject({
    source: z.literal('courseSide'),
    worstBeat: unfavouredSideSchema,
    avoidable: costSchema,
  }),
  z.strictObject({ source: z.literal('finding'), finding: findingSchema }),
]);

/** Every object is strict, so no position, time of day or name can be added to it. */
export const debriefSchema: z.ZodType<Debrief> = z.strictObject({
  reference: referenceSchema,
  total: costSchema,
  losses: lossesSchema,
  ownTrack: z
    .strictObject({ reference: ownReferenceSchema, losses: lossesSchema })
    .nullable()
    .default(null),
  gains: causeCostsSchema,
  legs: createListSchema(
    legCostSchema.extend({ causes: causeCostsSchema }),
    MAX_DEBRIEF_LIST_LENGTH,
  ),
  findings: createListSchema(findingSchema, CHECK_NAMES.length),
  strengths: createListSchema(strengthSchema, MAX_STRENGTH_COUNT),
  observations: createListSchema(observationSchema, MAX_DEBRIEF_LIST_LENGTH),
  practice: practiceSchema.nullable(),
  skippedChecks: createListSchema(z.enum(CHECK_NAMES), CHECK_NAMES.length),
});
