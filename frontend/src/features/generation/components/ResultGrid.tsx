import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MediaViewer } from '@/components/media/MediaViewer';
import { MediaImage } from '@/components/MediaImage';
import type { MediaResponse } from '@/services/generated/schema';

import { SelectionRing } from './SelectionRing';

const TILE_RADIUS = 20;

type Props = { results: MediaResponse[]; selectedMediaId: string; onSelect: (mediaId: string) => void };

/** A press selects an image, and a press on the selected image opens the viewer. */
export function ResultGrid({ results, selectedMediaId, onSelect }: Props) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const hasMultipleResults = results.length > 1;

  function renderTile(media: MediaResponse, index: number) {
    const isSelected = media.id === selectedMediaId;
    return (
      <View key={media.id} className={clsx('p-1.5', hasMultipleResults ? 'w-1/2' : 'w-full')}>
        <Pressable
          role="radio"
          aria-label={t('media.picture', { number: index + 1 })}
          aria-checked={isSelected}
          onPress={() => (isSelected ? setViewerIndex(index) : onSelect(media.id))}
          className="active:opacity-80"
        >
          <MediaImage
            media={media}
            variant={hasMultipleResults ? 'thumbnail' : 'original'}
            style={{ aspectRatio: media.width / media.height, borderRadius: TILE_RADIUS }}
          />
          {isSelected && hasMultipleResults && (
            <>
              <SelectionRing radius={TILE_RADIUS} />
              <View className="absolute right-2 top-2 h-7 w-7 items-center justify-center rounded-full bg-brand-fill">
                <Icon name="checkmark" size={17} color="white" />
              </View>
            </>
          )}
        </Pressable>
        {isSelected && (
          <View className="absolute bottom-3 right-3">
            <IconButton
              icon="expand-outline"
              variant="overlay"
              accessibilityLabel={t('generation.results.viewFullScreen')}
              onPress={() => setViewerIndex(index)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('generation.results.title')} className="-m-1.5 flex-row flex-wrap">
      {results.map(renderTile)}
      <MediaViewer media={results} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}
