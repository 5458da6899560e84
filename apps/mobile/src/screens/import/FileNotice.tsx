import type { ParsedTrackFile, SkipCause } from '@luffline/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useArchiveTransfer } from '@/components/useArchiveTransfer';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/ports/files';
import { describeError } from '@/services/errors';
import type { ImportFile } from '@/store/importStore';

import { QuestionCard } from './QuestionCard';

function listWarnings(report: Omit<ParsedTrackFile, 'tracks'>, t: TFunction): string[] {
  return [
    ...(report.damage ? [t(`import.damage.${report.damage}`)] : []),
    ...Object.entries(report.skippedCounts)
      .filter(([, count]) => count > 0)
      .map(([cause, count]) => t(`import.skipped.${cause as SkipCause}`, { count })),
    ...report.failedEntries.map(({ entryName }) => t('import.failedEntry', { name: entryName })),
  ];
}

function ArchiveNotice({ file, title }: { file: PickedFile; title: string }): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices().importer;
  const { importArchive, sheet } = useArchiveTransfer(() => {
    if (store.getState().files.length === 1) router.dismissTo('/sessions');
  });
  return (
    <Banner tone="info" title={title} message={t('import.archive')}>
      <Button label={t('import.importArchive')} onPress={() => importArchive(file)} />
      {sheet}
    </Banner>
  );
}

/** The error, warnings or question of one file. Renders nothing if the file has none. */
export function FileNotice({ importFile }: { importFile: ImportFile }): ReactElement | null {
  const { t } = useTranslation();
  const { id, file, outcome } = importFile;
  const title = file.name || t('import.unnamedFile');

  switch (outcome.status) {
    case 'queued':
      return null;
    case 'archive':
      return <ArchiveNotice file={file} title={title} />;
    case 'failed':
      return <Banner tone="error" title={title} message={describeError(outcome.error, t)} />;
    case 'question':
      return <QuestionCard fileId={id} fileName={title} question={outcome.question} />;
    case 'read': {
      const { report } = outcome;
      const message = listWarnings(report, t).join('\n');
      const tone = report.damage || report.failedEntries.length > 0 ? 'warning' : 'info';
      return message ? <Banner tone={tone} title={title} message={message} /> : null;
    }
  }
}
