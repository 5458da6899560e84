import type { HeadingSource } from '@luffline/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoatPicker } from '@/components/boats/BoatPicker';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { Session } from '@/database/schema';
import { useSessionNameForm } from '@/hooks/forms/useSessionNameForm';
import { useAction } from '@/hooks/useAction';
import { useBoats } from '@/hooks/useBoats';
import { useServices } from '@/hooks/useServices';

import { ActionMenu, type ActionForm } from './ActionMenu';

interface SessionActionsSheetProps {
  session: Session;
  onClose(): void;
}

type SessionEdit = Partial<Pick<Session, 'name' | 'boatId' | 'headingSource'>>;

const HEADING_SOURCES: HeadingSource[] = ['course', 'compass'];

/** The menu of actions, which the form of a chosen action replaces. */
export function SessionActionsSheet({ session, onClose }: SessionActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { repositories } = useServices();
  const boats = useBoats();
  const [form, setForm] = useState<ActionForm | null>(null);
  const nameForm = useSessionNameForm(session.name);

  const saveAction = useAction((edit: SessionEdit) => {
    repositories.sessions.updateSession(session.id, edit);
    onClose();
  });
  const submitName = (): Promise<void> => nameForm.handleSubmit(saveAction.run)();

  function openBoatEditor(): void {
    onClose();
    router.navigate('/boats/new');
  }

  return (
    <Sheet
      title={t(`summary.actions.${form ?? 'title'}`)}
      hasUnsavedChanges={nameForm.formState.isDirty}
      onClose={onClose}
    >
      {form === null && <ActionMenu session={session} onOpenForm={setForm} onClose={onClose} />}
      {form === 'rename' && (
        <>
          <TextField
            autoFocus
            selectTextOnFocus
            control={nameForm.control}
            name="name"
            label={t('summary.actions.name')}
            onSubmitEditing={submitName}
          />
          <Button label={t('common.save')} onPress={submitName} />
        </>
      )}
      {form === 'changeBoat' && (
        <BoatPicker
          boats={boats}
          selectedBoatId={session.boatId}
          onSelect={(boatId) => saveAction.run({ boatId })}
          onAdd={openBoatEditor}
        />
      )}
      {form === 'heading' && (
        <Card variant="list">
          {HEADING_SOURCES.map((headingSource) => (
            <ListRow
              key={headingSource}
              title={t(`summary.actions.headingSources.${headingSource}.label`)}
              subtitle={t(`summary.actions.headingSources.${headingSource}.hint`)}
              isSelected={headingSource === session.headingSource}
              onPress={() => saveAction.run({ headingSource })}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
