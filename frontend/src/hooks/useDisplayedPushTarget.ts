import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

// One id occurs twice during a transition between two screens that display it.
const displayedTargetIds: string[] = [];

/** Suppresses the pushes for `targetId` while the caller is mounted on the focused screen. */
export function useDisplayedPushTarget(targetId: string): void {
  useFocusEffect(
    useCallback(() => {
      displayedTargetIds.push(targetId);
      return () => void displayedTargetIds.splice(displayedTargetIds.indexOf(targetId), 1);
    }, [targetId]),
  );
}

export function isPushTargetDisplayed(targetId: string): boolean {
  return displayedTargetIds.includes(targetId);
}
