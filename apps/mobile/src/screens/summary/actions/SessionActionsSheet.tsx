import type { HeadingSource } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoatChooser } from '@/components/boats/BoatChooser';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SessionNameForm, useSessionNameForm } from '@/components/sessions/SessionNameForm';
import { Sheet } from '@/components/Sheet';
import type { Session } from '@/database/schema';
import { useBoatForm } from '@/hooks/forms/useBoatForm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

import { ActionMenu, type ActionForm } from './ActionMenu';

interface SessionActionsSheetProps {
  session: Session;
  onClose(): void;
}

type SessionEdit = Partial<Pick<Session, 'name' | 'headingSource'>>;

const HEADING_SOURCES: HeadingSource[] = ['course', 'compass'];

/** The menu of actions, which the form of a chosen action replaces. */
export function SessionActionsSheet({ session, onClose }: SessionActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { boats, sessions } = useServices();
  const [form, setForm] = useState<ActionForm | null>(null);
  const nameForm = useSessionNameForm(session.name);
  const newBoatForm = useBoatForm();

  const saveAction = useAction((edit: SessionEdit) => {
    sessions.library.updateSession(session.id, edit);
    onClose();
  });

  const moveAction = useAction((boatId: string) => {
    boats.moveSession(session.id, boatId);
    onClose();
  });

  return (
    <Sheet
      title={t(`summary.actions.${form ?? 'title'}`)}
      hasUnsavedChanges={[nameForm, newBoatForm]
        .map(({ formState }) => formState.isDirty)
        .includes(true)}
      onClose={onClose}
    >
      {form === null && <ActionMenu session={session} onOpenForm={setForm} onClose={onClose} />}
      {form === 'rename' && (
        <SessionNameForm form={nameForm} onSubmit={(name) => saveAction.run({ name })} />
      )}
      {form === 'changeBoat' && (
        <BoatChooser
          selectedBoatId={session.boatId}
          newBoatForm={newBoatForm}
          onSelect={moveAction.run}
          onAdd={(details) => moveAction.run(boats.createBoat(details))}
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
