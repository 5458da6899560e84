import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/database/schema';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

import { Banner } from '../Banner';
import { Button } from '../Button';

interface DuplicateSessionPromptProps {
  session: Session;
  onOpen(sessionId: string): void;
}

export function DuplicateSessionPrompt({
  session,
  onOpen,
}: DuplicateSessionPromptProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useServices().sessions;
  const isDeleted = session.deletedAt !== null;
  const openAction = useAction(() => {
    if (isDeleted) library.restoreSession(session.id);
    onOpen(session.id);
  });

  return (
    <>
      <Banner
        tone="info"
        message={t(`sessions.import.${isDeleted ? 'deletedDuplicate' : 'duplicate'}`, {
          name: session.name,
        })}
      />
      <Button
        label={t(`sessions.import.${isDeleted ? 'restoreDuplicate' : 'openDuplicate'}`)}
        onPress={openAction.run}
      />
    </>
  );
}
