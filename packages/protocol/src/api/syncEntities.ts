import { areConflictingWindRecords, type TimeRange } from '@luffline/core';

import { ENTITY_PAYLOAD_SCHEMAS, type EntityPayload, type EntityType } from './syncPayloads';

/** Two people who enter one start from memory or from a chart agree to within a start sequence. */
const MAX_GUN_DIFFERENCE_MS = 5 * 60_000;
/** Shorter than the reach from a windward mark to its offset mark. */
const MAX_MARK_DIFFERENCE_MS = 10_000;

export type ParentType = 'boat' | 'session';

/** An entity with its edit times. */
export interface VersionedEntity<Fields> {
  fields: Fields;
  updatedAt: number;
  fieldTimes: Record<string, number>;
}

interface EntityRules<Payload> {
  /** The payload names its parent in the field `${parentType}Id`. */
  parentType: ParentType | null;
  /** The fields whose change queues the dependent sessions for analysis. */
  analysisInputs: (keyof Payload)[] | 'all';
  /** Fields that are valid only together, so that an edit of one counts as an edit of all. */
  linkedFields?: (keyof Payload)[] | 'all';
  /**
   * Returns whether two entities with one parent, created on different devices, are duplicates.
   * Sync then keeps one, with the later edit. Omit it for a type without duplicates.
   */
  isDuplicate?(first: Payload, second: Payload): boolean;
  /**
   * Returns whether `entity` must be deleted because of `other`, which has the same parent and was
   * created on a different device. Sync applies it before `isDuplicate`.
   */
  isSuperseded?(entity: VersionedEntity<Payload>, other: VersionedEntity<Payload>): boolean;
}

/** Ignores case, spaces and punctuation, so that "J/70" equals "j70". */
function isSameLabel(first: string, second: string): boolean {
  const normalizeLabel = (label: string): string => label.toLowerCase().replace(/[\s./-]/g, '');
  return normalizeLabel(first) === normalizeLabel(second);
}

function isSameBoat(first: EntityPayload<'boat'>, second: EntityPayload<'boat'>): boolean {
  return (
    first.isRival === second.isRival &&
    first.hullType === second.hullType &&
    isSameLabel(first.name, second.name) &&
    (!first.className || !second.className || isSameLabel(first.className, second.className))
  );
}

function isSameRace(first: EntityPayload<'race'>, second: EntityPayload<'race'>): boolean {
  const [earlier, later] = first.gunT <= second.gunT ? [first, second] : [second, first];
  return later.gunT < (earlier.finishT ?? earlier.gunT + MAX_GUN_DIFFERENCE_MS);
}

function isSameMark(
  first: EntityPayload<'markCorrection'>,
  second: EntityPayload<'markCorrection'>,
): boolean {
  // A mark that is added in place of a removed one does not duplicate the removal.
  const hasSameOrigin = (first.kind === 'added') === (second.kind === 'added');
  return hasSameOrigin && Math.abs(first.t - second.t) <= MAX_MARK_DIFFERENCE_MS;
}

/** Whether the two periods share more than half of the time that they span. */
function isSamePeriod(first: TimeRange, second: TimeRange): boolean {
  const sharedMs = Math.min(first.endT, second.endT) - Math.max(first.startT, second.startT);
  const spanMs = Math.max(first.endT, second.endT) - Math.min(first.startT, second.startT);
  return sharedMs > spanMs / 2;
}

/**
 * A replacement of the wind log supersedes the sailor's records that were last edited before it. A
 * model wind that the sailor saved also supersedes one that a queued fetch stored, at any time.
 */
function isWindRecordSuperseded(
  record: VersionedEntity<EntityPayload<'windRecord'>>,
  other: VersionedEntity<EntityPayload<'windRecord'>>,
): boolean {
  if (!other.fields.isReplacement) return false;
  if (record.fields.source !== 'marine') return record.updatedAt < other.fieldTimes.isReplacement;
  return other.fields.source === 'marine' && !record.fields.isReplacement;
}

