import { useWindowDimensions } from 'react-native';

/** True if the window is narrower than `minWidth` multiplied by the user's font scale. */
export function useIsCompactWidth(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
