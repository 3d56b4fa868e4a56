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
const MAX_SINGLE_ROW_COUNT = 2;

type Props = { results: MediaResponse[]; selectedMedia: MediaResponse; onSelect: (mediaId: string) => void };
type LayoutProps = Props & { onOpenViewer: () => void };

function getTileStyle({ width, height }: MediaResponse) {
  return { aspectRatio: width / height, borderRadius: TILE_RADIUS };
}

function ViewerButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <View className="absolute bottom-3 right-3">
      <IconButton
        icon="expand-outline"
        variant="overlay"
        accessibilityLabel={t('generation.results.viewFullScreen')}
        onPress={onPress}
      />
    </View>
  );
}

function TwoColumnLayout({ results, selectedMedia, onSelect, onOpenViewer }: LayoutProps) {
  const { t } = useTranslation();

  function renderTile(media: MediaResponse, index: number) {
    const isSelected = media.id === selectedMedia.id;
    return (
      <View key={media.id} className="w-1/2 p-1.5">
        <Pressable
          role="radio"
          aria-label={t('media.picture', { number: index + 1 })}
          aria-checked={isSelected}
          onPress={() => (isSelected ? onOpenViewer() : onSelect(media.id))}
          className="active:opacity-80"
        >
          <MediaImage media={media} style={getTileStyle(media)} />
          {isSelected && (
            <>
              <SelectionRing radius={TILE_RADIUS} />
              <View className="absolute right-2 top-2 h-7 w-7 items-center justify-center rounded-full bg-brand-fill">
                <Icon name="checkmark" size={17} color="white" />
              </View>
            </>
          )}
        </Pressable>
        {isSelected && <ViewerButton onPress={onOpenViewer} />}
      </View>
    );
  }

  return (
    <View role="radiogroup" className="-m-1.5 flex-row flex-wrap">
      {results.map(renderTile)}
    </View>
  );
}

/** One row of tiles would leave half of the screen empty, so the selected image takes the full width. */
function FullWidthLayout({ results, selectedMedia, onSelect, onOpenViewer }: LayoutProps) {
  const { t } = useTranslation();

  return (
    <View>
      <Pressable accessible={false} onPress={onOpenViewer} className="active:opacity-80">
        <MediaImage media={selectedMedia} variant="original" style={getTileStyle(selectedMedia)} />
      </Pressable>
      {results.length > 1 && (
        <View role="radiogroup" className="absolute bottom-3 left-3 flex-row rounded-[22px] bg-background/90 p-1">
          {results.map((media, index) => (
            <Pressable
              key={media.id}
              role="radio"
              aria-label={t('media.picture', { number: index + 1 })}
              aria-checked={media.id === selectedMedia.id}
              onPress={() => onSelect(media.id)}
              className={clsx(
                'rounded-[18px] border-2 p-0.5 active:opacity-70',
                media.id === selectedMedia.id ? 'border-brand' : 'border-brand/0',
              )}
            >
              <MediaImage media={media} className="h-20 w-16 rounded-[14px]" />
            </Pressable>
          ))}
        </View>
      )}
      <ViewerButton onPress={onOpenViewer} />
    </View>
  );
}

/** Selects one of the images, and opens the selected one in the viewer. */
export function ResultGrid(props: Props) {
  const { results, selectedMedia } = props;
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const Layout = results.length > MAX_SINGLE_ROW_COUNT ? TwoColumnLayout : FullWidthLayout;

  return (
    <>
      <Layout {...props} onOpenViewer={() => setViewerIndex(results.indexOf(selectedMedia))} />
      <MediaViewer media={results} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </>
  );
}
