import { useEffect, useState } from 'react';

import { startInterval } from '@/utils/subscriptions';

/** Returns the epoch time in milliseconds, updated every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);

  useEffect(() => startInterval(() => setCurrentTimeMs(Date.now()), intervalMs), [intervalMs]);

  return currentTimeMs;
}
