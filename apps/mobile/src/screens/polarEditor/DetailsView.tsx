import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TextField } from '@/components/forms/TextField';
import { ListRow } from '@/components/ListRow';
import type { PolarForm } from '@/hooks/forms/usePolarForm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { PolarDraft } from '@/services/polars/polarLibrary';

interface DetailsViewProps {
  draft: PolarDraft;
  form: PolarForm;
  onDeleted(): void;
}

export function DetailsView({
  draft: { id, boatId, name },
  form,
  onDeleted,
}: DetailsViewProps): ReactElement {
  const { t } = useTranslation();
  const { library, transfer } = useServices().polars;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const exportAction = useAction(
    form.handleSubmit((values) => transfer.exportPolar(values.name, values.grid)),
  );
  const deleteAction = useAction((polarId: string) => {
    library.deletePolar(boatId, polarId);
    setIsConfirmingDeletion(false);
    onDeleted();
  });

  return (
    <>
      <Card variant="form">
        <TextField control={form.control} name="name" label={t('polars.editor.name')} />
      </Card>
      <Card variant="list">
        <ListRow
          icon="share-outline"
          title={t('polars.editor.export')}
          onPress={exportAction.run}
        />
        {id !== undefined && (
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('polars.deletion.action')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </Card>
      {id !== undefined && isConfirmingDeletion && (
        <ConfirmSheet
          title={t('polars.deletion.title', { name })}
          message={t('polars.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteAction.run(id)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
