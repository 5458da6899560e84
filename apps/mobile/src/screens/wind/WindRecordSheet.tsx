import { MINUTE_MS, type WindPoint } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';
import { WindField } from '@/components/forms/WindField';
import { Grid } from '@/components/Grid';
import { Sheet } from '@/components/Sheet';
import { useTimeOfDayForm } from '@/hooks/forms/useTimeOfDayForm';
import { useWindForm } from '@/hooks/forms/useWindForm';
import { useAction } from '@/hooks/useAction';
import { useRaces } from '@/hooks/useRaces';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { formatTime } from '@/i18n/format';

/** A race's wind also covers the approach to its start. */
const RACE_LEAD_TIME_MS = 2 * MINUTE_MS;

interface WindRecordSheetProps {
  /** Null for the preset wind, whose time cannot be changed. */
  sessionId: string | null;
  /** Null for a new record. */
  record: WindPoint | null;
  onSave(point: WindPoint): void;
  onClose(): void;
}

/** Adds or corrects one entry of the wind log. */
export function WindRecordSheet({
  sessionId,
  record,
  onSave,
  onClose,
}: WindRecordSheetProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServices().ports.clock.getTimeMs();
  const session = useSession(sessionId ?? '');
  const laterRaces = useRaces(session)?.slice(1) ?? [];
  const timeRange = { startT: session?.startedAt ?? nowMs, endT: session?.endedAt ?? nowMs };
  const timeForm = useTimeOfDayForm(record?.t ?? null, timeRange);
  const windForm = useWindForm(record);
  const isTimeDirty = timeForm.formState.isDirty;

  const saveAction = useAction(
    timeForm.handleSubmit((time) =>
      windForm.handleSubmit((reading) => {
        onSave({ ...time, ...reading });
        onClose();
      })(),
    ),
  );

  function setTime(timeMs: number): void {
    timeForm.setValue('t', formatTime(timeMs, 'time'), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Sheet
      title={
        record
          ? t('weather.log.correctTitle', { time: formatTime(record.t, 'time') })
          : t('weather.log.addTitle')
      }
      hasUnsavedChanges={windForm.isDirty || isTimeDirty}
      onClose={onClose}
    >
      {session && (
        <TextField
          control={timeForm.control}
          name="t"
          inputMode="decimal"
          label={t('weather.log.time.label')}
          hint={t('weather.log.time.hint', {
            start: formatTime(timeRange.startT, 'time'),
            end: formatTime(timeRange.endT, 'time'),
          })}
          selectTextOnFocus
        />
      )}
      {laterRaces.length > 0 && (
        <Grid columnCount={2}>
          {laterRaces.map(({ id, number, gunT }) => (
            <Button
              key={id}
              variant="secondary"
              label={t('weather.log.fromRace', { number })}
              onPress={() => setTime(gunT - RACE_LEAD_TIME_MS)}
            />
          ))}
        </Grid>
      )}
      <Grid columnCount={2} gap="md">
        <WindField form={windForm} field="twd" />
        <WindField form={windForm} field="tws" />
      </Grid>
      <Button
        size="large"
        label={t(record ? 'weather.log.correct' : 'weather.log.saveChange')}
        onPress={saveAction.run}
      />
    </Sheet>
  );
}
