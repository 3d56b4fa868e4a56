import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/overlays/Sheet';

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
          className="grow basis-2/5 gap-2.5 rounded-tile bg-control-background p-3.5 active:opacity-70"
        >
          <IconTile icon={icon} color={color} />
          <View>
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
