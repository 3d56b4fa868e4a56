import { View } from 'react-native';

import { ThemeScope } from '@/components/ThemeScope';
import type { ColorScheme } from '@/constants/theme';
import type { Preferences } from '@/store/preferences';

function ChatThumbnail({ colorScheme }: { colorScheme: ColorScheme }) {
  return (
    <ThemeScope colorScheme={colorScheme}>
      <View className="flex-1 gap-1.5 bg-background p-2.5">
        <View className="mb-1 flex-row items-center gap-1.5">
          <View className="h-5 w-5 rounded-full bg-ai-accent" />
          <View className="h-1.5 w-1/2 rounded-full bg-foreground" />
        </View>
        <View className="w-4/5 flex-[2] rounded-[10px] bg-border" />
        <View className="w-3/4 flex-1 self-end rounded-[10px] bg-brand-fill" />
        <View className="w-2/3 flex-[1.5] rounded-[10px] bg-border" />
        <View className="mt-2 flex-row gap-1">
          <View className="h-4 flex-1 rounded-full border border-border bg-card-background" />
          <View className="h-4 w-4 rounded-full bg-brand-fill" />
        </View>
      </View>
    </ThemeScope>
  );
}

/** Fills its parent. For the system appearance, the left half is light and the right half is dark. */
export function ThemePreview({ appearance }: Pick<Preferences, 'appearance'>) {
  return (
    <View aria-hidden className="flex-1 overflow-hidden rounded-thumbnail border border-border">
      <ChatThumbnail colorScheme={appearance === 'dark' ? 'dark' : 'light'} />
      {appearance === 'system' && (
        <View className="absolute bottom-0 right-0 top-0 w-1/2 items-end overflow-hidden">
          <View className="w-[200%] flex-1">
            <ChatThumbnail colorScheme="dark" />
          </View>
        </View>
      )}
    </View>
  );
}
