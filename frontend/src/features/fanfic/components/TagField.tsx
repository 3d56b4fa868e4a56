import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { StoryTagChip } from '@/components/fanfic/StoryTagChip';
import { Sheet } from '@/components/overlays/Sheet';

import { TagPicker, type TagSelection } from './TagPicker';

export function TagField({ tags, onChange }: TagSelection) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-1"
      >
        {tags.map((tag) => (
          <View key={tag.id} className="max-w-44">
            <StoryTagChip tag={tag} onPress={openPicker} />
          </View>
        ))}
        <Chip
          icon="add"
          label={t('fanfic.tags.add')}
          accessibilityLabel={t('fanfic.tags.title')}
          onPress={openPicker}
        />
      </ScrollView>
      <Sheet
        isOpen={isPickerOpen}
        title={t('fanfic.tags.title')}
        contentClassName="gap-5 px-4"
        onClose={() => setIsPickerOpen(false)}
      >
        <TagPicker tags={tags} onChange={onChange} />
        <Button label={t('common.done')} onPress={() => setIsPickerOpen(false)} />
      </Sheet>
    </>
  );
}
