import { clsx } from 'clsx';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BackButton } from '@/components/screen/BackButton';
import { LightStatusBar } from '@/components/screen/LightStatusBar';
import { OfflineBanner } from '@/components/screen/OfflineBanner';
import type { OcResponse } from '@/services/generated/schema';

import { OwnerActions, VisitorActions } from './OcHeaderActions';

type Props = { oc: OcResponse | undefined; isOverArtwork: boolean };

/** Floats over the hero, and becomes an opaque bar with the OC's name after the hero has scrolled away. */
export function OcDetailHeader({ oc, isOverArtwork }: Props) {
  const insets = useSafeAreaInsets();
  const variant = isOverArtwork ? 'overlay' : 'plain';
  const Actions = oc?.isOwn ? OwnerActions : VisitorActions;
  const isOpaque = oc !== undefined && !isOverArtwork;

  return (
    <View
      className={clsx('absolute inset-x-0 top-0 z-10', isOpaque ? 'bg-background' : 'bg-background/0')}
      style={{ paddingTop: insets.top }}
    >
      {isOverArtwork && <LightStatusBar />}
      <View className="min-h-14 flex-row items-center gap-2 px-4">
        <BackButton variant={variant} />
        <AppText variant="subheading" numberOfLines={1} className="flex-1">
          {isOpaque ? oc.name : null}
        </AppText>
        {oc && <Actions oc={oc} variant={variant} />}
      </View>
      <OfflineBanner />
    </View>
  );
}
