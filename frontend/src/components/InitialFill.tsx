import { View } from 'react-native';

import { BRAND_GRADIENT, FALLBACK_GRADIENTS } from '@/constants/theme';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';

type Props = { name: string; fontSize: number };

/** Fills its parent view with the initial of `name` on a gradient, in place of an absent image. */
export function InitialFill({ name, fontSize }: Props) {
  const [initial = ''] = Array.from(name.trim());
  const gradient = FALLBACK_GRADIENTS[(initial.codePointAt(0) ?? 0) % FALLBACK_GRADIENTS.length] ?? BRAND_GRADIENT;

  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center overflow-hidden">
      <GradientFill colors={gradient} direction="diagonal" />
      <View className="absolute -right-1/4 -top-1/4 aspect-square w-4/5 rounded-full bg-white/10" />
      <View className="absolute -bottom-1/4 -left-1/4 aspect-square w-3/4 rounded-full bg-scrim/10" />
      <AppText font="bold" color="white" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
