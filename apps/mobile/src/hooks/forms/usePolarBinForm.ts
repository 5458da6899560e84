import { zodResolver } from '@hookform/resolvers/zod';
import { POLAR_LIMITS } from '@luffline/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { numberTextSchema } from './numberText';
import type { PolarAxis } from './polarTextGrid';

const MAX_BIN_VALUES = { twsBins: POLAR_LIMITS.maxTwsKn, twaBins: POLAR_LIMITS.maxTwaDeg };

/** The form for one wind speed or angle. `editedBin` is null when one is being added. */
export function usePolarBinForm(
  axis: PolarAxis,
  bins: number[],
  editedBin: number | null,
): UseFormReturn<{ bin: string }, unknown, { bin: number }> {
  const binSchema = z
    .number(`polars.axes.${axis}.invalid`)
    .min(0)
    .max(MAX_BIN_VALUES[axis])
    .refine((bin) => bin === editedBin || !bins.includes(bin), `polars.axes.${axis}.duplicate`);
  return useForm({
    resolver: zodResolver(z.object({ bin: numberTextSchema.pipe(binSchema) })),
    defaultValues: { bin: String(editedBin ?? '') },
  });
}
