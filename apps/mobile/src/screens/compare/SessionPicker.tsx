import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionList } from '@/components/sessions/SessionList';
import type { Session } from '@/database/schema';
import { useQuery } from '@/hooks/useQuery';
import { useSessions } from '@/hooks/useSession';

interface SessionPickerProps {
  /** The other members of its fleet are listed first. */
  otherSession?: Session;
  onSelect(sessionId: string): void;
}

export function SessionPicker({ otherSession, onSelect }: SessionPickerProps): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessions();
  const otherId = otherSession?.id ?? '';
  const memberIds = useQuery(
    ({ fleets }) => fleets.findFleet(otherId)?.sessionIds ?? [],
    [otherId],
  );
  const isConcurrent = ({ id }: Session): boolean => id !== otherId && memberIds.includes(id);
  const concurrentSessions = sessions.filter(isConcurrent);
  const remainingSessions = sessions.filter((session) => !isConcurrent(session));

  function getHeading({ id }: Session): string | undefined {
    if (concurrentSessions.length === 0) return undefined;
    if (id === concurrentSessions[0].id) return t('compare.concurrent');
    return id === remainingSessions.at(0)?.id ? t('compare.otherSessions') : undefined;
  }

  return (
    <SessionList
      sessions={[...concurrentSessions, ...remainingSessions]}
      getHeading={getHeading}
      onPress={onSelect}
    />
  );
}
