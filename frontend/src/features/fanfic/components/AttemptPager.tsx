import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';

type Props = { index: number; count: number; onSelect: (index: number) => void };

export function AttemptPager({ index, count, onSelect }: Props) {
  const { t } = useTranslation();
  if (count < 2) return null;

  return (
    <View className="-my-2.5 -mr-2 flex-row items-center">
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('fanfic.continuation.previousAttempt')}
        color="muted"
        isDisabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <AppText variant="caption" color="muted">
        {t('fanfic.continuation.attemptPosition', { position: index + 1, total: count })}
      </AppText>
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={t('fanfic.continuation.nextAttempt')}
        color="muted"
        isDisabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}
