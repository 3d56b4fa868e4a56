import { View } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { BRAND_GRADIENT, FALLBACK_GRADIENTS } from '@/constants/theme';

// In drawing order. position is -1 for the left card, 1 for the right card and 0 for the center card.
const CARDS = [
  { icon: 'color-palette', position: -1, gradient: FALLBACK_GRADIENTS[1] },
  { icon: 'chatbubble-ellipses', position: 1, gradient: FALLBACK_GRADIENTS[3] },
  { icon: 'happy', position: 0, gradient: BRAND_GRADIENT },
] as const;

export function CharacterCardsIllustration() {
  return (
    <View aria-hidden className="h-44 w-64 items-center">
      {CARDS.map(({ icon, position, gradient = BRAND_GRADIENT }) => (
        <View
          key={icon}
          className="absolute h-40 w-28 items-center justify-center overflow-hidden rounded-card border-4 border-background"
          style={{
            top: Math.abs(position) * 14,
            transform: [
              { translateX: position * 78 },
              { rotate: `${position * 12}deg` },
              { scale: position ? 0.84 : 1 },
            ],
          }}
        >
          <GradientFill colors={gradient} direction="diagonal" />
          <Icon name={icon} size={position ? 36 : 52} color="white" />
        </View>
      ))}
    </View>
  );
}
