import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

type Props = {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  illustration?: ReactNode;
  action?: ButtonProps;
};

export function EmptyState({ title, description, icon, iconColor = 'brand', illustration, action }: Props) {
  return (
    <View className="grow items-center justify-center gap-5 px-8 py-12">
      {illustration}
      {icon && <IconTile icon={icon} color={iconColor} size={80} />}
      <View className="gap-2 self-stretch">
        <AppText variant="heading" className="text-center">
          {title}
        </AppText>
        {description ? (
          <AppText color="muted" className="text-center">
            {description}
          </AppText>
        ) : null}
      </View>
      {action && <Button className="min-w-40" {...action} />}
    </View>
  );
}
