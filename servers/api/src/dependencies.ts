import { systemClock } from '@cityvane/shared';
import { createCachedWeatherProvider } from './adapters/cached-weather.adapter';
import { createSmtpMailer } from './adapters/smtp-mailer.adapter';
import { createStoredWeatherProvider } from './adapters/stored-weather.adapter';
import { loadConfig } from './config';
import { createDatabase, type DatabaseOptions } from './db/database';
import type {
  AppDependencies,
  WorkerDependencies,
} from './types/dependency.types';
import { createLogger } from './utils/logger.utils';

/** Validates `environment` and builds the dependencies of a production process. */
export function createProductionDependencies(
  environment: NodeJS.ProcessEnv,
  databaseOptions?: DatabaseOptions,
): AppDependencies & WorkerDependencies {
  const config = loadConfig(environment);
  const database = createDatabase(config.DATABASE_URL, databaseOptions);
  return {
    config,
    database,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config),
    weatherProvider: createCachedWeatherProvider(
      createStoredWeatherProvider(database),
      systemClock,
    ),
    billingProvider: null,
    pushGateway: null,
  };
}
