import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { hasErrorCode } from '@/integrations/apiResult';
import type { OcSummary, PartyRoomResponse } from '@/services/generated/schema';
import { useGetOcQuery } from '@/services/ocs';
import { selectComposerDraft } from '@/store/outbox/composerDrafts';
import { selectPersona } from '@/store/party/partyPersonas';

export type PersonaUnavailableReason = 'notAllowed' | 'hidden' | 'deleted';

type PersonaSelection = {
  /** Null selects the user's own name. */
  persona: OcSummary | null;
  /** Set if the server would refuse `persona`. */
  unavailableReason?: PersonaUnavailableReason;
};

/** Returns the OC that the user last selected in `room`. It stays selected while it is unavailable. */
export function usePersona(room: PartyRoomResponse): PersonaSelection {
  const storedOc = useAppSelector((state) => selectPersona(state, room.id));
  const refusal = useAppSelector((state) => selectComposerDraft(state, room.id).refusal);
  const { currentData: currentOc, error, isUninitialized, refetch } = useGetOcQuery(storedOc?.id ?? skipToken);

  // The OC can be hidden or deleted while the room is open. The only notice of that is a refused message.
  useEffect(() => {
    if (refusal && !isUninitialized) void refetch();
  }, [isUninitialized, refetch, refusal]);

  if (!storedOc) return { persona: null };
  const persona = currentOc ?? storedOc;
  if (!room.allowsPersonas) return { persona, unavailableReason: 'notAllowed' };
  if (hasErrorCode(error, 'not_found')) return { persona, unavailableReason: 'deleted' };
  if (currentOc?.isHidden) return { persona, unavailableReason: 'hidden' };
  return { persona };
}
