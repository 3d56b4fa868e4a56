import type { MeResponse } from '@/services/generated/schema';
import { selectCurrentUser } from '@/store/account/currentUser';

import { useAppSelector } from './useAppStore';

export function useCurrentUser(): MeResponse {
  const user = useAppSelector(selectCurrentUser);
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}
