import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { OfflineBanner } from './OfflineBanner';

type Props = { title: string; actions?: ReactNode };

/** The header of a tab screen, followed by the offline banner. */
export function TabHeader({ title, actions }: Props) {
  return (
    <>
      <View className="min-h-16 flex-row items-center gap-2 px-4">
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3} className="flex-1">
          {title}
        </AppText>
        {actions}
      </View>
      <OfflineBanner />
    </>
  );
}
