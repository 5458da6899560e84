import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { WindReading } from '@/services/weather/windReadings';
import type { IdentifiedWindRecord } from '@/store/presetWindStore';

import { useAction } from './useAction';
import { useQuery } from './useQuery';
import { useServices } from './useServices';
import { useToast } from './useToast';

interface StoredWind {
  records: IdentifiedWindRecord[];
  reading: WindReading | null;
}

/** Returns a session's wind, or the preset wind for a null `sessionId`. */
export function useStoredWind(sessionId: string | null): StoredWind {
  const { wind, presetWindStore } = useServices().weather;
  const presetKey = useStore(presetWindStore, ({ records }) => JSON.stringify(records));
  return useQuery(
    () => ({ records: wind.listRecords(sessionId), reading: wind.findReading(sessionId) }),
    [sessionId, presetKey],
  );
}

/** Returns a function that runs `editWind` and then shows `message` in a toast with Undo. */
export function useUndoableWindEdit(
  sessionId: string | null,
): (message: string, editWind: () => void) => void {
  const { t } = useTranslation();
  const { wind } = useServices().weather;
  const showToast = useToast();
  const undoAction = useAction(wind.replaceRecords);

  return (message, editWind) => {
    const previousRecords = wind.listRecords(sessionId);
    editWind();
    const onPress = (): void => void undoAction.run(sessionId, previousRecords);
    showToast({ message, action: { label: t('common.undo'), onPress } });
  };
}
