import { createSlice } from '@reduxjs/toolkit';

import { connectivityChanged } from '@/services/actions';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(connectivityChanged, (state, { payload }) => {
      state.isOnline = payload;
    });
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { selectIsOnline } = connectivitySlice.selectors;

type State = Parameters<typeof selectIsOnline>[0];

/** A listener predicate for the transition from offline to online. */
export function hasComeOnline(_action: unknown, state: State, previousState: State): boolean {
  return selectIsOnline(state) && !selectIsOnline(previousState);
}
