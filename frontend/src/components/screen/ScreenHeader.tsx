import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { BackButton, type BackButtonProps } from './BackButton';
import { OfflineBanner } from './OfflineBanner';

type Props = { title?: string; backKind?: BackButtonProps['kind']; actions?: ReactNode };

/** The header of a stack screen, followed by the offline banner. */
export function ScreenHeader({ title, backKind, actions }: Props) {
  return (
    <>
      <View className="min-h-14 flex-row items-center gap-2 px-2">
        {/* Equal flex bases center the title; wider actions shift it instead of overlapping it. */}
        <View className="min-w-11 shrink-[100000] grow basis-24">
          <BackButton kind={backKind} />
        </View>
        {title ? (
          <AppText role="heading" variant="subheading" numberOfLines={1} className="shrink">
            {title}
          </AppText>
        ) : null}
        {actions ? (
          <View className="grow">
            <View className="min-w-24 flex-row items-center justify-end gap-2 pr-2">{actions}</View>
          </View>
        ) : (
          <View className="min-w-11 shrink-[100000] grow basis-24" />
        )}
      </View>
      <OfflineBanner />
    </>
  );
}
