import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { MeResponse } from '@/services/generated/schema';
import { meApi } from '@/services/me';

type CurrentUserState = { user: MeResponse | null };

const initialState: CurrentUserState = { user: null };

function storeUser(state: CurrentUserState, { payload }: PayloadAction<MeResponse>): void {
  state.user = payload;
}

export const currentUserSlice = createSlice({
  name: 'currentUser',
  initialState,
  reducers: { currentUserReceived: storeUser },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(meApi.endpoints.refreshMe.matchFulfilled, meApi.endpoints.updateMe.matchFulfilled),
      storeUser,
    );
  },
  selectors: {
    selectCurrentUser: ({ user }) => user,
    selectIsAccountActive: ({ user }) => user !== null && !user.suspendedAt && !user.deletionRequestedAt,
  },
});

export const { currentUserReceived } = currentUserSlice.actions;
export const { selectCurrentUser, selectIsAccountActive } = currentUserSlice.selectors;
