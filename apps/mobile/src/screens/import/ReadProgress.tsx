import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import type { ImportFile } from '@/store/importStore';

export function ReadProgress({ files }: { files: ImportFile[] }): ReactElement | null {
  const { t } = useTranslation();
  const readFraction = useStore(useServices().importer.store, (state) => state.readFraction);
  const queuedFiles = files.filter(({ outcome }) => outcome.status === 'queued');
  if (queuedFiles.length === 0) return null;

  const readCount = files.length - queuedFiles.length;
  const label = t('import.reading', { count: files.length, number: readCount + 1 });
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      <ProgressBar fraction={(readCount + readFraction) / files.length} label={label} />
      <Text color="secondaryText" numberOfLines={1}>
        {queuedFiles[0].file.name}
      </Text>
    </Card>
  );
}
