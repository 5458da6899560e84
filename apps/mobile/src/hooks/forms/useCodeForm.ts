import { zodResolver } from '@hookform/resolvers/zod';
import { signInCodeSchema } from '@luffline/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const codeFormSchema = z.object({
  // A pasted code may include spaces, or the full stop that follows it in the email.
  code: z
    .string()
    .transform((text) => text.replace(/\D/g, ''))
    .pipe(signInCodeSchema),
});

export function useCodeForm(): UseFormReturn<{ code: string }> {
  return useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
}
