import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../api/generatedApi';
import { isRehydrationAction } from './rehydration';

export interface SessionState {
  token: string | null;
  /** Accepted before sign-in, and recorded for the next account that signs in. */
  heldConsentVersion: string | null;
  hasCompletedConsentScreen: boolean;
  /** Null follows the system language. */
  preferredLocale: Locale | null;
}

const initialState: SessionState = {
  token: null,
  heldConsentVersion: null,
  hasCompletedConsentScreen: false,
  preferredLocale: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    holdConsent(state, action: PayloadAction<string>) {
      state.heldConsentVersion = action.payload;
      state.hasCompletedConsentScreen = true;
    },
    storeToken(state, action: PayloadAction<string>) {
      state.token = action.payload;
      state.heldConsentVersion = null;
    },
    endSession(state) {
      state.token = null;
    },
    setPreferredLocale(state, action: PayloadAction<Locale | null>) {
      state.preferredLocale = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isRehydrationAction<{ session: SessionState }>,
      (state, action) => ({ ...state, ...action.payload.session }),
    );
  },
});

export const { holdConsent, storeToken, endSession, setPreferredLocale } =
  sessionSlice.actions;
