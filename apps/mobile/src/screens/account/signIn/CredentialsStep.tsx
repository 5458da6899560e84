import { API_ERROR_CODES } from '@luffline/protocol';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { CredentialValues, SignInMode } from '@/hooks/forms/useCredentialsForm';
import { useAction } from '@/hooks/useAction';
import { hasErrorCode } from '@/services/api/apiErrors';

interface CredentialsStepProps {
  mode: SignInMode;
  form: UseFormReturn<CredentialValues>;
  isEmailEditable: boolean;
  onSubmit(values: CredentialValues): Promise<void>;
}

export function CredentialsStep({
  mode,
  form,
  isEmailEditable,
  onSubmit,
}: CredentialsStepProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus } = form;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const hasPassword = mode !== 'code';
  const isNewPassword = mode !== 'password';

  const submitAction = useAction(async () => {
    try {
      await handleSubmit(onSubmit)();
    } catch (error) {
      if (hasErrorCode(error, API_ERROR_CODES.invalidCredentials)) {
        setError('password', { message: 'account.errors.wrongPassword' });
      } else if (mode === 'password' && hasErrorCode(error, API_ERROR_CODES.rateLimited)) {
        setError('password', { message: 'account.errors.tooManyWrongPasswords' });
      } else {
        throw error;
      }
    }
  });

  return (
    <Card variant="form">
      <Text color="secondaryText">{t(`account.signIn.modes.${mode}.introduction`)}</Text>
      {isEmailEditable && (
        <TextField
          control={control}
          name="email"
          label={t('account.signIn.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={hasPassword ? 'next' : 'send'}
          onSubmitEditing={hasPassword ? () => setFocus('password') : submitAction.run}
        />
      )}
      {hasPassword && (
        <>
          <TextField
            control={control}
            name="password"
            label={t(`account.signIn.modes.${mode}.passwordLabel`)}
            hint={isNewPassword ? t('account.signIn.newPasswordHint') : undefined}
            secureTextEntry={!isPasswordVisible}
            autoComplete={isNewPassword ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submitAction.run}
          />
          <SwitchRow
            label={t('account.signIn.showPassword')}
            value={isPasswordVisible}
            onChange={setIsPasswordVisible}
          />
        </>
      )}
      <Button
        label={t(`account.signIn.modes.${mode}.submit`)}
        isPending={submitAction.isPending}
        onPress={submitAction.run}
      />
    </Card>
  );
}
