import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** A copy of the keychain's value. It is never written to the cache. */
  token: string | null;
  /** True from a request without a response until the next successful one. */
  isOffline: boolean;
}

const initialState: SessionState = { token: null, isOffline: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setToken(state, action: PayloadAction<string | null>) {
      state.token = action.payload;
    },
    setOffline(state, action: PayloadAction<boolean>) {
      state.isOffline = action.payload;
    },
  },
});

export const { setToken, setOffline } = sessionSlice.actions;
