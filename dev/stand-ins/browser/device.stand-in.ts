import type {
  LocationProvider,
  Permissions,
} from '@cityvane/mobile/src/types/dependency.types';
import { SECOND_MS } from '@cityvane/shared';
import { delay } from 'es-toolkit';
import type { ControlClient } from '../../controls/control-client';

const LOCATION_TIMEOUT_MS = SECOND_MS;

export function createFakePermissions(client: ControlClient): Permissions {
  return {
    async getStatus(name) {
      const { controls } = await client.getStatus();
      return controls[`${name}Permission`];
    },
    async requestPermission(name) {
      const { controls } = await client.getStatus();
      const controlName = `${name}Permission` as const;
      if (controls[controlName] !== 'undetermined') {
        return controls[controlName];
      }
      await client.setControls({ [controlName]: controls.permissionAnswer });
      return controls.permissionAnswer;
    },
    openSettings: () =>
      client.recordSystemAction({ name: 'openSettings', detail: '' }),
  };
}

export function createFakeLocation(client: ControlClient): LocationProvider {
  return {
    async getCurrentPosition() {
      const { controls } = await client.getStatus();
      if (controls.locationPermission !== 'granted') {
        throw new Error(`locationPermission is ${controls.locationPermission}`);
      }
      if (controls.location === 'timeout') {
        await delay(LOCATION_TIMEOUT_MS);
        throw new Error(`No position within ${LOCATION_TIMEOUT_MS} ms`);
      }
      return controls.location;
    },
  };
}
