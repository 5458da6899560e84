import { zodResolver } from '@hookform/resolvers/zod';
import { classNameSchema, hullTypeSchema, shortNameSchema } from '@luffline/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { BoatDetails } from '@/services/boats/boatService';

const boatFormSchema = z.object({
  name: shortNameSchema,
  className: classNameSchema.transform((className) => className || null),
  hullType: hullTypeSchema,
  isRival: z.boolean(),
});

export type BoatForm = UseFormReturn<z.input<typeof boatFormSchema>, unknown, BoatDetails>;

export function useBoatForm(initialDetails: Partial<BoatDetails> = {}): BoatForm {
  const { name = '', className, hullType = 'dinghy', isRival = false } = initialDetails;
  return useForm({
    resolver: zodResolver(boatFormSchema),
    defaultValues: { name, className: className ?? '', hullType, isRival },
  });
}
