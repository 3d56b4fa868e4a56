import { selectCurrentUser, selectIsAccountActive } from '@/store/account/currentUser';
import { selectIsSignedIn } from '@/store/account/session';
import type { RootState } from '@/store/rootReducer';

type AccessLevel = 'signedOut' | 'unknown' | 'restricted' | 'profileIncomplete' | 'full';

export function selectAccessLevel(state: RootState): AccessLevel {
  const user = selectCurrentUser(state);
  if (!selectIsSignedIn(state)) return 'signedOut';
  if (!user) return 'unknown';
  if (!selectIsAccountActive(state)) return 'restricted';
  return user.isProfileComplete ? 'full' : 'profileIncomplete';
}
