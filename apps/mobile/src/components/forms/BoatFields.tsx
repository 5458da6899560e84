import { hullTypeSchema } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BoatForm } from '@/hooks/forms/useBoatForm';

import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';
import { Field } from './Field';
import { TextField } from './TextField';

interface BoatFieldsProps {
  control: BoatForm['control'];
  canBeRival?: boolean;
}

export function BoatFields({ control, canBeRival = true }: BoatFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hullTypeOptions = hullTypeSchema.options.map((value) => ({
    value,
    label: t(`boats.hullType.${value}`),
  }));

  return (
    <Card variant="form">
      <TextField
        control={control}
        name="name"
        label={t('boats.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="className"
        label={t('boats.fields.className')}
        hint={t('boats.fields.classHint')}
        autoCorrect={false}
      />
      <Field label={t('boats.fields.hullType')}>
        <Controller
          control={control}
          name="hullType"
          render={({ field }) => (
            <SegmentedControl
              label={t('boats.fields.hullType')}
              options={hullTypeOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      {canBeRival && (
        <Controller
          control={control}
          name="isRival"
          render={({ field }) => (
            <SwitchRow
              label={t('boats.fields.isRival')}
              hint={t('boats.fields.rivalHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Card>
  );
}

const FIELD_NAMES = ['lengthM', 'bowOffsetM'] as const;

export function DimensionFields({ control }: Pick<BoatForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="form">
      {FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          inputMode="decimal"
          label={t(`boats.fields.${name}.label`)}
          hint={t(`boats.fields.${name}.hint`)}
        />
      ))}
    </Card>
  );
}
