import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { usePolarImport } from '@/hooks/usePolarImport';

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
