import { zodResolver } from '@hookform/resolvers/zod';
import { longNameSchema } from '@luffline/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const sessionNameFormSchema = z.object({ name: longNameSchema });

export function useSessionNameForm(name: string): UseFormReturn<{ name: string }> {
  return useForm({ resolver: zodResolver(sessionNameFormSchema), defaultValues: { name } });
}
