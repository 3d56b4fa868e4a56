import { memo } from 'react';
import { View } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { InitialFill } from '@/components/InitialFill';
import { MediaImage } from '@/components/MediaImage';
import { useTheme } from '@/hooks/useTheme';
import type { OcSummary } from '@/services/generated/schema';

export const ChatBackdrop = memo(function ChatBackdrop({ oc }: { oc: OcSummary }) {
  const { background } = useTheme().colors;

  return (
    <View aria-hidden className="absolute inset-x-0 top-0 h-[70%]">
      {oc.image ? (
        <MediaImage media={oc.image} contentPosition="top" className="flex-1">
          <MediaImage media={oc.image} variant="original" contentPosition="top" className="flex-1" />
        </MediaImage>
      ) : (
        <InitialFill name={oc.name} fontSize={140} />
      )}
      <GradientFill colors={[`${background}26`, `${background}40`, background]} locations={[0, 0.55, 0.98]} />
    </View>
  );
});
