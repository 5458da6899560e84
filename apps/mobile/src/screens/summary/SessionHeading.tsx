import type { RaceReport } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RaceSelector } from '@/components/sessions/RaceSelector';
import { Text } from '@/components/Text';
import { useBoat } from '@/hooks/useBoats';
import { formatTime, formatTimeRange, joinDetails } from '@/i18n/format';

import type { SummaryTabProps } from './types';

interface SessionHeadingProps extends Omit<SummaryTabProps, 'report'> {
  races: RaceReport[] | null;
}

/** The header truncates a longer name. */
const MAX_HEADER_NAME_LENGTH = 24;

/** The date, times and boat, and the choice between the whole session and one race. */
export function SessionHeading({ session, race, races }: SessionHeadingProps): ReactElement {
  const boat = useBoat(session.boatId);
  const startT = race?.timeRange.startT ?? session.startedAt;
  const endT = race?.timeRange.endT ?? session.endedAt ?? startT;

  return (
    <>
      {session.name.length > MAX_HEADER_NAME_LENGTH && (
        <Text variant="section">{session.name}</Text>
      )}
      <Text color="secondaryText">
        {joinDetails([
          formatTime(startT, 'date'),
          formatTimeRange(startT, endT),
          boat?.name !== session.name && boat?.name,
        ])}
      </Text>
      <RaceSelector
        races={races}
        raceId={race?.id ?? null}
        onChange={(raceId) =>
          router.setParams({ raceId: raceId ?? undefined, legIndex: undefined })
        }
      />
    </>
  );
}
