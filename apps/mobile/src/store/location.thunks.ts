import { getDistanceM } from '@cityvane/shared';
import { updateLocation } from './location.slice';
import type { AppThunk } from './store';

/** A smaller change is positioning noise, and would reload every list. */
const MIN_MOVEMENT_M = 30;

/** Reads the permission without prompting, then the position. */
export function refreshDeviceLocation(): AppThunk {
  return async (dispatch, getState, { dependencies }) => {
    try {
      if (
        (await dependencies.permissions.getStatus('location')) !== 'granted'
      ) {
        dispatch(updateLocation({ status: 'denied', devicePoint: null }));
        return;
      }
      dispatch(updateLocation({ status: 'locating' }));
      const position = await dependencies.location.getCurrentPosition();
      const { devicePoint } = getState().location;
      const hasMoved =
        !devicePoint || getDistanceM(devicePoint, position) >= MIN_MOVEMENT_M;
      dispatch(
        updateLocation({
          status: 'located',
          devicePoint: hasMoved ? position : devicePoint,
        }),
      );
    } catch {
      dispatch(updateLocation({ status: 'failed' }));
    }
  };
}
