import { zodResolver } from '@hookform/resolvers/zod';
import { countPolarTargets } from '@luffline/core';
import { longNameSchema } from '@luffline/protocol';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { PolarDraft } from '@/services/polars/polarLibrary';

import {
  createTextGrid,
  isValidTargetText,
  parseTextGrid,
  type PolarTextGrid,
} from './polarTextGrid';

const polarFormSchema = z.object({
  name: longNameSchema,
  grid: z
    .custom<PolarTextGrid>()
    .refine((grid) => grid.cells.flat().every(isValidTargetText), 'polars.validation.invalidCells')
    .transform(parseTextGrid)
    .refine((grid) => countPolarTargets(grid) > 0, 'polars.validation.noTargets'),
});

export type PolarForm = UseFormReturn<
  z.input<typeof polarFormSchema>,
  unknown,
  z.output<typeof polarFormSchema>
>;

export function usePolarForm(draft: PolarDraft): PolarForm {
  const [defaultValues] = useState(() => ({ name: draft.name, grid: createTextGrid(draft) }));
  return useForm({ resolver: zodResolver(polarFormSchema), defaultValues });
}
