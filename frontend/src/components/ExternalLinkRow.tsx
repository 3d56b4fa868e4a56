import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useToast } from './overlays/useToast';

type Props = { icon: IconName; label: string; detail: string; url: string };

export function ExternalLinkRow({ icon, label, detail, url }: Props) {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return (
    <Pressable
      role="link"
      onPress={() => Linking.openURL(url).catch(() => showToast(t('rules.linkFailed'), 'danger'))}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
    >
      <Icon name={icon} color="muted" />
      <View className="flex-1">
        <AppText font="semibold">{label}</AppText>
        <AppText variant="caption" color="brand">
          {detail}
        </AppText>
      </View>
      <Icon name="open-outline" size={18} color="muted" />
    </Pressable>
  );
}
