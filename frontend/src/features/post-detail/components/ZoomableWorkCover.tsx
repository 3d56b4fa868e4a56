import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { MediaViewer } from '@/components/media/MediaViewer';
import { WorkCover } from '@/components/posts/covers/WorkCover';
import type { PostResponse } from '@/services/generated/schema';

const CARD_WIDTH_RATIO = 0.78;

/** Opens the image of a published OC, or a published card, in the viewer. */
export function ZoomableWorkCover({ post, width }: { post: PostResponse; width: number }) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const cover = <WorkCover post={post} cardWidth={width * CARD_WIDTH_RATIO} />;
  if (post.media.length === 0) return cover;

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('posts.viewPicture')}
        onPress={() => setIsViewerOpen(true)}
        className="active:opacity-90"
      >
        {cover}
      </Pressable>
      <MediaViewer
        media={post.media}
        card={post.card && post.author ? { ...post.card, handle: post.author.handle } : undefined}
        initialIndex={isViewerOpen ? 0 : null}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}
