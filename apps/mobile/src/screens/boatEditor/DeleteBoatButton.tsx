import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import type { Boat } from '@/database/schema';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

interface DeleteBoatButtonProps {
  boat: Boat;
  onDeleted(): void;
}

export function DeleteBoatButton({ boat, onDeleted }: DeleteBoatButtonProps): ReactElement {
  const { t } = useTranslation();
  const { deleteBoat } = useServices().boats;
  const { activeCount, deletedCount } = useQuery(
    ({ boats }) => boats.countSessions(boat.id),
    [boat.id],
  );
  const isBlocked = activeCount + deletedCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAction = useAction(() => {
    setIsConfirming(false);
    deleteBoat(boat.id);
    onDeleted();
  });

  return (
    <>
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('boats.deletion.action')}
        isDisabled={isBlocked}
        onPress={() => setIsConfirming(true)}
      />
      {isBlocked && (
        <Text color="secondaryText" align="center">
          {activeCount > 0
            ? t('boats.deletion.blocked', { count: activeCount })
            : t('boats.deletion.blockedByDeleted', { count: deletedCount })}
        </Text>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('boats.deletion.title', { name: boat.name })}
          message={t('boats.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAction.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
