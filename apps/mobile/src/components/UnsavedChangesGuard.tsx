import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardConfirmation } from './Confirmation';
import { Sheet } from './Sheet';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Set it after a save or deletion. The guard is then disabled, and navigates back. */
  isComplete: boolean;
}

/** Asks for confirmation before navigation removes a screen that has unsaved changes. */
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
  const closeSheet = (): void => setBlockedAction(null);
  return (
    <Sheet title={t('common.unsavedChanges.title')} onClose={closeSheet}>
      <DiscardConfirmation
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}
