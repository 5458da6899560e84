import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useArchiveTransfer } from '@/components/useArchiveTransfer';

export function ArchiveCard(): ReactElement {
  const { t } = useTranslation();
  const { exportArchive, importArchive, sheet } = useArchiveTransfer();
  return (
    <>
      <Card variant="list" icon="archive-outline" title={t('archive.title')}>
        <ListRow
          title={t('archive.export.label')}
          subtitle={t('archive.export.hint')}
          onPress={exportArchive}
        />
        <ListRow
          title={t('archive.import.label')}
          subtitle={t('archive.import.hint')}
          onPress={() => importArchive()}
        />
      </Card>
      {sheet}
    </>
  );
}
