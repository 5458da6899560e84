import { zodResolver } from '@hookform/resolvers/zod';
import {
  boatLengthMSchema,
  bowOffsetMSchema,
  classNameSchema,
  hullTypeSchema,
  shortNameSchema,
} from '@luffline/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { BoatDetails } from '@/services/boats/boatService';

import { numberTextSchema } from './numberText';

const boatFormSchema = z
  .object({
    name: shortNameSchema,
    className: classNameSchema.transform((className) => className || null),
    hullType: hullTypeSchema,
    isRival: z.boolean(),
    lengthM: numberTextSchema.pipe(boatLengthMSchema.nullable()),
    bowOffsetM: numberTextSchema.pipe(bowOffsetMSchema.nullable()),
  })
  .refine(({ lengthM, bowOffsetM }) => (bowOffsetM ?? 0) <= (lengthM ?? Infinity), {
    path: ['bowOffsetM'],
    error: 'boats.errors.bowOffset',
  });

export type BoatForm = UseFormReturn<z.input<typeof boatFormSchema>, unknown, BoatDetails>;

export function useBoatForm(initialDetails: Partial<BoatDetails> = {}): BoatForm {
  const { name = '', className, hullType = 'dinghy', isRival = false } = initialDetails;
  return useForm({
    resolver: zodResolver(boatFormSchema),
    defaultValues: {
      name,
      className: className ?? '',
      hullType,
      isRival,
      lengthM: String(initialDetails.lengthM ?? ''),
      bowOffsetM: String(initialDetails.bowOffsetM ?? ''),
    },
  });
}
