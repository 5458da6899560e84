import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';

import { BoatSheet } from '../BoatSheet';
import type { RaceTabProps } from './raceTab';

const OPTIONS = ['median', 'winner', 'boat'] as const;

export function ReferenceSelector({ fleet, race, subject, reference }: RaceTabProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isBoat = typeof reference === 'object';
  const options = OPTIONS.filter((value) => value !== 'winner' || subject !== race.boats[0]);

  return (
    <>
      <SegmentedControl
        label={t('fleet.gains.reference')}
        options={options.map((value) => ({ value, label: t(`fleet.gains.options.${value}`) }))}
        value={isBoat ? 'boat' : reference}
        onChange={(value) =>
          value === 'boat' ? setIsSheetOpen(true) : router.setParams({ reference: value })
        }
      />
      {isSheetOpen && (
        <BoatSheet
          title={t('fleet.gains.reference')}
          race={race}
          fleet={fleet}
          selectedId={isBoat ? reference.sessionId : null}
          excludedId={subject.sessionId}
          onSelect={(sessionId) => router.setParams({ reference: sessionId })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
