import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';

const LIBRARIES = [
  { key: 'generations', icon: 'sparkles', color: 'ai-accent', href: '/generations' },
  { key: 'cards', icon: 'id-card', color: 'warning', href: '/cards' },
  { key: 'stories', icon: 'book', color: 'success', href: '/stories' },
] as const;

export function LibraryLinks() {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-2 px-4 pb-2.5 pt-1">
      {LIBRARIES.map(({ key, icon, color, href }) => (
        <Pressable
          key={key}
          role="link"
          onPress={() => router.navigate(href)}
          className="flex-1 items-center gap-1.5 rounded-tile border border-border bg-card-background py-3 active:opacity-70"
        >
          <IconTile icon={icon} color={color} size={36} />
          <AppText variant="caption" font="semibold" numberOfLines={1} adjustsFontSizeToFit>
            {t(`profiles.library.${key}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
