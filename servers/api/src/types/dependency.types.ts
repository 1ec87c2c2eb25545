import type {
  Clock,
  Coordinates,
  PlanId,
  PushGateway,
  WeatherCondition,
} from '@cityvane/shared';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export interface ProviderSubscription {
  plan: PlanId;
  /** `active` while it renews. A refunded purchase is `cancelled`, with its period ended. */
  status: 'active' | 'cancelled';
  currentPeriodEnd: Date;
}

export interface BillingProvider {
  /** Resolves to null unless the provider confirms a payment for `providerRef`. */
  getSubscription(providerRef: string): Promise<ProviderSubscription | null>;
  cancelSubscription(providerRef: string): Promise<void>;
}

export interface ForecastHour {
  startsAt: Date;
  tempC: number;
  condition: WeatherCondition;
}

export interface WeatherProvider {
  /** Resolves to the known hours in ascending order; empty when no forecast covers `point`. */
  getForecast(point: Coordinates): Promise<ForecastHour[]>;
}

/** What every service, job and operator command can use. */
export interface CoreDependencies {
  database: Pool;
  clock: Clock;
}

interface ProcessDependencies extends CoreDependencies {
  config: Config;
  logger: Logger;
  mailer: Mailer;
  /** Null when the deployment has no billing provider. */
  billingProvider: BillingProvider | null;
}

export interface AppDependencies extends ProcessDependencies {
  weatherProvider: WeatherProvider;
}

export interface WorkerDependencies extends ProcessDependencies {
  /** Null when the deployment has no push provider. */
  pushGateway: Pick<PushGateway, 'send'> | null;
}
