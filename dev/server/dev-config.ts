import { loadConfig, type Config } from '@cityvane/api/src/config';
import { getDevDatabaseUrl } from '../database/database-server';

const DEFAULT_PORT = '4000';
const DEFAULT_PREVIEW_PORT = '5173';
const LOCAL_HOSTS = ['127.0.0.1', '0.0.0.0', '::', '::1'];

export interface DevConfig extends Config {
  PREVIEW_PORT: number;
}

export function loadDevConfig(environment: NodeJS.ProcessEnv): DevConfig {
  const {
    HOST = '127.0.0.1',
    PORT = DEFAULT_PORT,
    PREVIEW_PORT = DEFAULT_PREVIEW_PORT,
  } = environment;
  if (!/^\d+$/.test(PREVIEW_PORT)) {
    throw new Error(
      `PREVIEW_PORT must be a port number, not "${PREVIEW_PORT}"`,
    );
  }
  const hostname = LOCAL_HOSTS.includes(HOST) ? 'localhost' : HOST;
  const config = loadConfig({
    DATABASE_URL: getDevDatabaseUrl(),
    HOST,
    PORT,
    PUBLIC_URL: `http://${hostname}:${PORT}`,
    // Required by the schema. The mail stand-in never connects to it.
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'Cityvane <hello@cityvane.test>',
    AUTH_SECRET: 'a-development-secret-that-protects-nothing',
    RATE_LIMIT_PER_MINUTE: '100000',
    LOG_LEVEL: 'warn',
    ...environment,
  });
  return { ...config, PREVIEW_PORT: Number(PREVIEW_PORT) };
}

export function getPreviewUrl({ PUBLIC_URL, PREVIEW_PORT }: DevConfig): string {
  return `http://${new URL(PUBLIC_URL).hostname}:${PREVIEW_PORT}`;
}
