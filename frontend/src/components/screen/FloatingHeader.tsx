import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { BackButton } from './BackButton';
import { LightStatusBar } from './LightStatusBar';
import { OfflineBanner } from './OfflineBanner';

type Props = { title: string | undefined; isOverArtwork: boolean; actions?: ReactNode };

/** The header of a full-bleed screen. It becomes an opaque bar with `title` after the artwork has scrolled away. */
export function FloatingHeader({ title, isOverArtwork, actions }: Props) {
  const insets = useSafeAreaInsets();
  const isOpaque = title !== undefined && !isOverArtwork;

  return (
    <View
      className={clsx('absolute inset-x-0 top-0 z-10', isOpaque ? 'bg-background' : 'bg-background/0')}
      style={{ paddingTop: insets.top }}
    >
      {isOverArtwork && <LightStatusBar />}
      <View className="min-h-14 flex-row items-center gap-2 px-4">
        <BackButton variant={isOverArtwork ? 'overlay' : 'plain'} />
        <View className="flex-1">
          {isOpaque && (
            <AppText variant="subheading" numberOfLines={1}>
              {title}
            </AppText>
          )}
          {/* The full banner would cover the face in the artwork. */}
          {isOverArtwork && <OfflineBanner isCompact />}
        </View>
        {actions}
      </View>
      {!isOverArtwork && <OfflineBanner />}
    </View>
  );
}
