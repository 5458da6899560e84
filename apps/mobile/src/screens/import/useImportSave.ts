import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useSessionsByOwner } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

/** Saves the selection, and leaves the screen for the imported sessions. */
export function useImportSave(): { saveAction: Action; isSaved: boolean } {
  const { t } = useTranslation();
  const { importer } = useServices();
  const showToast = useToast();
  const { own: ownSessions } = useSessionsByOwner();
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const saveAction = useAction(async () => setSavedIds(await importer.saveSelection()));
  const isSaved = savedIds.length > 0;

  const leaveScreen = useEffectEvent(() => {
    const { onImported } = importer.store.getState().options;
    const ownIds = savedIds.filter((savedId) => ownSessions.some(({ id }) => id === savedId));
    const shownIds = ownIds.length > 0 ? ownIds : savedIds;
    if (savedIds.length > 1) showToast({ message: t('import.saved', { count: savedIds.length }) });

    if (onImported) {
      router.back();
      onImported(savedIds);
    } else if (shownIds.length === 1) {
      router.replace(`/sessions/${shownIds[0]}`);
    } else {
      router.dismissTo(`/sessions?owner=${ownIds.length > 0 ? 'own' : 'rivals'}`);
    }
  });

  // An effect, because the guard against unsaved changes must first render as disabled.
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  return { saveAction, isSaved };
}
