import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { CharacterCard } from '@/components/cards/CharacterCard';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { MediaViewer } from '@/components/media/MediaViewer';
import type { QueuedReport } from '@/services/generated/schema';

const CARD_WIDTH = 160;

/** The pictures and video of a snapshot, each of which opens in the viewer. */
export function SnapshotMedia({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { targetType, author, media, snapshot } = report;
  const isCompact = targetType === 'user' || targetType === 'room_message' || snapshot.card !== null;

  if (media.length === 0 && !snapshot.card) {
    return targetType === 'user' ? <Avatar name={snapshot.title} media={null} size={64} /> : null;
  }
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      {snapshot.card && (
        <CharacterCard {...snapshot.card} image={media[0] ?? null} handle={author?.handle ?? ''} width={CARD_WIDTH} />
      )}
      {media.map((item, index) => (
        <Pressable
          key={item.id}
          role="button"
          aria-label={t('moderation.viewMedia', { number: index + 1 })}
          onPress={() => setViewerIndex(index)}
          className={clsx('active:opacity-70', isCompact ? 'w-16' : 'w-[48%]')}
        >
          <MediaThumbnail media={item} className={isCompact ? 'h-16 rounded-full' : 'aspect-[4/5] rounded-xl'} />
        </Pressable>
      ))}
      <MediaViewer media={media} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
    </View>
  );
}
