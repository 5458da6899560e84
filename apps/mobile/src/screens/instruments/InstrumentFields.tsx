import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';

import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { SwitchRow } from '@/components/SwitchRow';
import type { InstrumentForm } from '@/hooks/forms/useInstrumentForm';

/** The number pads of iOS have no minus key. */
const SIGNED_INPUT: TextInputProps = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};

const INPUT_PROPS = {
  host: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  port: { inputMode: 'numeric' },
  windAngleOffsetDeg: SIGNED_INPUT,
  headingOffsetDeg: SIGNED_INPUT,
  logFactor: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export function InstrumentFields({ control }: Pick<InstrumentForm, 'control'>): ReactElement {
  const { t } = useTranslation();

  function renderField(name: keyof typeof INPUT_PROPS): ReactElement {
    return (
      <TextField
        {...INPUT_PROPS[name]}
        control={control}
        name={name}
        label={t(`boats.instruments.fields.${name}.label`)}
        hint={t(`boats.instruments.fields.${name}.hint`)}
      />
    );
  }

  return (
    <>
      <Card variant="form" icon="wifi-outline" title={t('boats.instruments.connection')}>
        <Controller
          control={control}
          name="isEnabled"
          render={({ field }) => (
            <SwitchRow
              label={t('boats.instruments.fields.isEnabled.label')}
              hint={t('boats.instruments.fields.isEnabled.hint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {renderField('host')}
        {renderField('port')}
      </Card>
      <Card variant="form" icon="options-outline" title={t('boats.instruments.calibration')}>
        {renderField('windAngleOffsetDeg')}
        {renderField('headingOffsetDeg')}
        {renderField('logFactor')}
      </Card>
    </>
  );
}
