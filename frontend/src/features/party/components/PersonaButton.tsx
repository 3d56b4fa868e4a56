import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTheme } from '@/hooks/useTheme';
import type { OcSummary } from '@/services/generated/schema';

type Props = { persona: OcSummary | null; onPress: () => void };

export function PersonaButton({ persona, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { displayName, avatar } = useCurrentUser();
  const { name, image } = persona ?? { name: displayName, image: avatar };

  return (
    <Pressable
      role="button"
      aria-label={t('party.persona.change', { name })}
      onPress={onPress}
      className="active:opacity-70"
    >
      <Avatar name={name} media={image} ringColor={persona ? colors['ai-accent'] : colors.border} />
      <View className="absolute -bottom-0.5 -right-0.5 rounded-full border-2 border-background bg-control-background p-0.5">
        <Icon name="swap-horizontal" size={11} />
      </View>
    </Pressable>
  );
}
