import type { Coordinates, PointSource } from '@cityvane/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/store';
import { useAppSelector } from '../store/store.hooks';

export interface SearchPoint extends Coordinates {
  source: PointSource;
  /** Null for the device's position. */
  label: string | null;
}

const selectSearchPoint = createSelector(
  [
    (state: RootState) => state.search.pickedPoint,
    (state: RootState) => state.location.devicePoint,
  ],
  (pickedPoint, devicePoint): SearchPoint | null => {
    if (pickedPoint) {
      return { ...pickedPoint, source: 'picked' };
    }
    return devicePoint && { ...devicePoint, source: 'device', label: null };
  },
);

/** The picked point, else the device's last known position, else null. */
export function useSearchPoint(): SearchPoint | null {
  return useAppSelector(selectSearchPoint);
}
