import { z } from 'zod';

import {
  appStoreSettingsSchema,
  googlePlaySettingsSchema,
  type AppStoreSettings,
  type GooglePlaySettings,
} from './billing/storeSettings';
import { modelSettingsSchema, type ModelSettings } from './coach/model/chatModel';

type Variables = Record<string, string | undefined>;

const portSchema = z.coerce.number().int().min(0).max(65_535);

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
    HOST: z.string().optional(),
    PORT: portSchema.default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXY_COUNT: z
      .string()
      .regex(/^\d$/, 'expected a number from 0 to 9')
      .transform(Number),
    SMTP_HOST: z.string(),
    SMTP_PORT: portSchema.default(587),
    SMTP_REQUIRE_TLS: z.stringbool().default(true),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    MAIL_FROM: z.string().includes('@'),
  })
  .refine((variables) => !variables.SMTP_USER === !variables.SMTP_PASSWORD, {
    path: ['SMTP_PASSWORD'],
    error: 'must be set together with SMTP_USER',
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    smtp: {
      host: variables.SMTP_HOST,
      port: variables.SMTP_PORT,
      requireTls: variables.SMTP_REQUIRE_TLS,
      user: variables.SMTP_USER,
      password: variables.SMTP_PASSWORD,
      from: variables.MAIL_FROM,
    },
  }));

interface Config extends z.infer<typeof settingsSchema> {
  appStore?: AppStoreSettings;
  googlePlay?: GooglePlaySettings;
  coachModel?: ModelSettings;
}

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function readConfig(environment: Variables): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const errorMessages: string[] = [];

  function parseVariables<Settings>(schema: z.ZodType<Settings>): Settings | undefined {
    const { data, error } = schema.safeParse(variables);
    for (const { path, message } of error?.issues ?? []) {
      const name = String(path[0]);
      errorMessages.push(name in variables ? `${name}: ${message}` : `${name} is required`);
    }
    return data;
  }

  /** An optional group is either absent or complete. */
  function parseGroup<Settings>(prefix: string, schema: z.ZodType<Settings>): Settings | undefined {
    const isPresent = Object.keys(variables).some((name) => name.startsWith(prefix));
    return isPresent ? parseVariables(schema) : undefined;
  }

  const settings = parseVariables(settingsSchema);
  const appStore = parseGroup('APP_STORE_', appStoreSettingsSchema);
  const googlePlay = parseGroup('GOOGLE_PLAY_', googlePlaySettingsSchema);
  const coachModel = parseGroup('COACH_MODEL_', modelSettingsSchema);
  if (!settings || errorMessages.length > 0) {
    throw new Error(`Invalid configuration: ${errorMessages.join('; ')}`);
  }
  return { ...settings, appStore, googlePlay, coachModel };
}
