import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoatPicker } from '@/components/boats/BoatPicker';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ProGate } from '@/components/ProGate';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import type { Boat } from '@/database/schema';
import { useActiveBoat, useOwnBoats } from '@/hooks/useBoats';
import { useQuery } from '@/hooks/useQuery';
import { joinDetails } from '@/i18n/format';
import { resolveOwnedCopy } from '@/services/boats/boatService';
import { loadProgress } from '@/services/debrief/progress';

import { BestInConditionCard } from './BestInConditionCard';
import { NoPolarPrompt, NoSessionsPrompt, NoWindSpeedPrompt } from './ProgressPrompts';
import { VenueCard } from './VenueCard';
import { WindBandCard } from './WindBandCard';

interface BoatProgressCardsProps {
  boat: Boat;
  onChangeBoat?(): void;
}

function BoatProgressCards({ boat, onChangeBoat }: BoatProgressCardsProps): ReactElement {
  const { t } = useTranslation();
  const { sessions, bands, venues } = useQuery(
    (repositories) => loadProgress(repositories, boat.id),
    [boat.id],
  );
  const hasBands = bands.some(({ results }) => results.length > 0);

  return (
    <>
      <Card variant="list">
        <ListRow
          icon="boat-outline"
          title={boat.name}
          subtitle={joinDetails([
            boat.className,
            t('progress.sessionCount', { count: sessions.length }),
          ])}
          onPress={onChangeBoat}
        />
      </Card>
      {sessions.length === 0 && <NoSessionsPrompt />}
      {hasBands && <WindBandCard bands={bands} />}
      {sessions.length > 0 && !boat.activePolarId && <NoPolarPrompt boatId={boat.id} />}
      <NoWindSpeedPrompt sessions={sessions} />
      {hasBands && <BestInConditionCard bands={bands} />}
      {venues.length > 0 && <VenueCard venues={venues} />}
    </>
  );
}

/** Opens on the active boat. Choosing another here does not change the boat that records. */
function ProgressContent(): ReactElement {
  const { t } = useTranslation();
  // An unowned boat and the account's copy of it are listed once.
  const ownBoats = useOwnBoats().filter((boat, _, boats) => resolveOwnedCopy(boats, boat) === boat);
  const activeBoat = useActiveBoat();
  const [selectedBoatId, setSelectedBoatId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const boat = ownBoats.find(({ id }) => id === selectedBoatId) ?? activeBoat;
  if (!boat) return <NoSessionsPrompt />;

  function selectBoat(boatId: string): void {
    setIsPickerOpen(false);
    setSelectedBoatId(boatId);
  }

  return (
    <>
      <BoatProgressCards
        key={boat.id}
        boat={boat}
        onChangeBoat={ownBoats.length > 1 ? () => setIsPickerOpen(true) : undefined}
      />
      {isPickerOpen && (
        <Sheet title={t('progress.chooseBoat')} onClose={() => setIsPickerOpen(false)}>
          <BoatPicker boats={ownBoats} selectedBoatId={boat.id} onSelect={selectBoat} />
        </Sheet>
      )}
    </>
  );
}

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.progress')}>
      <ProGate feature="progress">
        <ProgressContent />
      </ProGate>
    </Screen>
  );
}
