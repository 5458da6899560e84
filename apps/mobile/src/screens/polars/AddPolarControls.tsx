import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

/** Opens the file picker, and calls `onPreviewReady` once the polar file is parsed. */
function usePolarImport(onPreviewReady: () => void): Action {
  const { ports, polars } = useServices();
  return useAction(async () => {
    const file = await ports.files.pickFile();
    if (!file) return;
    await polars.transfer.previewFile(file);
    onPreviewReady();
  });
}

export function AddPolarCard({ boatId }: { boatId: string }): ReactElement {
  const { t } = useTranslation();
  const importAction = usePolarImport(() => router.navigate(`/boats/${boatId}/polars/import`));
  return (
    <Card variant="list" title={t('polars.add.title')}>
      <ListRow
        icon="download-outline"
        title={t('polars.add.import')}
        subtitle={t('polars.add.importHint')}
        onPress={importAction.run}
      />
      <ListRow
        icon="analytics-outline"
        title={t('polars.add.learn')}
        subtitle={t('polars.add.learnHint')}
        onPress={() => router.navigate(`/boats/${boatId}/polars/learn`)}
      />
      <ListRow
        icon="grid-outline"
        title={t('polars.add.build')}
        subtitle={t('polars.add.buildHint')}
        onPress={() => router.navigate(`/boats/${boatId}/polars/new`)}
      />
    </Card>
  );
}

/** The editor's header buttons. Each replaces the editor's route, so no polar is overwritten. */
export function AddPolarButtons({ boatId }: { boatId: string }): ReactElement {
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
