import { Platform } from 'react-native';
import {
  PERMISSIONS,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionStatus,
  Permissions,
} from '../types/dependency.types';

/** Android offers the choice of precise or approximate only when both are requested together. */
function getLocationPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

async function checkNativeStatuses(
  name: PermissionName,
): Promise<NativeStatus[]> {
  return name === 'location'
    ? Object.values(await checkMultiple(getLocationPermissions()))
    : [(await checkNotifications()).status];
}

async function requestNativeStatuses(
  name: PermissionName,
): Promise<NativeStatus[]> {
  return name === 'location'
    ? Object.values(await requestMultiple(getLocationPermissions()))
    : [(await requestNotifications(['alert', 'sound'])).status];
}

function toPermissionStatus(nativeStatuses: NativeStatus[]): PermissionStatus {
  if (
    nativeStatuses.includes('granted') ||
    nativeStatuses.includes('limited')
  ) {
    return 'granted';
  }
  // In react-native-permissions, "denied" means that the permission can still be requested.
  return nativeStatuses.includes('denied') ? 'undetermined' : 'denied';
}

export function createPermissions(): Permissions {
  // Android reports "blocked" only from a request, never from a check. The result is not
  // persisted, because the user can switch to "Ask every time" without the app noticing.
  const blockedNames = new Set<PermissionName>();

  return {
    async getStatus(name) {
      const status = toPermissionStatus(await checkNativeStatuses(name));
      if (status === 'granted') {
        blockedNames.delete(name);
      }
      return blockedNames.has(name) ? 'denied' : status;
    },

    async requestPermission(name) {
      const status = toPermissionStatus(await requestNativeStatuses(name));
      if (status === 'denied' && Platform.OS === 'android') {
        blockedNames.add(name);
      } else {
        blockedNames.delete(name);
      }
      return status;
    },

    openSettings: () => openSettings('application'),
  };
}
