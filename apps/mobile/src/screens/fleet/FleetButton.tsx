import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useBoat } from '@/hooks/useBoats';
import { useIsPro } from '@/hooks/usePro';
import { useQuery } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';

import { openFleet, type FleetParams } from './fleetNavigation';

/** Opens the fleet of `sessionId`. It renders nothing for a session that has none. */
export function FleetButton(params: FleetParams): ReactElement | null {
  const { sessionId } = params;
  const { t } = useTranslation();
  const isPro = useIsPro();
  const fleet = useQuery(({ fleets }) => fleets.findFleet(sessionId), [sessionId]);
  const otherIds = fleet?.sessionIds.filter((id) => id !== sessionId) ?? [];
  const rivalSession = useSession(params.reference ?? (otherIds.length === 1 ? otherIds[0] : ''));
  const rivalBoat = useBoat(rivalSession?.boatId ?? '');
  if (!fleet) return null;

  return (
    <Button
      variant="secondary"
      icon={isPro ? 'people-outline' : 'lock-closed-outline'}
      label={
        rivalBoat
          ? t('fleet.headToHead', { name: rivalBoat.name })
          : t('fleet.name', { count: fleet.sessionIds.length })
      }
      onPress={() => openFleet(params)}
    />
  );
}
