import type { RaceReport, StartLine } from '@luffline/core';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/database/schema';
import { findLastLine } from '@/services/start/storedLines';

import { useAction, type Action } from './useAction';
import { useQuery } from './useQuery';
import { useServices } from './useServices';
import { useSessionReport } from './useSessionAnalysis';
import { useToast } from './useToast';

/** Returns a session's races in gun order, or null until it has been analysed. */
export function useRaces(session: Session | null): RaceReport[] | null {
  return useSessionReport(session)?.races ?? null;
}

/** Returns the last line that was pinged or placed at or before `maxT`. */
export function useLastLine(sessionId: string, maxT: number): StartLine | null {
  return useQuery((repositories) => findLastLine(repositories, sessionId, maxT), [sessionId, maxT]);
}

/** Returns an action that removes a recorded race or dismisses a detected one, and offers Undo. */
export function useRemoveRace(sessionId: string, onRemoved?: () => void): Action<[RaceReport]> {
  const { t } = useTranslation();
  const { races } = useServices().start;
  const showToast = useToast();
  const undoAction = useAction((restoreRace: () => void) => restoreRace());

  return useAction((race: RaceReport) => {
    const restoreRace = races.removeRace(sessionId, race);
    showToast({
      message: t('races.editor.removed'),
      action: { label: t('common.undo'), onPress: () => undoAction.run(restoreRace) },
    });
    onRemoved?.();
  });
}
