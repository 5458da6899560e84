import { zodResolver } from '@hookform/resolvers/zod';
import { shortNameSchema } from '@luffline/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { formatMarks, type SequenceDetails } from '@/services/start/sequenceService';

/** Each signal holds a preloaded audio player, and Android limits their number. */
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

/** The form's `marksMin` leaves out the gun, and a blank name becomes the marks. */
export function useSequenceForm(sequence: SequenceDetails | null): UseFormReturn<SequenceDetails> {
  const { name, marksMin } = sequence ?? { name: '', marksMin: [] };
  return useForm({
    resolver: zodResolver(sequenceFormSchema),
    defaultValues: {
      name: name === formatMarks(marksMin) ? '' : name,
      marksMin: marksMin.filter((markMin) => markMin > 0),
    },
  });
}
