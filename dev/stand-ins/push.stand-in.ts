import type { Permissions } from '@cityvane/mobile/src/types/dependency.types';
import { SECOND_MS, type PushGateway } from '@cityvane/shared';
import { createControlClient } from '../controls/control-client';

const PUSH_TOKEN = 'dev-push-token';

/** The app's side of the fake push service. It polls for notifications opened in the panel. */
export function createFakePushGateway(
  apiBaseUrl: string,
  permissions: Permissions,
): Pick<PushGateway, 'register' | 'onReceive'> {
  const client = createControlClient(apiBaseUrl);
  return {
    async register() {
      const status = await permissions.requestPermission('notifications');
      return status === 'granted' ? PUSH_TOKEN : null;
    },
    onReceive(handler) {
      const timer = setInterval(async () => {
        // A poll fails while the dev server restarts, and the next one retries.
        const payloads = await client
          .dequeueOpenedNotifications()
          .catch(() => []);
        payloads.forEach(payload => handler(payload));
      }, SECOND_MS);
      return () => clearInterval(timer);
    },
  };
}
