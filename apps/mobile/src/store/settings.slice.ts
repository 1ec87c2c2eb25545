import type { Units } from '@cityvane/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ColorScheme } from '../constants/theme.constants';

export interface SettingsState {
  hasCompletedOnboarding: boolean;
  units: Units;
  /** True from a choice of `units` on this phone until an account has stored it. */
  hasUnsentUnits: boolean;
  appearance: ColorScheme | 'system';
}

const initialState: SettingsState = {
  hasCompletedOnboarding: false,
  units: 'metric',
  hasUnsentUnits: false,
  appearance: 'system',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<SettingsState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;
