import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { GpxPreview } from '@/services/sessions/gpxTransfer';

import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { DuplicateSessionPrompt } from './DuplicateSessionPrompt';
import { ImportForm } from './ImportForm';

interface GpxImport {
  pickFile(): Promise<void>;
  /** Render it anywhere on the screen. */
  sheet: ReactElement | null;
}

/** Runs a GPX import from the file picker to `onImported`. */
export function useGpxImport(onImported: (sessionId: string) => void): GpxImport {
  const { t } = useTranslation();
  const { ports, sessions } = useServices();
  const [readFraction, setReadFraction] = useState<number | null>(null);
  const [preview, setPreview] = useState<GpxPreview | null>(null);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const abortControllerRef = useRef<AbortController>(null);

  const pickAction = useAction(async () => {
    const file = await ports.files.pickFile();
    if (!file) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      setPreview(await sessions.gpx.previewFile(file, { signal, onProgress: setReadFraction }));
    } finally {
      setReadFraction(null);
    }
  });

  function closeSheet(): void {
    abortControllerRef.current?.abort();
    setHasUnsavedChanges(false);
    setPreview(null);
  }

  function completeImport(sessionId: string): void {
    closeSheet();
    onImported(sessionId);
  }

  function renderContent(): ReactElement {
    if (!preview) {
      return (
        <>
          <Text>{t('sessions.import.reading')}</Text>
          <ProgressBar fraction={readFraction ?? 0} label={t('sessions.import.reading')} />
        </>
      );
    }
    if (preview.duplicate)
      return <DuplicateSessionPrompt session={preview.duplicate} onOpen={completeImport} />;
    return (
      <ImportForm
        preview={preview}
        onDirtyChange={setHasUnsavedChanges}
        onImported={completeImport}
      />
    );
  }

  const isOpen = preview !== null || readFraction !== null;
  return {
    pickFile: pickAction.run,
    sheet: isOpen ? (
      <Sheet
        title={t('sessions.import.title')}
        hasUnsavedChanges={hasUnsavedChanges}
        onClose={closeSheet}
      >
        {renderContent()}
      </Sheet>
    ) : null,
  };
}
