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

  return (
    <SessionList
      sessions={[
        ...sessions.filter(isConcurrent),
        ...sessions.filter((session) => !isConcurrent(session)),
      ]}
      getHeading={(session) => (isConcurrent(session) ? t('compare.concurrent') : undefined)}
      onPress={onSelect}
    />
  );
}
