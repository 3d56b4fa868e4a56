import { useEffect, useState } from 'react';

import { useRoomEvent } from './useRoomEvent';

export const TYPING_EXPIRY_MS = 5000;

type Typist = { userId: string; displayName: string; expiresAtMs: number };

/** Returns the members who are typing. An entry ends with its member's message, or after TYPING_EXPIRY_MS. */
export function useTypingNames(roomId: string): string[] {
  // Ordered by expiresAtMs.
  const [typists, setTypists] = useState<Typist[]>([]);
  const [firstTypist] = typists;

  function removeTypist(userId: string): void {
    setTypists((previousTypists) => previousTypists.filter((typist) => typist.userId !== userId));
  }

  useRoomEvent('typing', roomId, ({ userId, displayName }) => {
    const typist = { userId, displayName, expiresAtMs: Date.now() + TYPING_EXPIRY_MS };
    removeTypist(userId);
    setTypists((otherTypists) => [...otherTypists, typist]);
  });
  useRoomEvent('message', roomId, ({ author }) => removeTypist(author.id));

  useEffect(() => {
    if (!firstTypist) return;
    const timeoutId = setTimeout(() => removeTypist(firstTypist.userId), firstTypist.expiresAtMs - Date.now());
    return () => clearTimeout(timeoutId);
  }, [firstTypist]);

  return typists.map((typist) => typist.displayName).sort();
}
