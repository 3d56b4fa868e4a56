import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Panel } from '@/components/Panel';

type Props = { icon?: IconName; title: string; description: string; onPress: () => void };

export function SuggestionCard({ icon = 'sparkles', title, description, onPress }: Props) {
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
      <Panel className="flex-row items-center gap-3 p-3.5">
        <IconTile icon={icon} />
        <View className="flex-1">
          <AppText font="semibold">{title}</AppText>
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Panel>
    </Pressable>
  );
}
