import type { Boat, Session, SessionNote } from '@/database/schema';

export interface SessionMatch {
  session: Session;
  /** The part of the session's notes or rig settings that matches. */
  excerpt?: string;
}

interface SearchSources {
  boats: Boat[];
  getNotesBySession(): Map<string, SessionNote[]>;
}

const EXCERPT_WORD_COUNT = 10;
const EXCERPT_LEADING_WORD_COUNT = 3;

/** Removes case and accents. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function createExcerpt(text: string, terms: string[]): string | undefined {
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) =>
    terms.some((term) => normalizeText(word).includes(term)),
  );
  if (matchIndex < 0) return undefined;
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const excerpt = words.slice(startIndex, endIndex).join(' ');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < words.length ? '…' : ''}`;
}

/** Returns the sessions that have every word of `searchText` in their name, boat name or notes. */
export function searchSessions(
  sessions: Session[],
  searchText: string,
  { boats, getNotesBySession }: SearchSources,
): SessionMatch[] {
  const terms = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return sessions.map((session) => ({ session }));

  const boatNames = new Map(boats.map(({ id, name }) => [id, name]));
  const notesBySession = getNotesBySession();
  return sessions.flatMap((session) => {
    const notes = notesBySession.get(session.id) ?? [];
    const texts = [session.name, boatNames.get(session.boatId), ...notes.map(({ text }) => text)];
    const searchedText = normalizeText(texts.join(' '));
    if (!terms.every((term) => searchedText.includes(term))) return [];
    // A session's row always shows its result.
    const hiddenNotes = notes.filter(({ field }) => field !== 'result');
    const excerpt = hiddenNotes.map(({ text }) => createExcerpt(text, terms)).find(Boolean);
    return [{ session, excerpt }];
  });
}
