import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Set it after a save or deletion. The guard then lifts and navigates back. */
  isComplete: boolean;
}

/** Asks before a back button or gesture discards what the sailor typed on this screen. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  isComplete,
}: UnsavedChangesGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isComplete, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isComplete) router.back();
  }, [isComplete]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.unsavedChanges.discard')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
