import { zodResolver } from '@hookform/resolvers/zod';
import { longNameSchema } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../Button';
import { TextField } from '../forms/TextField';

const sessionNameFormSchema = z.object({ name: longNameSchema });

export function useSessionNameForm(name: string): UseFormReturn<{ name: string }> {
  return useForm({ resolver: zodResolver(sessionNameFormSchema), defaultValues: { name } });
}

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
