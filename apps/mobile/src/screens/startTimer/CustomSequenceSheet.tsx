import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { TimerSequence } from '@/database/schema';
import { createSequenceFormValues, useSequenceForm } from '@/hooks/forms/useSequenceForm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { formatMarks } from '@/services/start/sequenceService';

import { SequenceFields } from './SequenceFields';

/** The editor's `sequence` is null for a new one. */
type SheetPage = { name: 'list' } | { name: 'editor'; sequence: TimerSequence | null };

interface SequenceListProps {
  onEdit(sequence: TimerSequence | null): void;
  onSelected(): void;
}

function SequenceList({ onEdit, onSelected }: SequenceListProps): ReactElement {
  const { t } = useTranslation();
  const { sequences } = useServices().start;
  const { customSequences, selectedSequence } = useStore(sequences.store);
  return (
    <>
      <Card variant="list">
        {customSequences.map((sequence) => (
          <ListRow
            key={sequence.id}
            title={sequence.name}
            subtitle={t('start.sequence.marks', { marks: formatMarks(sequence.marksMin) })}
            isSelected={sequence === selectedSequence}
            onPress={() => {
              sequences.selectSequence(sequence.id);
              onSelected();
            }}
            trailing={
              <IconButton
                size="large"
                icon="create-outline"
                label={t('start.sequence.edit', { name: sequence.name })}
                onPress={() => onEdit(sequence)}
              />
            }
          />
        ))}
      </Card>
      <Button
        variant="secondary"
        size="large"
        icon="add-outline"
        label={t('start.sequence.new')}
        onPress={() => onEdit(null)}
      />
    </>
  );
}

export function CustomSequenceSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { start } = useServices();
  const showToast = useToast();
  const { control, formState, handleSubmit, reset } = useSequenceForm();
  const [page, setPage] = useState<SheetPage>(() =>
    start.sequences.store.getState().customSequences.length > 0
      ? { name: 'list' }
      : { name: 'editor', sequence: null },
  );
  const editedSequence = page.name === 'editor' ? page.sequence : null;

  const saveAction = useAction(
    handleSubmit((details) => {
      start.sequences.saveCustomSequence(details, editedSequence);
      onClose();
    }),
  );
  const restoreAction = useAction((sequence: TimerSequence) =>
    start.sequences.saveCustomSequence(sequence, sequence),
  );
  const deleteAction = useAction((sequence: TimerSequence) => {
    start.sequences.deleteCustomSequence(sequence.id);
    showToast({
      message: t('start.sequence.deleted', { name: sequence.name }),
      action: { label: t('common.undo'), onPress: () => restoreAction.run(sequence) },
    });
    onClose();
  });

  function openEditor(sequence: TimerSequence | null): void {
    reset(createSequenceFormValues(sequence));
    setPage({ name: 'editor', sequence });
  }

  if (page.name === 'list') {
    return (
      <Sheet title={t('start.sequence.listTitle')} onClose={onClose}>
        <SequenceList onEdit={openEditor} onSelected={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={editedSequence?.name ?? t('start.sequence.new')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <SequenceFields control={control} />
      <Button size="large" label={t('start.sequence.save')} onPress={saveAction.run} />
      {editedSequence && (
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('start.sequence.delete')}
          onPress={() => deleteAction.run(editedSequence)}
        />
      )}
    </Sheet>
  );
}
