import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Spinner } from '../Spinner';
import { UploadPreview } from './UploadPreview';
import type { MediaUpload } from './useMediaUploads';

type UploadTileProps = { upload: MediaUpload; index: number; onRemove: () => void };

export function UploadTile({ upload, index, onRemove }: UploadTileProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-1 overflow-hidden rounded-thumbnail">
      <UploadPreview upload={upload} />
      <Pressable
        role="button"
        aria-label={t('media.remove', { number: index + 1 })}
        onPress={() => onRemove()}
        className="h-11 w-11 items-end self-end p-1 active:opacity-60"
      >
        <View className="h-5 w-5 items-center justify-center rounded-full bg-white">
          <Icon name="close" size={14} color="scrim" />
        </View>
      </Pressable>
    </View>
  );
}

type AddTileProps = { label: string; icon: IconName; isBusy: boolean; onPress: () => void };

export function AddTile({ label, icon, isBusy, onPress }: AddTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className="flex-1 items-center justify-center gap-1 rounded-thumbnail border border-dashed border-muted px-1 active:opacity-60"
    >
      {isBusy ? <Spinner color="muted" /> : <Icon name={icon} size={22} color="muted" />}
      <AppText variant="badge" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
