import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { AppText } from './AppText';

type Props = { title: string; detail?: string; detailColor?: ColorToken; action?: ReactNode };

export function SectionHeader({ title, detail, detailColor = 'muted', action }: Props) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText variant="label" className="shrink">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color={detailColor}>
          {detail}
        </AppText>
      ) : null}
      {action}
    </View>
  );
}
