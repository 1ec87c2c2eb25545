import type { SystemActions } from '@cityvane/mobile/src/types/dependency.types';
import { isWebUrl } from '@cityvane/shared';
import type { ControlClient } from '../../controls/control-client';

/** Records each action for the panel. Web links also open in a new tab. */
export function createFakeSystemActions(client: ControlClient): SystemActions {
  return {
    async openUrl(url) {
      if (isWebUrl(url)) {
        window.open(url, '_blank', 'noopener');
      }
      await client.recordSystemAction({ name: 'openUrl', detail: url });
    },
    shareText: ({ message }) =>
      client.recordSystemAction({ name: 'shareText', detail: message }),
    addCalendarEntry: entry =>
      client.recordSystemAction({
        name: 'addCalendarEntry',
        detail: JSON.stringify(entry, null, 2),
      }),
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
  };
}
