import { zodResolver } from '@hookform/resolvers/zod';
import { CodedError } from '@luffline/core';
import { API_ERROR_CODES, signInCodeSchema } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { hasErrorCode } from '@/services/api/apiErrors';

const codeFormSchema = z.object({
  // A pasted code may include spaces, or the full stop that follows it in the email.
  code: z
    .string()
    .transform((text) => text.replace(/\D/g, ''))
    .pipe(signInCodeSchema),
});

function useCodeForm(): UseFormReturn<{ code: string }> {
  return useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
}

interface CodeStepProps {
  email: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
  onBack(): void;
}

export function CodeStep({ email, onSubmit, onResend, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { control, handleSubmit, reset, setError } = useCodeForm();

  const submitAction = useAction(async () => {
    try {
      await handleSubmit(({ code }) => onSubmit(code))();
    } catch (error) {
      if (!hasErrorCode(error, API_ERROR_CODES.invalidCredentials)) throw error;
      const needsNewCode =
        error instanceof CodedError && error.parameters.remainingAttemptCount === 0;
      setError('code', {
        message: needsNewCode ? 'account.errors.tooManyWrongCodes' : 'account.errors.wrongCode',
      });
    }
  });
  const resendAction = useAction(async () => {
    await onResend();
    reset();
    showToast({ message: t('account.signIn.code.resent') });
  });

  return (
    <>
      <Card variant="form">
        <Text color="secondaryText">{t('account.signIn.code.introduction', { email })}</Text>
        <TextField
          control={control}
          name="code"
          label={t('account.signIn.code.label')}
          hint={t('account.signIn.code.hint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={submitAction.run}
        />
        <Button
          label={t('account.signIn.code.submit')}
          isPending={submitAction.isPending}
          onPress={submitAction.run}
        />
      </Card>
      <View>
        <Button
          variant="plain"
          label={t('account.signIn.code.resend')}
          isPending={resendAction.isPending}
          onPress={resendAction.run}
        />
        <Button variant="plain" label={t('common.back')} onPress={onBack} />
      </View>
    </>
  );
}
