import { clsx } from 'clsx';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { UploadFailureNotice } from '@/components/media/UploadFailureNotice';
import { AddTile, UploadTile } from '@/components/media/UploadTiles';
import type { MediaUploads } from '@/components/media/useMediaUploads';
import { MediaImage } from '@/components/MediaImage';
import { SectionHeader } from '@/components/SectionHeader';
import { ErrorNotice } from '@/components/states/ErrorNotice';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { GUTTER } from '@/constants/theme';
import type { MediaResponse } from '@/services/generated/schema';

import { useSuggestedImages } from '../useSuggestedImages';

const TILE_SIZE = { width: 76, height: 96 };

type Props = {
  ocId: string | null;
  selectedImage: MediaResponse | null;
  uploads: MediaUploads;
  onChange: (image: MediaResponse) => void;
};

export function CardImagePicker({ ocId, selectedImage, uploads, onChange }: Props) {
  const { t } = useTranslation();
  const { images: suggestedImages, query } = useSuggestedImages(ocId);
  const [initialImage] = useState(selectedImage);
  const [uploadedImage] = uploads.media;
  const unfinishedUpload = uploads.items.find((item) => item.status !== 'uploaded');
  const images = deduplicateImages([uploadedImage, initialImage, ...suggestedImages, selectedImage]);

  const selectUploadedImage = useEffectEvent(onChange);
  useEffect(() => {
    if (uploadedImage) selectUploadedImage(uploadedImage);
  }, [uploadedImage]);

  // An unfinished upload would block publishing, and would replace `image` when it completes.
  function selectImage(image: MediaResponse): void {
    if (unfinishedUpload) uploads.removeItem(unfinishedUpload.key);
    onChange(image);
  }

  return (
    <View className="gap-2">
      <SectionHeader title={t('cards.builder.picture')} />
      <FlatList
        horizontal
        data={images}
        renderItem={({ item, index }) => (
          <ImageOption image={item} index={index} isSelected={item.id === selectedImage?.id} onSelect={selectImage} />
        )}
        ListHeaderComponent={
          <View style={TILE_SIZE}>
            {unfinishedUpload ? (
              <UploadTile
                upload={unfinishedUpload}
                index={0}
                onRemove={() => uploads.removeItem(unfinishedUpload.key)}
              />
            ) : (
              <AddTile
                label={t('media.addPicture')}
                icon="add"
                isBusy={uploads.isPicking}
                onPress={() => uploads.pickFiles('image')}
              />
            )}
          </View>
        }
        ListFooterComponent={query.isFetching && !query.currentData ? ImageSkeleton : null}
        onEndReached={query.hasNextPage ? () => query.fetchNextPage() : undefined}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ gap: GUTTER / 2, paddingHorizontal: GUTTER }}
      />
      {query.error && !query.currentData && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      <UploadFailureNotice uploads={uploads} />
    </View>
  );
}

function deduplicateImages(images: (MediaResponse | null | undefined)[]): MediaResponse[] {
  return [...new Map(images.flatMap((image) => (image ? [[image.id, image]] : []))).values()];
}

type OptionProps = { image: MediaResponse; index: number; isSelected: boolean; onSelect: Props['onChange'] };

function ImageOption({ image, index, isSelected, onSelect }: OptionProps) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="radio"
      aria-label={t('media.picture', { number: index + 1 })}
      aria-checked={isSelected}
      onPress={() => onSelect(image)}
      className="active:opacity-70"
    >
      <MediaImage media={image} className="rounded-thumbnail" style={TILE_SIZE}>
        <View
          className={clsx('flex-1 items-end rounded-thumbnail border-[3px] border-brand p-1', !isSelected && 'hidden')}
        >
          <View className="h-5 w-5 items-center justify-center rounded-full bg-brand-fill">
            <Icon name="checkmark" size={14} color="white" />
          </View>
        </View>
      </MediaImage>
    </Pressable>
  );
}

function ImageSkeleton() {
  return (
    <Skeleton className="flex-row gap-2">
      {Array.from({ length: 3 }, (_, index) => (
        <SkeletonBlock key={index} className="rounded-thumbnail" style={TILE_SIZE} />
      ))}
    </Skeleton>
  );
}
