import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LegalLinks } from '@/components/LegalLinks';
import {
  useCredentialsForm,
  type CredentialValues,
  type SignInMode,
} from '@/hooks/forms/useCredentialsForm';
import { useSignedInAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { CodeStep } from './CodeStep';
import { CredentialsStep } from './CredentialsStep';

const ALTERNATIVE_MODES: Record<SignInMode, SignInMode[]> = {
  password: ['register', 'code', 'reset'],
  code: ['password'],
  register: ['password'],
  reset: ['password'],
};

/** Only a confirmed code reveals whether the address had an account, so the outcome follows it. */
const NEW_ACCOUNT_OUTCOMES = {
  password: null,
  code: 'createdInstead',
  register: 'created',
  reset: 'createdInstead',
} as const;

const EXISTING_ACCOUNT_OUTCOMES = {
  password: null,
  code: null,
  register: 'passwordChangedInstead',
  reset: 'passwordChanged',
} as const;

interface SignInFlowProps {
  mode: SignInMode;
  /** Without it, the flow stays in `mode` and uses the signed-in account's address. */
  onModeChange?(mode: SignInMode): void;
  onComplete(): void;
}

/** Signs in, registers or sets a password. Every mode but `password` ends with a mailed code. */
export function SignInFlow({ mode, onModeChange, onComplete }: SignInFlowProps): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices().account;
  const isOnline = useIsOnline();
  const showToast = useToast();
  const form = useCredentialsForm(mode, useSignedInAccount()?.email ?? '');
  const [unconfirmedValues, setUnconfirmedValues] = useState<CredentialValues | null>(null);

  function sendCode(values: CredentialValues): Promise<void> {
    return mode === 'register' ? auth.startRegistration(values) : auth.requestCode(values.email);
  }

  async function submitCredentials(values: CredentialValues): Promise<void> {
    if (mode === 'password') {
      await auth.signIn(values);
      onComplete();
    } else {
      await sendCode(values);
      setUnconfirmedValues(values);
    }
  }

  async function submitCode({ email, password }: CredentialValues, code: string): Promise<void> {
    const { isNewAccount } =
      mode === 'reset'
        ? await auth.setPassword({ email, password, code })
        : await auth.signIn(mode === 'register' ? { email, password, code } : { email, code });
    const outcome = (isNewAccount ? NEW_ACCOUNT_OUTCOMES : EXISTING_ACCOUNT_OUTCOMES)[mode];
    if (outcome && isNewAccount !== undefined) {
      showToast({ message: t(`account.signIn.outcomes.${outcome}`, { email }) });
    }
    onComplete();
  }

  function changeMode(nextMode: SignInMode): void {
    form.reset({ email: form.getValues('email'), password: '' });
    onModeChange?.(nextMode);
  }

  return (
    <>
      {!isOnline && <Banner tone="offline" message={t('api.errors.offline')} />}
      {unconfirmedValues ? (
        <CodeStep
          email={unconfirmedValues.email}
          onSubmit={(code) => submitCode(unconfirmedValues, code)}
          onResend={() => sendCode(unconfirmedValues)}
          onBack={() => setUnconfirmedValues(null)}
        />
      ) : (
        <CredentialsStep
          mode={mode}
          form={form}
          isEmailEditable={onModeChange !== undefined}
          onSubmit={submitCredentials}
        />
      )}
      {onModeChange && !unconfirmedValues && (
        <View>
          {ALTERNATIVE_MODES[mode].map((otherMode) => (
            <Button
              key={otherMode}
              variant="plain"
              label={t(`account.signIn.modes.${otherMode}.link`)}
              onPress={() => changeMode(otherMode)}
            />
          ))}
          {mode !== 'password' && <LegalLinks />}
        </View>
      )}
    </>
  );
}
