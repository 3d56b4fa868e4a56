import type { PostResponse } from '@/services/generated/schema';

import { isIdolNote } from '../postContent';
import { CardCover } from './CardCover';
import { IdolNoteCover } from './IdolNoteCover';
import { OcCover } from './OcCover';
import { StoryCover } from './StoryCover';

type Props = { post: PostResponse; cardWidth: number; maxLineCount?: number };

/** The full-width cover of a post that has no media of its own. */
export function WorkCover({ post, cardWidth, maxLineCount }: Props) {
  const {
    author,
    oc,
    card,
    fanfic,
    media: [image],
  } = post;

  if (oc) return <OcCover oc={oc} image={image} />;
  if (card && author) return <CardCover card={card} image={image} handle={author.handle} cardWidth={cardWidth} />;
  if (fanfic) return <StoryCover story={fanfic} />;
  return isIdolNote(post) ? <IdolNoteCover idol={post.idol} text={post.caption} maxLineCount={maxLineCount} /> : null;
}
