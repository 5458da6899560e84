import type { NoteTexts } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { Session } from '@/database/schema';
import { useQuery } from '@/hooks/useQuery';
import { formatTime } from '@/i18n/format';
import { mergeNotes } from '@/services/sessions/notesService';

interface CopyRigSettingsButtonProps {
  session: Session;
  form: UseFormReturn<NoteTexts>;
}

/** Fills empty rig settings from the boat's latest earlier session that has some. */
export function CopyRigSettingsButton({
  session: { boatId, startedAt },
  form,
}: CopyRigSettingsButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const currentText = useWatch({ control: form.control, name: 'rigSettings' });
  const source = useQuery(
    ({ sessions, sessionNotes }) => {
      const notesBySession = sessionNotes.getRecordsBySession();
      for (const other of sessions.listSessions(boatId)) {
        if (other.startedAt >= startedAt) continue;
        const { rigSettings } = mergeNotes(notesBySession.get(other.id) ?? []);
        if (rigSettings) return { rigSettings, startedAt: other.startedAt };
      }
      return null;
    },
    [boatId, startedAt],
  );

  if (!source || currentText) return null;
  return (
    <Button
      variant="secondary"
      icon="copy-outline"
      label={t('notes.copyRigSettings', { date: formatTime(source.startedAt, 'shortDate') })}
      onPress={() => form.setValue('rigSettings', source.rigSettings, { shouldDirty: true })}
    />
  );
}
