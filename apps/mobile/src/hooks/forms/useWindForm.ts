import { zodResolver } from '@hookform/resolvers/zod';
import { convertToStoredUnit, twdDegSchema, twsKnSchema } from '@luffline/protocol';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { UnitFormatter } from '@/i18n/unitFormatter';
import type { WindReading } from '@/services/weather/windReadings';

import { useUnits } from '../useUnits';
import { numberTextSchema } from './numberText';

/** The fields hold text in the sailor's units, and the output is in the stored units. */
interface WindFormValues {
  twdDeg: string;
  twsKn: string;
}

function createTwdSchema({ displayUnits }: UnitFormatter): z.ZodType<number, string> {
  return numberTextSchema
    .pipe(twdDegSchema)
    .transform((value) => convertToStoredUnit(value, 'bearing', displayUnits));
}

function createWindFormSchema(units: UnitFormatter): z.ZodType<WindReading, WindFormValues> {
  return z.object({
    twdDeg: createTwdSchema(units),
    twsKn: numberTextSchema
      .transform((value) =>
        typeof value === 'number' ? convertToStoredUnit(value, 'speed', units.displayUnits) : value,
      )
      .pipe(twsKnSchema.nullable()),
  });
}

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

function createWindFormValues(reading: WindReading | null, units: UnitFormatter): WindFormValues {
  if (!reading) return { twdDeg: '', twsKn: '' };
  return {
    twdDeg: String(Number(units.formatValue(reading.twdDeg, 'bearing'))),
    twsKn: reading.twsKn === null ? '' : String(Number(units.formatValue(reading.twsKn, 'speed'))),
  };
}

/** A field that the sailor has not changed follows `storedReading`. */
export function useWindForm(storedReading: WindReading | null): WindForm {
  const units = useUnits();
  const windFormSchema = createWindFormSchema(units);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(windFormSchema),
    values: createWindFormValues(storedReading, units),
    resetOptions: { keepDirtyValues: true },
  });
  const values = useWatch({ control });

  function setField(name: keyof WindFormValues, reading: WindReading): void {
    setValue(name, createWindFormValues(reading, units)[name], {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return {
    control,
    handleSubmit,
    isDirty: Object.values(formState.dirtyFields).includes(true),
    twdDeg: createTwdSchema(units).safeParse(values.twdDeg).data ?? null,
    reading: windFormSchema.safeParse(values).data ?? null,
    setDirection: (twdDeg) => setField('twdDeg', { twdDeg, twsKn: null }),
    setReading(reading) {
      setField('twdDeg', reading);
      setField('twsKn', reading);
    },
  };
}
