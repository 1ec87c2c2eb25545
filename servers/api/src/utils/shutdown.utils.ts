import { SECOND_MS } from '@cityvane/shared';
import closeWithGrace from 'close-with-grace';
import { once } from 'es-toolkit';
import type { Logger } from 'pino';

/** Below the 30 s after which process managers commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/**
 * Sent to a process group, these arrive twice, because npm forwards them too. close-with-grace
 * would exit at once on the second.
 */
const FORWARDED_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Runs `close` and exits on a termination signal or an uncaught error. */
export function registerShutdownHandler(
  logger: Logger,
  close: () => Promise<void>,
  { skip = [] }: Pick<closeWithGrace.Options, 'skip'> = {},
): void {
  const shutdown = closeWithGrace(
    {
      delay: SHUTDOWN_TIMEOUT_MS,
      logger,
      skip: [...skip, ...FORWARDED_SIGNALS],
    },
    async ({ err }) => {
      if (err) {
        logger.error({ err }, 'uncaught error');
      }
      logger.info('shutting down');
      await close();
    },
  );
  const startShutdown = once(shutdown.close);
  FORWARDED_SIGNALS.forEach(signal => process.on(signal, startShutdown));
}
