import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useActiveBoat } from '@/hooks/useBoats';

export function StartSessionButton(): ReactElement {
  const { t } = useTranslation();
  const activeBoat = useActiveBoat();
  return (
    <Button
      size="afloat"
      icon="play-outline"
      label={t('home.startSession')}
      isDisabled={!activeBoat}
      onPress={() => router.push('/live')}
    />
  );
}
