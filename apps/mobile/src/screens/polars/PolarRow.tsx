import { countPolarTargets } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import type { Polar } from '@/database/schema';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { formatTime, joinDetails } from '@/i18n/format';

export function PolarRow({ polar, isActive }: { polar: Polar; isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const { library } = useServices().polars;
  const activateAction = useAction(() => library.activatePolar(polar.boatId, polar.id));
  return (
    <ListRow
      title={polar.name}
      subtitle={joinDetails([
        t(`polars.source.${polar.source}`),
        t('polars.targetCount', { count: countPolarTargets(polar) }),
        formatTime(polar.updatedAt, 'shortDate'),
      ])}
      isSelected={isActive}
      onPress={activateAction.run}
      trailing={
        <IconButton
          icon="create-outline"
          label={t('polars.list.edit', { name: polar.name })}
          onPress={() => router.navigate(`/boats/${polar.boatId}/polars/${polar.id}`)}
        />
      }
    />
  );
}
