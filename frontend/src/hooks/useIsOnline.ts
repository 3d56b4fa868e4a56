import { selectIsOnline } from '@/store/connectivity';

import { useAppSelector } from './useAppStore';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
