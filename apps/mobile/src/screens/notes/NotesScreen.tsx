import { zodResolver } from '@hookform/resolvers/zod';
import { noteTextsSchema, type NoteTexts } from '@luffline/protocol';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import type { Session } from '@/database/schema';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useFinishedSession, useSessionNotes } from '@/hooks/useSession';
import { mergeNotes } from '@/services/sessions/notesService';

import { CopyRigSettingsButton } from './CopyRigSettingsButton';

function useNotesForm(texts: NoteTexts): UseFormReturn<NoteTexts> {
  return useForm({ resolver: zodResolver(noteTextsSchema), defaultValues: texts });
}

function NotesEditor({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { notes } = useServices().sessions;
  const [editedNotes] = useState(useSessionNotes(session.id));
  const form = useNotesForm(mergeNotes(editedNotes));
  const [isComplete, setIsComplete] = useState(false);
  const saveAction = useAction(
    form.handleSubmit((texts) => {
      notes.saveNotes(session.id, texts, editedNotes);
      setIsComplete(true);
    }),
  );

  return (
    <Screen
      title={t('notes.title')}
      footer={<Button label={t('common.save')} isDisabled={isComplete} onPress={saveAction.run} />}
    >
      <Card variant="form">
        <TextField
          control={form.control}
          name="result"
          label={t('notes.fields.result.label')}
          hint={t('notes.fields.result.hint')}
        />
        {(['notes', 'rigSettings'] as const).map((field) => (
          <TextField
            key={field}
            multiline
            enterKeyHint="enter"
            control={form.control}
            name={field}
            label={t(`notes.fields.${field}.label`)}
            hint={t(`notes.fields.${field}.hint`)}
            style={styles.multilineInput}
          />
        ))}
        <CopyRigSettingsButton session={session} form={form} />
      </Card>
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} isComplete={isComplete} />
    </Screen>
  );
}

export function NotesScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useFinishedSession(sessionId);
  return session ? <NotesEditor session={session} /> : <NotFound />;
}

const styles = StyleSheet.create({
  // The maximum keeps the caret above the keyboard, because the input then scrolls by itself.
  multilineInput: { minHeight: 120, maxHeight: 200, textAlignVertical: 'top' },
});
