import { zodResolver } from '@hookform/resolvers/zod';
import { twdDegSchema, twsKnSchema } from '@luffline/protocol';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { roundReading, type WindReading } from '@/services/weather/windReadings';

import { numberTextSchema } from './numberText';

const windFormSchema = z.object({
  twdDeg: numberTextSchema.pipe(twdDegSchema),
  twsKn: numberTextSchema.pipe(twsKnSchema.nullable()),
});

type WindFormValues = z.input<typeof windFormSchema>;

export interface WindForm extends Pick<
  UseFormReturn<WindFormValues, unknown, WindReading>,
  'control' | 'handleSubmit'
> {
  isDirty: boolean;
  /** The typed direction, or null while it is blank or invalid. */
  twdDeg: number | null;
  /** Both typed values, or null while either is invalid. */
  reading: WindReading | null;
  setDirection(twdDeg: number): void;
  setReading(reading: WindReading): void;
}

function createWindFormValues(reading: WindReading | null): WindFormValues {
  if (!reading) return { twdDeg: '', twsKn: '' };
  const { twdDeg, twsKn } = roundReading(reading);
  return { twdDeg: String(twdDeg), twsKn: String(twsKn ?? '') };
}

/** A field that the sailor has not changed follows `storedReading`. */
export function useWindForm(storedReading: WindReading | null): WindForm {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(windFormSchema),
    values: createWindFormValues(storedReading),
    resetOptions: { keepDirtyValues: true },
  });
  const values = useWatch({ control });

  function setField(name: keyof WindFormValues, reading: WindReading): void {
    setValue(name, createWindFormValues(reading)[name], {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return {
    control,
    handleSubmit,
    isDirty: Object.values(formState.dirtyFields).includes(true),
    twdDeg: windFormSchema.shape.twdDeg.safeParse(values.twdDeg).data ?? null,
    reading: windFormSchema.safeParse(values).data ?? null,
    setDirection: (twdDeg) => setField('twdDeg', { twdDeg, twsKn: null }),
    setReading(reading) {
      setField('twdDeg', reading);
      setField('twsKn', reading);
    },
  };
}
