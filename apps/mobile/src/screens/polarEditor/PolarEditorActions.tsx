import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { usePolarImport } from '@/hooks/usePolarImport';

/** Import and Learn open a new polar in place of this editor, so they never overwrite one. */
export function PolarEditorActions({ boatId }: { boatId: string }): ReactElement {
  const { t } = useTranslation();
  const importAction = usePolarImport(() => router.replace(`/boats/${boatId}/polars/import`));
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('polars.add.import')}
        isDisabled={importAction.isPending}
        onPress={importAction.run}
      />
      <IconButton
        icon="analytics-outline"
        label={t('polars.add.learn')}
        onPress={() => router.replace(`/boats/${boatId}/polars/learn`)}
      />
    </>
  );
}
