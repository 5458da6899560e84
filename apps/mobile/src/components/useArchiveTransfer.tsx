import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/ports/files';
import type { ArchiveImportResult, TransferOptions } from '@/services/archive/importArchive';

import { Banner } from './Banner';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ArchiveTransfer {
  exportArchive(): Promise<void>;
  /** Opens the file picker when `file` is omitted. */
  importArchive(file?: PickedFile): Promise<void>;
  /** Render it anywhere on the screen. */
  sheet: ReactElement | null;
}

type TransferStatus =
  | { direction: 'export' | 'import'; fraction: number }
  | { result: ArchiveImportResult; isCancelled: boolean };

/** Runs an export or import behind a sheet that shows its progress and then its result. */
export function useArchiveTransfer(onResultDismissed?: () => void): ArchiveTransfer {
  const { t } = useTranslation();
  const { archive, ports } = useServices();
  const [status, setStatus] = useState<TransferStatus | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  async function runTransfer<Result>(
    direction: 'export' | 'import',
    transfer: (options: TransferOptions) => Promise<Result>,
  ): Promise<Result> {
    abortControllerRef.current = new AbortController();
    const onProgress = (fraction: number): void => setStatus({ direction, fraction });
    onProgress(0);
    try {
      return await transfer({ signal: abortControllerRef.current.signal, onProgress });
    } finally {
      setStatus(null);
    }
  }

  const exportAction = useAction(() => runTransfer('export', archive.exportArchive));
  const importAction = useAction(async (receivedFile?: PickedFile) => {
    const file = receivedFile ?? (await ports.files.pickFile());
    if (!file) return;
    const result = await runTransfer('import', (options) => archive.importArchive(file, options));
    setStatus({ result, isCancelled: Boolean(abortControllerRef.current?.signal.aborted) });
  });

  function cancelTransfer(): void {
    abortControllerRef.current?.abort();
  }

  function dismissResult(): void {
    setStatus(null);
    onResultDismissed?.();
  }

  function renderSheet(): ReactElement | null {
    if (status === null) return null;
    if ('direction' in status) {
      const title = t(`archive.${status.direction}.progress`);
      return (
        <Sheet title={title} onClose={cancelTransfer}>
          <ProgressBar fraction={status.fraction} label={title} />
          <Button variant="secondary" label={t('common.cancel')} onPress={cancelTransfer} />
        </Sheet>
      );
    }
    const { addedCount, existingCount, isComplete } = status.result;
    return (
      <Sheet title={t(`archive.import.${isComplete ? 'done' : 'stopped'}`)} onClose={dismissResult}>
        {!isComplete && !status.isCancelled && (
          <Banner tone="warning" message={t('archive.import.incomplete')} />
        )}
        <Text>{t('archive.import.added', { count: addedCount })}</Text>
        {existingCount > 0 && <Text>{t('archive.import.existing', { count: existingCount })}</Text>}
        <Button label={t('common.done')} onPress={dismissResult} />
      </Sheet>
    );
  }

  return { exportArchive: exportAction.run, importArchive: importAction.run, sheet: renderSheet() };
}
