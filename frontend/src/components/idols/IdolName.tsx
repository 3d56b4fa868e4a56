import { View } from 'react-native';

import { AppText, type AppTextProps } from '../AppText';
import { Icon } from '../Icon';

/** An idol's name with the badge that distinguishes it from a user of the same name. */
export function IdolName({ name, ...textProps }: AppTextProps & { name: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <AppText font="semibold" numberOfLines={1} className="shrink" {...textProps}>
        {name}
      </AppText>
      <Icon name="checkmark-circle" size={16} color="brand" />
    </View>
  );
}
