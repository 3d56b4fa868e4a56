import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type OcRegeneration = { ocId: string; messageId: string; clientRequestId: string };

const initialState: Record<string, OcRegeneration> = {};

/** The running Regenerate request of each chat. It outlives the screen, so that the user can leave and return. */
export const ocRegenerationsSlice = createSlice({
  name: 'ocRegenerations',
  initialState,
  reducers: {
    regenerationStarted(state, { payload }: PayloadAction<OcRegeneration>) {
      state[payload.ocId] = payload;
    },
    regenerationEnded(state, { payload: ocId }: PayloadAction<string>) {
      delete state[ocId];
    },
  },
  selectors: { selectRegeneration: (state, ocId: string) => state[ocId] },
});

export const { regenerationEnded, regenerationStarted } = ocRegenerationsSlice.actions;
export const { selectRegeneration } = ocRegenerationsSlice.selectors;
