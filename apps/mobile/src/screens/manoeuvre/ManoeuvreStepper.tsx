import type { Manoeuvre } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/format';

interface ManoeuvreStepperProps {
  manoeuvres: Manoeuvre[];
  index: number;
}

export function ManoeuvreStepper({ manoeuvres, index }: ManoeuvreStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      index={index}
      itemCount={manoeuvres.length}
      previousLabel={t('summary.manoeuvre.previous')}
      nextLabel={t('summary.manoeuvre.next')}
      onChange={(nextIndex) => router.setParams({ t: String(manoeuvres[nextIndex].t) })}
    >
      <Text variant="strong">
        {t('summary.manoeuvre.position', { number: index + 1, total: manoeuvres.length })}
      </Text>
      <Text variant="caption" color="secondaryText">
        {formatTime(manoeuvres[index].t, 'preciseTime')}
      </Text>
    </Stepper>
  );
}
