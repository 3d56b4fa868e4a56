import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';

const TAB_ICONS = { index: 'home', characters: 'chatbubble-ellipses', party: 'people', profile: 'person' } as const;
const COMPACT_LABEL_STYLE = { fontSize: 10 };

export type TabName = keyof typeof TAB_ICONS;

type Props = { name: TabName; isSelected: boolean; isCompact: boolean; unreadCount?: number; onPress: () => void };

export function TabButton({ name, isSelected, isCompact, unreadCount = 0, onPress }: Props) {
  const { t } = useTranslation();
  const color = isSelected ? 'brand' : 'muted';

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="h-full min-w-12 grow items-center justify-center gap-0.5 active:opacity-60"
    >
      <View>
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={23} color={color} />
        <CountBadge count={unreadCount} className="absolute -top-1.5 left-4" />
      </View>
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={isCompact && COMPACT_LABEL_STYLE}
      >
        {t(`navigation.tabs.${name}`)}
      </AppText>
    </Pressable>
  );
}
