import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/screen/BackButton';
import { LightStatusBar } from '@/components/screen/LightStatusBar';
import { OfflineBanner } from '@/components/screen/OfflineBanner';
import { ScreenHeader } from '@/components/screen/ScreenHeader';

type Props = { name: string; isCollapsed: boolean };

/** A back button on top of the banner, which becomes an opaque header once the banner has scrolled away. */
export function IdolTopBar({ name, isCollapsed }: Props) {
  const paddingTop = useSafeAreaInsets().top;

  return isCollapsed ? (
    <View className="absolute inset-x-0 top-0 z-10 border-b border-border bg-background" style={{ paddingTop }}>
      <ScreenHeader title={name} />
    </View>
  ) : (
    <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop }}>
      <LightStatusBar />
      <View className="h-14 justify-center px-4">
        <BackButton variant="overlay" />
      </View>
      <OfflineBanner />
    </View>
  );
}
