import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionList } from '@/components/sessions/SessionList';
import type { Session } from '@/database/schema';
import { useSessions } from '@/hooks/useSession';
import { areConcurrent } from '@/services/debrief/comparison';

interface SessionPickerProps {
  /** Sessions that overlap it in time are listed first. */
  otherSession?: Session;
  onSelect(sessionId: string): void;
}

export function SessionPicker({ otherSession, onSelect }: SessionPickerProps): ReactElement {
  const { t } = useTranslation();
  const sessions = useSessions();
  const isConcurrent = (session: Session): boolean =>
    otherSession !== undefined && areConcurrent(session, otherSession);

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
