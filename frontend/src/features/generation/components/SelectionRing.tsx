import { View } from 'react-native';

const RING_WIDTH = 3;

/** Outlines its parent view, whose corner radius is `radius`, without changing the layout. */
export function SelectionRing({ radius }: { radius: number }) {
  return (
    <View
      className="absolute border-brand"
      style={{ inset: -RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: radius + RING_WIDTH, pointerEvents: 'none' }}
    />
  );
}