/** The sync rules of each entity type, in transfer order: a parent precedes its children. */
export const ENTITY_RULES: { [Type in EntityType]: EntityRules<EntityPayload<Type>> } = {
  boat: {
    parentType: null,
    analysisInputs: ['activePolarId', 'bowOffsetM'],
    isDuplicate: isSameBoat,
  },
  session: {
    parentType: 'boat',
    analysisInputs: ['boatId', 'headingSource', 'isWindExact'],
    linkedFields: ['startedAt', 'endedAt', 'chunkCount'],
    isDuplicate: (first, second) =>
      first.startedAt === second.startedAt && first.endedAt === second.endedAt,
  },
  polar: {
    parentType: 'boat',
    analysisInputs: ['twsBins', 'twaBins', 'targets'],
    linkedFields: ['source', 'twsBins', 'twaBins', 'targets'],
  },
  timerSequence: { parentType: null, analysisInputs: [] },
  windRecord: {
    parentType: 'session',
    analysisInputs: 'all',
    isDuplicate: areConflictingWindRecords,
    isSuperseded: isWindRecordSuperseded,
  },
  marineRecord: {
    parentType: 'session',
    analysisInputs: [],
    isDuplicate: (first, second) => first.t === second.t,
  },
  startLine: { parentType: 'session', analysisInputs: 'all', linkedFields: 'all' },
  race: {
    parentType: 'session',
    analysisInputs: 'all',
    linkedFields: 'all',
    isDuplicate: isSameRace,
  },
  dismissedRace: {
    parentType: 'session',
    analysisInputs: 'all',
    linkedFields: 'all',
    isDuplicate: isSamePeriod,
  },
  markCorrection: {
    parentType: 'session',
    analysisInputs: 'all',
    linkedFields: 'all',
    isDuplicate: isSameMark,
  },
  periodCorrection: {
    parentType: 'session',
    analysisInputs: 'all',
    linkedFields: 'all',
    isDuplicate: isSamePeriod,
  },
  sessionNote: { parentType: 'session', analysisInputs: [] },
  coachMessage: { parentType: 'session', analysisInputs: [] },
};

export const ENTITY_TYPES = Object.keys(ENTITY_RULES) as EntityType[];

/** `fields` is the entity's payload or row. Returns null for a type without a parent. */
export function getParentKey(
  entityType: EntityType,
  fields: Record<string, unknown>,
): { entityType: ParentType; entityId: string } | null {
  const { parentType } = ENTITY_RULES[entityType];
  return parentType && { entityType: parentType, entityId: fields[`${parentType}Id`] as string };
}

/** Changes are applied in ascending rank. A parent's tombstone follows the children that left it. */
export function getTransferRank(entityType: EntityType, isDeleted: boolean): number {
  if (isDeleted && entityType === 'session') return ENTITY_TYPES.length;
  if (isDeleted && entityType === 'boat') return ENTITY_TYPES.length + 1;
  return ENTITY_TYPES.indexOf(entityType);
}

export function includesAnalysisInput(entityType: EntityType, fieldNames: string[]): boolean {
  const inputs: string[] | 'all' = ENTITY_RULES[entityType].analysisInputs;
  return fieldNames.some((fieldName) => inputs === 'all' || inputs.includes(fieldName));
}

/** Returns the payload fields that count as edited when the columns `changedFields` change. */
export function listEditedFields(entityType: EntityType, changedFields: string[]): string[] {
  const payloadFields = Object.keys(ENTITY_PAYLOAD_SCHEMAS[entityType].shape);
  const rule: string[] | 'all' = ENTITY_RULES[entityType].linkedFields ?? [];
  const linkedFields = rule === 'all' ? payloadFields : rule;
  const hasLinkedChange = linkedFields.some((name) => changedFields.includes(name));
  return payloadFields.filter(
    (name) => changedFields.includes(name) || (hasLinkedChange && linkedFields.includes(name)),
  );
}

/** `first` and `second` are payloads or rows of `entityType`. */
export function isDuplicateEntity(entityType: EntityType, first: object, second: object): boolean {
  const rules: Pick<EntityRules<object>, 'isDuplicate'> = ENTITY_RULES[entityType];
  return rules.isDuplicate?.(first, second) ?? false;
}

export function isEntitySuperseded(
  entityType: EntityType,
  entity: VersionedEntity<object>,
  other: VersionedEntity<object>,
): boolean {
  const rules: Pick<EntityRules<object>, 'isSuperseded'> = ENTITY_RULES[entityType];
  return rules.isSuperseded?.(entity, other) ?? false;
}
