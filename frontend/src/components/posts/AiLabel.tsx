import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function AiLabel({ text }: { text: string }) {
  return (
    <View className="min-h-5 flex-row items-center gap-1">
      <Icon name="sparkles" size={13} color="ai-accent" />
      <AppText variant="caption" font="semibold" color="ai-accent" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}
