import { onTestFinished, vi } from 'vitest';
import { createApp } from '../../app';
import { loadConfig } from '../../config';
import { createLogger } from '../../utils/logger.utils';
import { createTestClock } from './test-clock';

export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'https://api.cityvane.test',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Cityvane <hello@cityvane.test>',
  AUTH_SECRET: 'a-test-secret-of-at-least-32-characters',
  RATE_LIMIT_PER_MINUTE: '1000000',
};

/** Returns dependencies for the app, the worker or a service. `overrides` must have `database`. */
export function createTestDependencies({ environment = {}, ...overrides }) {
  return {
    config: loadConfig({ ...TEST_ENVIRONMENT, ...environment }),
    logger: createLogger('error'),
    clock: createTestClock(),
    mailer: { sendMail: vi.fn(async () => {}) },
    billingProvider: null,
    pushGateway: null,
    weatherProvider: { getForecast: async () => [] },
    ...overrides,
  };
}

/** Creates the real app, which closes when the calling test ends. */
export async function createTestApp(overrides) {
  const app = await createApp(createTestDependencies(overrides));
  onTestFinished(() => app.close());
  return app;
}
