import { zodResolver } from '@hookform/resolvers/zod';
import { NO_CALIBRATION } from '@luffline/core';
import { instrumentSettingsSchema, type InstrumentSettings } from '@luffline/protocol';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { numberTextSchema } from './numberText';

const { shape } = instrumentSettingsSchema;
const offsetTextSchema = numberTextSchema.transform((value): unknown => value ?? 0);

const instrumentFormSchema = instrumentSettingsSchema.extend({
  port: numberTextSchema.pipe(shape.port),
  windAngleOffsetDeg: offsetTextSchema.pipe(shape.windAngleOffsetDeg),
  headingOffsetDeg: offsetTextSchema.pipe(shape.headingOffsetDeg),
  logFactor: numberTextSchema.pipe(shape.logFactor),
});

/** There is no default host. IANA assigns this port to NMEA 0183. */
const NEW_SETTINGS: InstrumentSettings = {
  ...NO_CALIBRATION,
  isEnabled: true,
  host: '',
  port: 10_110,
};

export type InstrumentForm = UseFormReturn<
  z.input<typeof instrumentFormSchema>,
  unknown,
  InstrumentSettings
>;

/** The form resets whenever `storedSettings` changes, as it does after a save. */
export function useInstrumentForm(storedSettings: InstrumentSettings | null): InstrumentForm {
  const settings = storedSettings ?? NEW_SETTINGS;
  return useForm({
    resolver: zodResolver(instrumentFormSchema),
    values: {
      ...settings,
      port: String(settings.port),
      windAngleOffsetDeg: String(settings.windAngleOffsetDeg),
      headingOffsetDeg: String(settings.headingOffsetDeg),
      logFactor: String(settings.logFactor),
    },
  });
}
