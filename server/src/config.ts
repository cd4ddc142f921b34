import { existsSync } from 'node:fs';

import { z } from 'zod';

import { driveConfigSchema } from './integrations/drives/config';
import { eidConfigSchema } from './integrations/eid/config';
import { pushConfigSchema } from './integrations/push/config';
import { storageConfigSchema } from './integrations/storage/config';

const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

const cliConfigSchema = databaseConfigSchema.extend({
  APP_SECRET: z.string().min(32),
  ...storageConfigSchema.shape,
});

const serverConfigSchema = cliConfigSchema.extend({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  // The database refuses to delete an audit event younger than 365 days.
  AUDIT_RETENTION_DAYS: z.coerce.number().int().min(365).default(730),
  ...driveConfigSchema.shape,
  ...eidConfigSchema.shape,
  ...pushConfigSchema.shape,
});

export type CliConfig = z.infer<typeof cliConfigSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Returns the process environment, extended by `.env` in the working directory. */
export function readEnvironment(): NodeJS.Dict<string> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

function parseConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.Dict<string>): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: issue => (issue.input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;
  const details = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid settings (see .env.example):', ...details].join('\n'));
}

export function parseDatabaseUrl(environment: NodeJS.Dict<string>): string {
  return parseConfig(databaseConfigSchema, environment).DATABASE_URL;
}

export function parseCliConfig(environment: NodeJS.Dict<string>): CliConfig {
  return parseConfig(cliConfigSchema, environment);
}

export function parseServerConfig(environment: NodeJS.Dict<string>): ServerConfig {
  return parseConfig(serverConfigSchema, environment);
}
