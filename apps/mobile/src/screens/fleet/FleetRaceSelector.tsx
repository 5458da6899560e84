import type { FleetRace } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import { formatTime } from '@/i18n/format';

interface FleetRaceSelectorProps {
  races: FleetRace[];
  gunT: number;
}

export function FleetRaceSelector({ races, gunT }: FleetRaceSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  if (races.length < 2) return null;
  // Classes that start separately each have a race 1.
  const areNumbersUnique = new Set(races.map(({ number }) => number)).size === races.length;
  return (
    <SegmentedControl
      label={t('fleet.race')}
      options={races.map(({ number, gunT: value }) => ({
        value,
        label: areNumbersUnique
          ? t('races.name', { number })
          : t('fleet.raceAt', { number, time: formatTime(value, 'time') }),
      }))}
      value={gunT}
      onChange={(value) => router.setParams({ gunT: value })}
    />
  );
}
