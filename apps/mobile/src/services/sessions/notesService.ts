import { NOTE_FIELDS, type NoteField, type NoteTexts } from '@luffline/protocol';

import type { SessionNote } from '@/database/schema';

import type { ServiceContext } from '../context';

export interface NotesService {
  /** Replaces `editedNotes`, the rows that the editor showed. A row that arrived later is kept. */
  saveNotes(sessionId: string, texts: NoteTexts, editedNotes: SessionNote[]): void;
}

/** Returns the first version of `field`, followed by the lines that each later version adds. */
function mergeVersions(notes: SessionNote[], field: NoteField): string {
  const lines: string[] = [];
  for (const note of notes) {
    if (note.field !== field) continue;
    lines.push(...note.text.split('\n').filter((line) => !lines.includes(line)));
  }
  return lines.join(field === 'result' ? ' / ' : '\n');
}

/** Returns the text of each field, which is empty for a field without a row in `notes`. */
export function mergeNotes(notes: SessionNote[]): NoteTexts {
  return {
    result: mergeVersions(notes, 'result'),
    notes: mergeVersions(notes, 'notes'),
    rigSettings: mergeVersions(notes, 'rigSettings'),
  };
}

export function createNotesService({
  ports: { clock, ids },
  repositories: { runTransaction, sessionNotes },
}: Pick<ServiceContext, 'ports' | 'repositories'>): NotesService {
  return {
    saveNotes(sessionId, texts, editedNotes) {
      const previousTexts = mergeNotes(editedNotes);
      const changedFields = NOTE_FIELDS.filter((field) => texts[field] !== previousTexts[field]);
      const createdAt = clock.getTimeMs();
      runTransaction(() => {
        for (const note of editedNotes) {
          if (changedFields.includes(note.field)) sessionNotes.deleteRecord(note);
        }
        for (const field of changedFields) {
          const text = texts[field];
          if (text)
            sessionNotes.saveRecord({ id: ids.createId(), sessionId, field, text, createdAt });
        }
      });
    },
  };
}
