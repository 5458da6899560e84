import { getDurationMs, MINUTE_MS } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';

import { SpeedTest } from './SpeedTest';
import type { RaceTabProps } from './raceTab';

/** With less time than this outside the race, the boats had no tuning run to test. */
const MIN_TIME_OUTSIDE_RACE_MS = 10 * MINUTE_MS;

export function SpeedTab({ fleet, race, subject, trackLoad }: RaceTabProps): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<'race' | 'session'>('race');
  const outsideRaceMs = getDurationMs(fleet) - getDurationMs(race.timeRange);
  const scopeProps = scope === 'race' ? { race, timeRange: race.timeRange } : { timeRange: fleet };

  return (
    <>
      {outsideRaceMs >= MIN_TIME_OUTSIDE_RACE_MS && (
        <SegmentedControl
          label={t('races.selector')}
          options={[
            { value: 'race', label: t('fleet.speed.thisRace') },
            { value: 'session', label: t('races.wholeSession') },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      <SpeedTest
        key={scope}
        {...scopeProps}
        fleet={fleet}
        subjectId={subject.sessionId}
        trackLoad={trackLoad}
      />
    </>
  );
}
