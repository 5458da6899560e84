import { MAX_MARK_MIN } from '@luffline/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { Grid } from '@/components/Grid';
import { ToggleButton } from '@/components/ToggleButton';
import { formatMarks, type SequenceDetails } from '@/services/start/sequenceService';

const SELECTABLE_MARKS_MIN = Array.from({ length: MAX_MARK_MIN }, (_, index) => index + 1);

export function SequenceFields({ control }: { control: Control<SequenceDetails> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'marksMin' });
  const marksMin = field.value;

  function setMark(markMin: number, isSelected: boolean): void {
    field.onChange(
      isSelected ? [...marksMin, markMin] : marksMin.filter((other) => other !== markMin),
    );
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('start.sequence.name')}
        placeholder={marksMin.length > 0 ? formatMarks(marksMin) : undefined}
      />
      <Field label={t('start.sequence.signals')} error={fieldState.error}>
        <Grid columnCount={5} gap="xs">
          {SELECTABLE_MARKS_MIN.map((markMin) => (
            <ToggleButton
              key={markMin}
              label={String(markMin)}
              accessibilityLabel={t('start.sequence.signal', { count: markMin })}
              value={marksMin.includes(markMin)}
              onChange={(isSelected) => setMark(markMin, isSelected)}
            />
          ))}
        </Grid>
      </Field>
    </>
  );
}
