import type { ImportCandidate } from '@/store/importStore';

import { areInSameEvent, isGenericName } from './boatNames';
import { compareTracks, type TrackRelation } from './compareTracks';

/** An identical copy of a stored track cannot be imported, unless its session is deleted. */
export function isSelectable({ duplicate }: ImportCandidate): boolean {
  return !duplicate?.isIdentical || Boolean(duplicate.session?.deletedAt);
}

/** Grows with the track's duration and with its number of channels. */
function countValues({ outline, channels }: ImportCandidate): number {
  return outline.length * (channels.length + 1);
}

function isFromSameFile(first: ImportCandidate, second: ImportCandidate): boolean {
  return (
    first.startedAt === second.startedAt &&
    first.fingerprint === second.fingerprint &&
    first.name === second.name &&
    countValues(first) === countValues(second) &&
    JSON.stringify(first.details) === JSON.stringify(second.details)
  );
}

function areNamedAsOneBoat(first: ImportCandidate, second: ImportCandidate): boolean {
  const name = first.boatName?.toLowerCase();
  if (!name || name !== second.boatName?.toLowerCase()) return false;
  return !isGenericName(name) || areInSameEvent(first, second);
}

/**
 * Returns `candidates` followed by `addition`. Candidates of one boat get one `boatKey`, and boats
 * that sailed together get one `fleetKey`. Of two copies of a track, the one with more values stays
 * selected.
 */
export function appendCandidate(
  candidates: ImportCandidate[],
  addition: ImportCandidate,
): ImportCandidate[] {
  if (candidates.some((candidate) => isFromSameFile(candidate, addition))) return candidates;
  const others = candidates.map((candidate) => ({ ...candidate }));
  const added = { ...addition };
  const listRelated = (relation: TrackRelation): ImportCandidate[] =>
    others.filter(({ outline }) => compareTracks(added.outline, outline) === relation);
  const concurrentOthers = listRelated('differentBoats');

  // A name identifies a boat across files, unless two boats share it.
  const sameNameCandidate = others.find(
    (other) =>
      areNamedAsOneBoat(added, other) &&
      concurrentOthers.every(({ boatKey }) => boatKey !== other.boatKey),
  );
  if (sameNameCandidate) added.boatKey = sameNameCandidate.boatKey;

  const copy = listRelated('sameSession').find(({ duplicate }) => duplicate === null);
  if (copy && added.duplicate === null) {
    const [preferredCopy, excludedCopy] =
      countValues(added) > countValues(copy) ? [added, copy] : [copy, added];
    excludedCopy.duplicate = { isIdentical: false, name: preferredCopy.name, session: null };
    excludedCopy.isSelected = false;
    const { boatKey, boatName } = added.boatName ? added : copy;
    for (const candidate of [added, copy]) Object.assign(candidate, { boatKey, boatName });
  }

  const relatedCandidates = [
    added,
    ...concurrentOthers,
    ...others.filter(({ boatKey }) => boatKey === added.boatKey),
  ];
  const fleetKeys = new Set(relatedCandidates.flatMap(({ fleetKey }) => fleetKey ?? []));
  if (concurrentOthers.length > 0 || fleetKeys.size > 0) {
    const [mergedKey = added.id] = fleetKeys;
    for (const candidate of [...others, added]) {
      const isMember =
        relatedCandidates.includes(candidate) || fleetKeys.has(candidate.fleetKey ?? '');
      if (isMember) candidate.fleetKey = mergedKey;
    }
  }
  return [...others, added];
}
