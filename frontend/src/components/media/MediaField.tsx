import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isVideoMime } from '@/utils/mediaTypes';

import { AppText } from '../AppText';
import { SectionHeader } from '../SectionHeader';
import { UploadFailureNotice } from './UploadFailureNotice';
import { AddTile, UploadTile } from './UploadTiles';
import type { MediaUploads } from './useMediaUploads';

function GridCell({ children }: { children: ReactNode }) {
  return (
    <View className="w-1/4 p-1">
      <View style={{ aspectRatio: 4 / 5 }}>{children}</View>
    </View>
  );
}

type Props = { label: string; hint?: string; uploads: MediaUploads };

export function MediaField({ label, hint, uploads }: Props) {
  const { t } = useTranslation();
  const { items, maxCount, allowsVideo, isPicking, pickFiles, removeItem } = uploads;
  const hasVideo = items.some((item) => isVideoMime(item.status === 'uploaded' ? item.media.mime : item.file.type));
  const capacity = hasVideo ? 1 : maxCount;

  return (
    <View className="gap-2">
      <SectionHeader title={label} detail={`${items.length}/${capacity}`} />
      <View className="-m-1 flex-row flex-wrap">
        {items.map((item, index) => (
          <GridCell key={item.key}>
            <UploadTile upload={item} index={index} onRemove={() => removeItem(item.key)} />
          </GridCell>
        ))}
        {items.length < capacity && (
          <GridCell>
            <AddTile
              label={t(maxCount === 1 ? 'media.addPicture' : 'media.addPictures')}
              icon="add"
              isBusy={isPicking}
              onPress={() => pickFiles('image')}
            />
          </GridCell>
        )}
        {allowsVideo && items.length === 0 && (
          <GridCell>
            <AddTile
              label={t('media.addVideo')}
              icon="videocam-outline"
              isBusy={isPicking}
              onPress={() => pickFiles('video')}
            />
          </GridCell>
        )}
      </View>
      {hint ? (
        <AppText variant="caption" color="muted" className="px-1">
          {hint}
        </AppText>
      ) : null}
      <UploadFailureNotice uploads={uploads} />
    </View>
  );
}
