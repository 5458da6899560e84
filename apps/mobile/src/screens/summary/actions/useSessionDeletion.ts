import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/database/schema';
import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

/** Moves `session` to Recently deleted, leaves its screen, and offers Undo. */
export function useSessionDeletion(session: Session): Action {
  const { t } = useTranslation();
  const { library } = useServices().sessions;
  const showToast = useToast();
  const restoreAction = useAction(() => library.restoreSession(session.id));

  return useAction(() => {
    library.deleteSession(session.id);
    if (router.canGoBack()) router.back();
    else router.replace('/sessions');
    showToast({
      message: t('summary.actions.deleted'),
      action: { label: t('common.undo'), onPress: restoreAction.run },
    });
  });
}
