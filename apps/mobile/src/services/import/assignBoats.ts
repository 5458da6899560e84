import { classNameSchema, shortNameSchema } from '@luffline/protocol';
import type { TFunction } from 'i18next';

import type { Boat } from '@/database/schema';
import type { BoatChoice, ImportCandidate, ImportState } from '@/store/importStore';

import { isGenericName } from './boatNames';
import { sanitizeText } from './sanitizeText';

interface AssignmentContext {
  boats: Boat[];
  activeBoat: Boat | null;
  t: TFunction;
}

/** Leaves room in a boat's name for a number. */
const MAX_NUMBERED_NAME_LENGTH = 34;
const NUMBER_SUFFIX = / \(\d+\)$/;

function hasName(boat: BoatChoice, name: string | null): boolean {
  return boat.name.toLowerCase() === name?.toLowerCase();
}

function createUniqueName(name: string, boats: BoatChoice[]): string {
  const stem = sanitizeText(name.slice(0, MAX_NUMBERED_NAME_LENGTH), shortNameSchema);
  let uniqueName = name;
  for (let number = 2; boats.some((boat) => hasName(boat, uniqueName)); number += 1) {
    uniqueName = `${stem} (${number})`;
  }
  return uniqueName;
}

/**
 * Returns the boat of each `boatKey`. A track defaults to the sailor's boat only when nothing
 * suggests otherwise, because a rival's track there would distort Progress and the polar learner.
 */
export function assignBoats(
  {
    candidates,
    boatChoices,
    isOwnByBoatKey,
    options,
  }: Pick<ImportState, 'candidates' | 'boatChoices' | 'isOwnByBoatKey' | 'options'>,
  { boats, activeBoat, t }: AssignmentContext,
): Record<string, BoatChoice> {
  const assignedBoats: Record<string, BoatChoice> = {};
  const ownBoats = boats.filter(({ isRival }) => !isRival);

  function createBoat({ details }: ImportCandidate, name: string, isRival: boolean): BoatChoice {
    return {
      id: null,
      name: createUniqueName(name, [...boats, ...Object.values(assignedBoats)]),
      className: sanitizeText(details.boat?.className ?? '', classNameSchema) || null,
      hullType: details.boat?.hullType ?? activeBoat?.hullType ?? 'dinghy',
      isRival,
    };
  }

  /** `group` holds the candidates of one `boatKey`. */
  function suggestBoat(group: ImportCandidate[]): BoatChoice {
    const [{ boatKey, boatName, fileStem }] = group;
    const isInFleet = group.some(({ fleetKey }) => fleetKey !== null);
    const hasConflictingTrack = (boat: Boat): boolean =>
      group.some(({ concurrentBoatIds }) => concurrentBoatIds.includes(boat.id));
    const isAvailable = (boat: Boat): boolean =>
      !hasConflictingTrack(boat) && !(isInFleet && Object.values(assignedBoats).includes(boat));
    const namedOwnBoat = ownBoats.find((boat) => hasName(boat, boatName) && isAvailable(boat));
    const getOwnBoat = (): BoatChoice =>
      namedOwnBoat ?? activeBoat ?? createBoat(group[0], boatName ?? t('import.ownName'), false);

    const isOwn = isOwnByBoatKey[boatKey];
    if (isOwn) return getOwnBoat();

    const storedBoat = boats.find((boat) =>
      group.some(({ duplicate }) => duplicate?.session?.boatId === boat.id),
    );
    if (storedBoat) return storedBoat;

    const isKnownRival = isOwn === false || options.isRival || ownBoats.some(hasConflictingTrack);
    const isLikelyOwn = namedOwnBoat || (!isInFleet && (boatName === null || !activeBoat));
    if (isLikelyOwn && !isKnownRival) return getOwnBoat();

    const name = boatName ?? (sanitizeText(fileStem, shortNameSchema) || t('boats.rival'));
    const isNamedBoat = (boat: Boat): boolean =>
      isGenericName(name)
        ? hasName({ ...boat, name: boat.name.replace(NUMBER_SUFFIX, '') }, name) &&
          group.some(({ eventBoatIds }) => eventBoatIds.includes(boat.id))
        : hasName(boat, name);
    const rival = boats.find((boat) => boat.isRival && isNamedBoat(boat) && isAvailable(boat));
    return rival ?? createBoat(group[0], name, true);
  }

  for (const { boatKey } of candidates) {
    assignedBoats[boatKey] ??=
      boatChoices[boatKey] ?? suggestBoat(candidates.filter((other) => other.boatKey === boatKey));
  }
  return assignedBoats;
}
