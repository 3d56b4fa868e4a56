import type { ReactNode } from 'react';

import type { CardFields } from '@/services/generated/schema';

/** A template fills a canvas of 360 x 504 points. It is artwork, so its colors do not follow the theme. */
export type CardTemplateProps = CardFields & {
  /** Fills its parent view. */
  artwork: ReactNode;
  /** The creator's handle, with its @. */
  signature: string;
};
