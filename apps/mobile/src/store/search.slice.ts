import {
  FREE_RADIUS_M,
  type Coordinates,
  type Diet,
  type PlaceCategoryId,
  type PlaceSort,
} from '@cityvane/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PickedPoint extends Coordinates {
  label: string;
}

export interface SearchState {
  category: PlaceCategoryId | null;
  sort: PlaceSort;
  openNow: boolean;
  wheelchair: boolean;
  diet: Diet | null;
  radiusM: number;
  /** Replaces the device's position while set. */
  pickedPoint: PickedPoint | null;
  /** An ISO 8601 instant that replaces the current time while set. */
  referenceTime: string | null;
  /** The UTC offset in which the user chose `referenceTime`. */
  referenceOffsetMinutes: number | null;
}

const FREE_OPTIONS = {
  radiusM: FREE_RADIUS_M,
  pickedPoint: null,
  referenceTime: null,
  referenceOffsetMinutes: null,
};

const initialState: SearchState = {
  category: null,
  sort: 'distance',
  openNow: false,
  wheelchair: false,
  diet: null,
  ...FREE_OPTIONS,
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    updateSearch(state, action: PayloadAction<Partial<SearchState>>) {
      Object.assign(state, action.payload);
    },
    resetPremiumOptions(state) {
      Object.assign(state, FREE_OPTIONS);
    },
    resetSearch: () => initialState,
  },
});

export const { updateSearch, resetPremiumOptions, resetSearch } =
  searchSlice.actions;
