import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OcSummary } from '@/services/generated/schema';

type PersonasByRoomId = Record<string, OcSummary>;

const initialState: PersonasByRoomId = {};

export const partyPersonasSlice = createSlice({
  name: 'partyPersonas',
  initialState,
  reducers: {
    /** A null `oc` selects the user's own name. */
    personaSelected(state, { payload: { roomId, oc } }: PayloadAction<{ roomId: string; oc: OcSummary | null }>) {
      if (oc) state[roomId] = { id: oc.id, name: oc.name, image: oc.image };
      else delete state[roomId];
    },
  },
  selectors: { selectPersona: (state, roomId: string) => state[roomId] },
});

export const { personaSelected } = partyPersonasSlice.actions;
export const { selectPersona } = partyPersonasSlice.selectors;
