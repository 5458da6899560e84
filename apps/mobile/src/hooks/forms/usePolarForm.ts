import { zodResolver } from '@hookform/resolvers/zod';
import { countPolarTargets, POLAR_LIMITS, type PolarGrid } from '@luffline/core';
import { longNameSchema } from '@luffline/protocol';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { PolarDraft } from '@/services/polars/polarLibrary';

import { parseNumberText } from './numberText';
import { createTextGrid, type PolarTextGrid } from './polarTextGrid';

export function isValidTargetText(text: string): boolean {
  const speedKn = parseNumberText(text) ?? 0;
  return speedKn >= 0 && speedKn <= POLAR_LIMITS.maxSpeedKn;
}

/** A blank, zero or invalid cell is empty. */
export function parseTextGrid({ twsBins, twaBins, cells }: PolarTextGrid): PolarGrid {
  const targets = cells.map((row) =>
    row.map((text) => (isValidTargetText(text) ? parseNumberText(text) || null : null)),
  );
  return { twsBins, twaBins, targets };
}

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
