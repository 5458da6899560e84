import { zodResolver } from '@hookform/resolvers/zod';
import { questionTextSchema } from '@luffline/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const questionFormSchema = z.object({ question: questionTextSchema });

export function useQuestionForm(): UseFormReturn<{ question: string }> {
  return useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { question: '' },
    mode: 'onChange',
  });
}
