import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import type { MediaUploads } from '@/components/media/useMediaUploads';

/** The empty state of the fan art's media. */
export function ArtworkPrompt({ uploads: { maxCount, isPicking, pickFiles } }: { uploads: MediaUploads }) {
  const { t } = useTranslation();

  return (
    <View className="items-center gap-4 rounded-card border border-dashed border-muted bg-card-background px-3 py-8">
      <IconTile icon="color-palette" color="brand" size={64} />
      <View className="gap-1">
        <AppText variant="subheading" className="text-center">
          {t('composers.fanArt.prompt')}
        </AppText>
        <AppText variant="caption" color="muted" className="text-center">
          {t('composers.mediaHint', { maxCount })}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2 self-stretch px-1">
        <Button
          label={t('media.addPictures')}
          icon="images"
          size="small"
          className="grow"
          isBusy={isPicking}
          onPress={() => pickFiles('image')}
        />
        <Button
          label={t('media.addVideo')}
          icon="videocam"
          variant="secondary"
          size="small"
          className="grow"
          isBusy={isPicking}
          onPress={() => pickFiles('video')}
        />
      </View>
    </View>
  );
}
