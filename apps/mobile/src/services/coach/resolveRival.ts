import type { ReadOnlyRepositories } from '@/database/repositories';

/** The coach's word for the boat whose gains a request holds. */
const RIVAL_KEYWORD = 'the rival';

function createNamePattern(name: string): RegExp {
  const escapedName = name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`(^|\\W)${escapedName}(?!\\w)`, 'i');
}

/** Finds the boat of the session's fleet that `text` names, and replaces that name with a keyword. */
export function resolveRival(
  { boats, fleets, sessions }: ReadOnlyRepositories,
  sessionId: string,
  text: string,
): { text: string; rivalSessionId: string | null } {
  const [rival] = (fleets.findFleet(sessionId)?.sessionIds ?? [])
    .flatMap((id) => (id === sessionId ? [] : (sessions.findSession(id) ?? [])))
    .map(({ id, name, boatId }) => ({ id, name: boats.findBoat(boatId)?.name ?? name }))
    .filter(({ name }) => createNamePattern(name).test(text))
    // "Tern II" also matches a boat named "Tern".
    .sort((first, second) => second.name.length - first.name.length);
  if (!rival) return { text, rivalSessionId: null };
  return {
    text: text.replace(createNamePattern(rival.name), `$1${RIVAL_KEYWORD}`),
    rivalSessionId: rival.id,
  };
}
