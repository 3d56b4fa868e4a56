import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

/** Fires the load event of every mounted image. */
export function loadImages() {
  for (const image of screen.UNSAFE_getAllByType(Image)) fireEvent(image, 'load');
}
