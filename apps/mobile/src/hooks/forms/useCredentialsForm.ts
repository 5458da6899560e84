import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, newPasswordSchema, passwordSchema } from '@luffline/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const PASSWORD_SCHEMAS = {
  password: passwordSchema,
  /** This mode has no password field. */
  code: z.string(),
  register: newPasswordSchema,
  reset: newPasswordSchema,
};

export type SignInMode = keyof typeof PASSWORD_SCHEMAS;

export interface CredentialValues {
  email: string;
  password: string;
}

export function useCredentialsForm(
  mode: SignInMode,
  email: string,
): UseFormReturn<CredentialValues> {
  return useForm({
    resolver: zodResolver(z.object({ email: emailSchema, password: PASSWORD_SCHEMAS[mode] })),
    defaultValues: { email, password: '' },
  });
}
