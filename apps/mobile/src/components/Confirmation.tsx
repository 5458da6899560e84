import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Text } from './Text';

export interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isPending?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The content of a sheet that asks before a destructive step. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  isPending,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text>{message}</Text>
      <Button variant="danger" label={confirmLabel} isPending={isPending} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </>
  );
}

/** Confirms that unsaved changes may be discarded. */
export function DiscardConfirmation(
  props: Pick<ConfirmationProps, 'onConfirm' | 'onCancel'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <Confirmation
      {...props}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.unsavedChanges.discard')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
    />
  );
}
