import type { ComponentProps } from 'react';

import type { FanficTag } from '@/services/generated/schema';

import { Avatar } from '../Avatar';
import { Chip } from '../Chip';

type Props = { tag: FanficTag } & Omit<ComponentProps<typeof Chip>, 'label' | 'leading'>;

export function StoryTagChip({ tag, ...chipProps }: Props) {
  return <Chip label={tag.name} leading={<Avatar name={tag.name} media={tag.image} size={22} />} {...chipProps} />;
}
