import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

const END_POINTS = { vertical: { x: 0, y: 1 }, horizontal: { x: 1, y: 0 }, diagonal: { x: 1, y: 1 } };

type Props = Pick<LinearGradientProps, 'colors' | 'locations'> & { direction?: keyof typeof END_POINTS };

/** Fills its parent view. */
export function GradientFill({ colors, locations, direction = 'vertical' }: Props) {
  return (
    <LinearGradient
      colors={colors}
      locations={locations}
      start={{ x: 0, y: 0 }}
      end={END_POINTS[direction]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
