import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { usePolarImport } from '@/hooks/usePolarImport';

interface EditorActionsProps {
  boatId: string;
  onSave(): void;
}

/** Import and Learn open a new polar in place of this editor, so they never overwrite one. */
export function EditorActions({ boatId, onSave }: EditorActionsProps): ReactElement {
  const { t } = useTranslation();
  const importAction = usePolarImport(() => router.replace(`/boats/${boatId}/polars/import`));
  return (
    <Grid columnCount={3}>
      <Button
        variant="secondary"
        label={t('polars.editor.import')}
        isDisabled={importAction.isPending}
        onPress={importAction.run}
      />
      <Button
        variant="secondary"
        label={t('polars.editor.learn')}
        accessibilityLabel={t('polars.add.learn')}
        onPress={() => router.replace(`/boats/${boatId}/polars/learn`)}
      />
      <Button label={t('common.save')} onPress={onSave} />
    </Grid>
  );
}
