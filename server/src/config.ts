import dotenv from 'dotenv';
import { z } from 'zod';

const requiredStringSchema = z.string('is not set');

export const databaseConfigSchema = z.object({
  DATABASE_URL: requiredStringSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  WEATHER_API_URL: requiredStringSchema.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  ),
  WEATHER_API_KEY: z.string().optional(),
  WEATHER_MODEL: z.string().regex(/^\w+$/, 'must be the name of one model').optional(),
  WEATHER_REFRESH_MINUTES: z.coerce.number().int().min(15).max(360).default(120),
  WEATHER_TIMEOUT_SECONDS: z.coerce.number().positive().max(600).default(30),
  SERVER_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function parseConfig<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const messages = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }
  return result.data;
}

/** Reads the configuration from the process environment and from `.env`. */
export function loadConfig<T>(schema: z.ZodType<T>): T {
  dotenv.config({ quiet: true });
  return parseConfig(schema, process.env);
}
