import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/overlays/Sheet';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';

// Below this window width, the titles would wrap in two columns.
const TWO_COLUMN_MIN_WIDTH = 360;

const ENTRIES = [
  { key: 'oc', icon: 'person-add', color: 'brand', href: '/oc/new' },
  { key: 'image', icon: 'image', color: 'ai-accent', href: '/generate?kind=image' },
  { key: 'video', icon: 'videocam', color: 'info', href: '/generate?kind=video' },
  { key: 'card', icon: 'id-card', color: 'warning', href: '/cards/new' },
  { key: 'fanArt', icon: 'color-palette', color: 'danger', href: '/compose/fan-art' },
  { key: 'fanfic', icon: 'book', color: 'success', href: '/stories/new' },
] as const;

type Props = { isOpen: boolean; onClose: () => void };

export function CreateMenu({ isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const isSingleColumn = useIsCompactWidth(TWO_COLUMN_MIN_WIDTH);

  function openEntry(href: string): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('navigation.create')}
      contentClassName="flex-row flex-wrap gap-2.5 px-4"
    >
      {ENTRIES.map(({ key, icon, color, href }) => (
        <Pressable
          key={key}
          role="button"
          onPress={() => openEntry(href)}
          className={clsx(
            'rounded-tile bg-control-background active:opacity-70',
            isSingleColumn ? 'w-full flex-row items-center gap-3 p-2.5' : 'grow basis-2/5 gap-2.5 p-3.5',
          )}
        >
          <IconTile icon={icon} color={color} />
          <View className="shrink">
            <AppText font="semibold">{t(`navigation.createMenu.${key}.title`)}</AppText>
            <AppText variant="caption" color="muted">
              {t(`navigation.createMenu.${key}.description`)}
            </AppText>
          </View>
        </Pressable>
      ))}
    </Sheet>
  );
}
