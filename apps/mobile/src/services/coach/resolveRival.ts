import { MAX_QUESTION_LENGTH } from '@luffline/protocol';

import type { ReadOnlyRepositories } from '@/database/repositories';

/** The coach's word for the boat whose gains a request holds. */
const RIVAL_KEYWORD = 'the rival';
const FOLLOW_UP_PATTERN =
  /^(and|what about|how about)\b|^why( \w+ that)?\W*$|\b(they|them|theirs?|he|him|his|she|hers?|that boat)\b/i;
const OTHER_BOATS_PATTERN = /\b(winner|leader|fleet|others|everyone)/i;

function createNamePattern(name: string): RegExp {
  const escapedName = name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`(^|\\W)${escapedName}(?!\\w)`, 'i');
}

/**
 * Replaces the name of a boat of the session's fleet with a keyword in each of `questions`, which
 * are oldest first. Returns the boat of the last one. A follow-up keeps the boat of the one before.
 */
export function resolveRival(
  { boats, fleets, sessions }: ReadOnlyRepositories,
  sessionId: string,
  questions: string[],
): { texts: string[]; rivalSessionId: string | null } {
  const rivals = (fleets.findFleet(sessionId)?.sessionIds ?? [])
    .flatMap((id) => (id === sessionId ? [] : (sessions.findSession(id) ?? [])))
    .map(({ id, name, boatId }) => ({ id, name: boats.findBoat(boatId)?.name ?? name }))
    // "Tern II" also matches a boat named "Tern".
    .sort((first, second) => second.name.length - first.name.length);
  const texts: string[] = [];
  let rivalSessionId: string | null = null;
  for (const text of questions) {
    const rival = rivals.find(({ name }) => createNamePattern(name).test(text));
    const isFollowUp = FOLLOW_UP_PATTERN.test(text) && !OTHER_BOATS_PATTERN.test(text);
    if (rival || !isFollowUp) rivalSessionId = rival?.id ?? null;
    texts.push(rival ? text.replace(createNamePattern(rival.name), `$1${RIVAL_KEYWORD}`) : text);
  }
  return { texts: texts.map((text) => text.slice(0, MAX_QUESTION_LENGTH)), rivalSessionId };
}
