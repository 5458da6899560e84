import type { RaceReport } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../SegmentedControl';

interface RaceSelectorProps {
  races: Pick<RaceReport, 'id' | 'number' | 'source'>[] | null;
  /** Null selects the whole session. */
  raceId: string | null;
  onChange(raceId: string | null): void;
}

const WHOLE_SESSION = 'wholeSession';

export function RaceSelector({ races, raceId, onChange }: RaceSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  if (!races || races.length === 0) return null;
  return (
    <SegmentedControl
      label={t('races.selector')}
      options={[
        { value: WHOLE_SESSION, label: t('races.wholeSession') },
        ...races.map(({ id, number, source }) => ({
          value: id,
          label: t(source === 'detected' ? 'races.foundName' : 'races.name', { number }),
        })),
      ]}
      value={races.find(({ id }) => id === raceId)?.id ?? WHOLE_SESSION}
      onChange={(value) => onChange(value === WHOLE_SESSION ? null : value)}
    />
  );
}
