import type { Coordinates } from '@cityvane/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** "failed" is a timeout, or location services that are switched off. */
type LocationStatus = 'locating' | 'located' | 'denied' | 'failed';

interface LocationState {
  status: LocationStatus;
  /** The last known position. It outlives a failure, but not a denied permission. */
  devicePoint: Coordinates | null;
}

const initialState: LocationState = { status: 'locating', devicePoint: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    updateLocation(state, action: PayloadAction<Partial<LocationState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateLocation } = locationSlice.actions;
