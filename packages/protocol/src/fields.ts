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
