import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

type Props = { title: string; detail?: string; action?: ReactNode };

export function SectionHeader({ title, detail, action }: Props) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText variant="label" className="shrink">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      ) : null}
      {action}
    </View>
  );
}
