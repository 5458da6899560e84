import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import type { BoatForm } from '@/hooks/forms/useBoatForm';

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
