import { selectIsOnline } from '@/store/network/connectivity';

import { useAppSelector } from './useAppStore';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
