import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { CharacterCard } from '@/components/cards/CharacterCard';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { MediaViewer } from '@/components/media/MediaViewer';
import type { MediaResponse, QueuedReport } from '@/services/generated/schema';

const CARD_WIDTH = 200;

type Props = { report: QueuedReport; variant: 'avatar' | 'gallery' };

/** The pictures, video or card of a snapshot. Each item opens in the viewer. */
export function SnapshotMedia({ report: { author, media, snapshot }, variant }: Props) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { card, title } = snapshot;

  function renderItem(item: MediaResponse | null): ReactNode {
    if (variant === 'avatar') return <Avatar name={title} media={item} size={48} />;
    if (card) return <CharacterCard {...card} image={item} handle={author?.handle ?? ''} width={CARD_WIDTH} />;
    return item && <MediaThumbnail media={item} className="aspect-[4/5] rounded-xl" />;
  }

  if (media.length === 0) return renderItem(null);
  return (
    <View className="flex-row flex-wrap justify-between gap-y-1.5">
      {media.map((item, index) => (
        <Pressable
          key={item.id}
          role="button"
          aria-label={t('moderation.viewMedia', { number: index + 1 })}
          onPress={() => setViewerIndex(index)}
          className={clsx('active:opacity-70', variant === 'gallery' && !card && 'w-[49%]')}
        >
          {renderItem(item)}
        </Pressable>
      ))}
      <MediaViewer media={media} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}
