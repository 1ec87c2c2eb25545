import type { Units } from '@cityvane/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ColorScheme } from '../constants/theme.constants';

export interface SettingsState {
  hasCompletedOnboarding: boolean;
  units: Units;
  appearance: ColorScheme | 'system';
}

const initialState: SettingsState = {
  hasCompletedOnboarding: false,
  units: 'metric',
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
