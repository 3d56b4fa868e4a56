import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostResponse } from '@/services/generated/schema';

import { CharacterCard } from '../../cards/CharacterCard';
import { InitialFill } from '../../InitialFill';
import { MediaThumbnail } from '../../media/MediaThumbnail';
import { OverlayBadge } from '../OverlayBadge';
import { getPostTitle, isIdolNote } from '../postContent';
import { getCoverAspectRatio } from './aspectRatios';
import { IdolNoteCover } from './IdolNoteCover';
import { StoryCover } from './StoryCover';

const MIN_ASPECT_RATIO = 0.7;

export function TileCover({ post, width }: { post: PostResponse; width: number }) {
  const { t } = useTranslation();
  const {
    author,
    card,
    fanfic,
    media: [image],
  } = post;

  if (card && author) {
    return (
      <CharacterCard template={card.template} fields={card.fields} image={image} handle={author.handle} width={width} />
    );
  }
  if (fanfic) return <StoryCover story={fanfic} isCompact />;
  if (isIdolNote(post)) return <IdolNoteCover idol={post.idol} text={post.caption} maxLineCount={6} isCompact />;

  return (
    <View style={{ height: width / getCoverAspectRatio(post.media, MIN_ASPECT_RATIO) }}>
      {image ? (
        <MediaThumbnail media={image} className="flex-1" />
      ) : (
        <InitialFill name={getPostTitle(post)} fontSize={64} />
      )}
      <OverlayBadge corner="left" label={t(`posts.kinds.${post.kind}`)} />
    </View>
  );
}
