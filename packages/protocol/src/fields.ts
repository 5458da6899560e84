import { z } from 'zod';

// The rules of each field that a sailor types, shared by the app's forms and the server.
// Each error is a key of the app's i18n catalogue.

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `common.validation.max${maxLength}Characters`);
}

export const shortNameSchema = createTextSchema(40).min(1, 'common.validation.nameRequired');
export const longNameSchema = createTextSchema(80).min(1, 'common.validation.nameRequired');
export const classNameSchema = createTextSchema(40);
export const hullTypeSchema = z.enum(['keelboat', 'dinghy']);
export const twdDegSchema = z.number('common.validation.twd').min(0).lt(360);
export const twsKnSchema = z.number('common.validation.tws').min(0).max(60);

export const boatLengthMSchema = z.number('boats.errors.length').min(1).max(60);
export const bowOffsetMSchema = z.number('boats.errors.bowOffset').min(0).max(60);

const offsetDegSchema = z.number('boats.instruments.errors.offset').min(-180).max(180);

/** How to reach a boat's NMEA 0183 gateway, and the corrections to what it sends. */
export const instrumentSettingsSchema = z.object({
  isEnabled: z.boolean(),
  host: z
    .string('boats.instruments.errors.host')
    .trim()
    .max(253)
    .refine(
      (host) => (/^[\d.]*$/.test(host) ? z.ipv4() : z.hostname()).safeParse(host).success,
      'boats.instruments.errors.host',
    ),
  port: z.int('boats.instruments.errors.port').min(1).max(65_535),
  windAngleOffsetDeg: offsetDegSchema,
  headingOffsetDeg: offsetDegSchema,
  logFactor: z.number('boats.instruments.errors.logFactor').min(0.5).max(2),
});

export type InstrumentSettings = z.infer<typeof instrumentSettingsSchema>;

const noteTextSchema = z.string().trim().max(4000, 'notes.tooLong');

/** What a sailor writes about a session. A field without text is an empty string. */
export const noteTextsSchema = z.object({
  result: createTextSchema(80),
  notes: noteTextSchema,
  rigSettings: noteTextSchema,
});
export const NOTE_FIELDS = noteTextsSchema.keyof().options;

export type NoteTexts = z.infer<typeof noteTextsSchema>;
export type NoteField = keyof NoteTexts;
