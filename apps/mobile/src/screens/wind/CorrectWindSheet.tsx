import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { WindField } from '@/components/forms/WindField';
import { Grid } from '@/components/Grid';
import { Sheet } from '@/components/Sheet';
import { useWindForm } from '@/hooks/forms/useWindForm';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { formatTime } from '@/i18n/format';
import type { IdentifiedWindRecord } from '@/store/presetWindStore';

interface CorrectWindSheetProps {
  sessionId: string | null;
  record: IdentifiedWindRecord;
  onClose(): void;
}

export function CorrectWindSheet({
  sessionId,
  record,
  onClose,
}: CorrectWindSheetProps): ReactElement {
  const { t } = useTranslation();
  const { wind } = useServices().weather;
  const form = useWindForm(record);
  const saveAction = useAction(
    form.handleSubmit((reading) => {
      wind.correctRecord(sessionId, record.id, reading);
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('weather.log.correctTitle', { time: formatTime(record.t, 'time') })}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
    >
      <Grid columnCount={2} gap="md">
        <WindField form={form} field="twd" />
        <WindField form={form} field="tws" />
      </Grid>
      <Button size="large" label={t('weather.log.correct')} onPress={saveAction.run} />
    </Sheet>
  );
}
