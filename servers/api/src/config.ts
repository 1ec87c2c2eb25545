import { Type, type Static } from '@sinclair/typebox';
import envSchema from 'env-schema';

const DatabaseConfigSchema = Type.Object({
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
});
export type DatabaseConfig = Static<typeof DatabaseConfigSchema>;

const ConfigSchema = Type.Object({
  ...DatabaseConfigSchema.properties,
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65_535, default: 4000 }),
  PUBLIC_URL: Type.String({ pattern: '^https?://[^\\s/]+\\S*$' }),
  SMTP_URL: Type.String({ pattern: '^smtps?://' }),
  MAIL_FROM: Type.String({ pattern: '@' }),
  AUTH_SECRET: Type.String({ minLength: 32 }),
  RATE_LIMIT_PER_MINUTE: Type.Integer({ minimum: 1, default: 600 }),
  /** `false`, `true` (proxies on private networks), or proxy addresses separated by commas. */
  TRUST_PROXY: Type.String({ default: 'false' }),
  LOG_LEVEL: Type.String({
    enum: ['debug', 'info', 'warn', 'error', 'silent'],
    default: 'info',
  }),
});
export type Config = Static<typeof ConfigSchema>;

/** Validates the environment of the API and the worker. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const config = envSchema<Config>({
    schema: ConfigSchema,
    data: environment,
    env: false,
  });
  return { ...config, PUBLIC_URL: config.PUBLIC_URL.replace(/\/$/, '') };
}

/** Validates the environment of operator commands that use only the database. */
export function loadDatabaseConfig(
  environment: NodeJS.ProcessEnv,
): DatabaseConfig {
  return envSchema<DatabaseConfig>({
    schema: DatabaseConfigSchema,
    data: environment,
    env: false,
  });
}
