import { skipToken } from '@reduxjs/toolkit/query';

import { useAppSelector } from '@/hooks/useAppStore';
import { hasErrorCode } from '@/integrations/apiResult';
import type { OcSummary, PartyRoomResponse } from '@/services/generated/schema';
import { useGetOcQuery } from '@/services/ocs';
import { selectPersona } from '@/store/party/partyPersonas';

/** Returns the OC that the user last chose in `room`, unless the server would refuse it. */
export function usePersona(room: PartyRoomResponse): OcSummary | null {
  const storedOc = useAppSelector((state) => selectPersona(state, room.id));
  const { currentData: currentOc, error } = useGetOcQuery(storedOc?.id ?? skipToken);

  if (!storedOc || !room.allowsPersonas || currentOc?.isHidden || hasErrorCode(error, 'not_found')) return null;
  return currentOc ?? storedOc;
}
