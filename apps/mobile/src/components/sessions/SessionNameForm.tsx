import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { TextField } from '../forms/TextField';

interface SessionNameFormProps {
  form: UseFormReturn<{ name: string }>;
  onSubmit(name: string): void;
}

export function SessionNameForm({ form, onSubmit }: SessionNameFormProps): ReactElement {
  const { t } = useTranslation();
  const submitName = (): Promise<void> => form.handleSubmit(({ name }) => onSubmit(name))();
  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="name"
        label={t('summary.actions.name')}
        onSubmitEditing={submitName}
      />
      <Button label={t('common.save')} onPress={submitName} />
    </>
  );
}
