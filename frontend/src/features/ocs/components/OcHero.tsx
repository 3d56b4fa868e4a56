import { View } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { InitialFill } from '@/components/InitialFill';
import { MediaImage } from '@/components/MediaImage';
import { useTheme } from '@/hooks/useTheme';
import type { OcResponse } from '@/services/generated/schema';

export function OcHero({ oc }: { oc: OcResponse }) {
  const { scrim, background } = useTheme().colors;

  return (
    <View style={{ aspectRatio: 8 / 9 }}>
      {oc.image ? (
        <MediaImage media={oc.image} variant="original" contentPosition="top" className="flex-1" />
      ) : (
        <InitialFill name={oc.name} fontSize={140} />
      )}
      <GradientFill colors={[`${scrim}99`, `${scrim}00`]} locations={[0, 0.22]} />
      <GradientFill colors={[`${background}00`, `${background}D9`, background]} locations={[0.58, 0.85, 0.99]} />
    </View>
  );
}
