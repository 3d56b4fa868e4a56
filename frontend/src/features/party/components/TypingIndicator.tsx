import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TypingDots } from '@/components/chat/TypingDots';

import { useTypingNames } from '../hooks/useTypingNames';

/** It keeps its height while nobody types, so that the messages do not move. */
export function TypingIndicator({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const names = useTypingNames(roomId);

  function describeTypists(): string {
    const [name, otherName] = names;
    if (names.length === 1) return t('party.room.typing.one', { name });
    return names.length === 2 ? t('party.room.typing.two', { name, otherName }) : t('party.room.typing.many');
  }

  return (
    <View className="min-h-6 flex-row items-center gap-2 px-4 pt-1">
      {names.length > 0 && (
        <>
          <TypingDots dotSize={4} />
          <AppText variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {describeTypists()}
          </AppText>
        </>
      )}
    </View>
  );
}
