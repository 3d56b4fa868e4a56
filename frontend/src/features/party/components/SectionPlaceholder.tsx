import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Panel } from '@/components/Panel';

type Props = { icon: IconName; title: string; description: string };

/** The empty state of one section of the Party List. */
export function SectionPlaceholder({ icon, title, description }: Props) {
  return (
    <Panel className="mx-4 flex-row items-center gap-4 p-4">
      <IconTile icon={icon} color="brand" size={56} />
      <View className="flex-1 gap-0.5">
        <AppText font="semibold">{title}</AppText>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      </View>
    </Panel>
  );
}
