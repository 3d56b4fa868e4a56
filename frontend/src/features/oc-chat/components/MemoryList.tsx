import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { SectionHeader } from '@/components/SectionHeader';
import { API_CONSTRAINTS } from '@/services/generated/constraints';

type Props = {
  memories: string[];
  isDisabled: boolean;
  onEdit: (memory: string) => void;
  onRemove: (memory: string) => void;
};

export function MemoryList({ memories, isDisabled, onEdit, onRemove }: Props) {
  const { t } = useTranslation();

  return (
    <View className="gap-2 pt-2">
      <SectionHeader
        title={t('chat.memories.listTitle')}
        detail={`${memories.length}/${API_CONSTRAINTS.OcMemories.memories.maxItems}`}
      />
      {memories.length === 0 && (
        <View className="flex-row items-center gap-3 rounded-thumbnail bg-control-background p-3">
          <IconTile icon="bookmark" />
          <View className="flex-1">
            <AppText variant="label">{t('chat.memories.emptyTitle')}</AppText>
            <AppText variant="caption" color="muted">
              {t('chat.memories.emptyDescription')}
            </AppText>
          </View>
        </View>
      )}
      {memories.map((text, index) => (
        <View key={index} className="flex-row items-center rounded-thumbnail bg-control-background py-1 pl-3.5 pr-1">
          <AppText className="flex-1 py-1.5">{text}</AppText>
          <IconButton
            icon="create-outline"
            color="muted"
            accessibilityLabel={t('chat.memories.edit', { text })}
            isDisabled={isDisabled}
            onPress={() => onEdit(text)}
          />
          <IconButton
            icon="trash-outline"
            color="muted"
            accessibilityLabel={t('chat.memories.remove', { text })}
            isDisabled={isDisabled}
            onPress={() => onRemove(text)}
          />
        </View>
      ))}
    </View>
  );
}
