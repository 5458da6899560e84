import { useTranslation } from 'react-i18next';

import { useAction, type Action } from './useAction';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Stops the recording. Calls `onFinish` if a session was stored, and otherwise shows a toast. */
export function useStopSession(onFinish?: (sessionId: string) => void): Action {
  const { t } = useTranslation();
  const { recorder } = useServices().recording;
  const showToast = useToast();

  return useAction(() => {
    const sessionId = recorder.stopRecording();
    if (sessionId) onFinish?.(sessionId);
    else showToast({ message: t('live.nothingRecorded') });
  });
}
