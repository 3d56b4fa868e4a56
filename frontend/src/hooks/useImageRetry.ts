import { useEffect, useState } from 'react';

import { useIsOnline } from './useIsOnline';

export const IMAGE_RETRY_DELAYS_MS = [2_000, 8_000, 30_000];

/**
 * expo-image does not repeat a failed request, so unmount the image while `hasFailed` is true. It becomes false after
 * each of IMAGE_RETRY_DELAYS_MS, and whenever `uri` or the connectivity changes.
 */
export function useImageRetry(uri: string): { hasFailed: boolean; handleError: () => void } {
  const isOnline = useIsOnline();
  const initialState = { uri, isOnline, hasFailed: false, retryCount: 0 };
  const [state, setState] = useState(initialState);
  if (state.uri !== uri || state.isOnline !== isOnline) setState(initialState);

  useEffect(() => {
    const delayMs = IMAGE_RETRY_DELAYS_MS[state.retryCount];
    if (!state.hasFailed || !state.isOnline || delayMs === undefined) return;
    const timeoutId = setTimeout(
      () => setState({ ...state, hasFailed: false, retryCount: state.retryCount + 1 }),
      delayMs,
    );
    return () => clearTimeout(timeoutId);
  }, [state]);

  return { hasFailed: state.hasFailed, handleError: () => setState({ ...state, hasFailed: true }) };
}
