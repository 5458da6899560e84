import type { SessionWind } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Boat, Session } from '@/database/schema';
import { useBoat } from '@/hooks/useBoats';

import { openPolars, openWindEntry } from '../../../navigation';

interface PolarPromptProps {
  session: Session;
  wind: SessionWind;
}

function findMissingPctPolarCause(
  boat: Boat | null,
  wind: SessionWind,
): 'noPolar' | 'noWindSpeed' | 'outOfRange' {
  if (!boat?.activePolarId) return 'noPolar';
  return wind.twsKn === null ? 'noWindSpeed' : 'outOfRange';
}

/** Shows the reason that a session has no % polar, with a link to the missing input. */
export function PolarPrompt({ session, wind }: PolarPromptProps): ReactElement {
  const { t } = useTranslation();
  const cause = findMissingPctPolarCause(useBoat(session.boatId), wind);

  function openMissingInput(): void {
    if (cause === 'noWindSpeed') openWindEntry(session.id);
    else openPolars(session.boatId);
  }

  return (
    <Banner tone="info" message={t(`summary.polarPrompt.${cause}.message`)}>
      <Button
        variant="secondary"
        label={t(`summary.polarPrompt.${cause}.action`)}
        onPress={openMissingInput}
      />
    </Banner>
  );
}
