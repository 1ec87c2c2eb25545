import { SECOND_MS } from '@cityvane/shared';
import closeWithGrace from 'close-with-grace';
import type { Logger } from 'pino';

/** Below the 30 s after which process managers commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** Runs `close` and exits on a termination signal or an uncaught error. */
export function registerShutdownHandler(
  logger: Logger,
  close: () => Promise<void>,
  options: Pick<closeWithGrace.Options, 'skip'> = {},
): void {
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger, ...options },
    async ({ err, signal }) => {
      if (err) {
        logger.error({ err }, 'uncaught error');
      }
      logger.info({ signal }, 'shutting down');
      await close();
    },
  );
}
