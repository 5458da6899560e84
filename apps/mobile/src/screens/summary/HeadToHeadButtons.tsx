import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { Session } from '@/database/schema';
import { useBoats } from '@/hooks/useBoats';
import { useIsPro } from '@/hooks/usePro';
import { useSessions } from '@/hooks/useSession';
import { areConcurrent } from '@/services/debrief/comparison';

interface HeadToHeadButtonsProps {
  session: Session;
  raceId?: string;
}

/** Opens Compare with each session that was sailed at the same time, unless both are rivals'. */
export function HeadToHeadButtons({ session, raceId }: HeadToHeadButtonsProps): ReactElement[] {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const boatsById = new Map(useBoats().map((boat) => [boat.id, boat]));
  const isOwn = ({ boatId }: Session): boolean => !boatsById.get(boatId)?.isRival;
  const otherSessions = useSessions().filter(
    (other) => areConcurrent(session, other) && (isOwn(session) || isOwn(other)),
  );

  function openComparison(second: string): void {
    router.navigate({
      pathname: '/compare',
      params: { first: session.id, firstRaceId: raceId, second },
    });
  }

  return otherSessions.map(({ id, boatId }) => (
    <Button
      key={id}
      variant="secondary"
      icon={isPro ? 'git-compare-outline' : 'lock-closed-outline'}
      label={t('compare.headToHead.open', { name: boatsById.get(boatId)?.name })}
      onPress={() => openComparison(id)}
    />
  ));
}
