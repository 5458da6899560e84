import { zodResolver } from '@hookform/resolvers/zod';
import { shortNameSchema } from '@luffline/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { formatMarks, type SequenceDetails } from '@/services/start/sequenceService';

/** Bounds the number of audio players, since each signal has a preloaded voice clip. */
const MAX_SIGNAL_COUNT = 10;

const sequenceFormSchema = z
  .object({
    name: z.string().trim(),
    marksMin: z
      .array(z.number())
      .min(1, 'start.sequence.errors.noSignals')
      .max(MAX_SIGNAL_COUNT, 'start.sequence.errors.tooManySignals'),
  })
  .transform(({ name, marksMin }) => ({ name: name || formatMarks(marksMin), marksMin }))
  .pipe(z.object({ name: shortNameSchema, marksMin: z.array(z.number()) }));

/** The form omits the gun's 0, and a blank name stands for the marks. */
export function createSequenceFormValues(sequence: SequenceDetails | null): SequenceDetails {
  if (!sequence) return { name: '', marksMin: [] };
  return {
    name: sequence.name === formatMarks(sequence.marksMin) ? '' : sequence.name,
    marksMin: sequence.marksMin.filter((markMin) => markMin > 0),
  };
}

export function useSequenceForm(): UseFormReturn<SequenceDetails> {
  return useForm({
    resolver: zodResolver(sequenceFormSchema),
    defaultValues: createSequenceFormValues(null),
  });
}
