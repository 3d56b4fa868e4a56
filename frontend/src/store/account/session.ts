import { createSlice } from '@reduxjs/toolkit';

import { sessionExpired } from '@/services/actions';
import { authApi } from '@/services/auth';

type SessionState = { accessToken: string | null };

const initialState: SessionState = { accessToken: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** A deliberate sign-out, which also erases the account's data on the device. */
    signedOut: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionExpired, () => initialState);
    builder.addMatcher(authApi.endpoints.renewAccessToken.matchFulfilled, (state, { payload }) => {
      if (state.accessToken) state.accessToken = payload.accessToken;
    });
  },
  selectors: {
    selectAccessToken: (state) => state.accessToken,
    selectIsSignedIn: (state) => state.accessToken !== null,
  },
});

export const { signedOut } = sessionSlice.actions;
export const { selectAccessToken, selectIsSignedIn } = sessionSlice.selectors;
