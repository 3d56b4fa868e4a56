import type { ComponentType, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CardFields, CardTemplate, MediaResponse } from '@/services/generated/schema';

import type { MediaVariant } from '../MediaImage';
import { CardArtwork } from './CardArtwork';
import type { CardTemplateProps } from './cardTemplateProps';
import { HoloTemplate } from './HoloTemplate';
import { PhotocardTemplate } from './PhotocardTemplate';
import { ProfileTemplate } from './ProfileTemplate';
import { TicketTemplate } from './TicketTemplate';

export const CARD_CANVAS_SIZE = { width: 360, height: 504 };
export const CARD_ASPECT_RATIO = CARD_CANVAS_SIZE.width / CARD_CANVAS_SIZE.height;

const TEMPLATE_COMPONENTS: Record<CardTemplate, ComponentType<CardTemplateProps>> = {
  holo: HoloTemplate,
  photocard: PhotocardTemplate,
  ticket: TicketTemplate,
  profile: ProfileTemplate,
};

/** The content of a card other than its image. `handle` is the creator's. */
export type CardContent = { template: CardTemplate; fields: CardFields; handle: string };

type Props = CardContent & {
  image: MediaResponse | null | undefined;
  width: number;
  imageVariant?: MediaVariant;
  /** Refers to the unscaled canvas, for capturing it as an image. */
  canvasRef?: Ref<View>;
  /** Called when the thumbnail or the original of `image` has loaded. An earlier capture would omit `image`. */
  onImageLoad?: () => void;
};

/** Lays a card out on a fixed canvas and scales it to `width`, so that its text wraps identically at every size. */
export function CharacterCard({ template, fields, image, handle, width, imageVariant, canvasRef, onImageLoad }: Props) {
  const { t } = useTranslation();
  const Template = TEMPLATE_COMPONENTS[template];
  const { title, subtitle, traits } = fields;
  const quote = fields.quote.trim();
  const description = [title, subtitle, quote, ...traits].filter(Boolean).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('cards.cardLabel', { template: t(`cards.templates.${template}`), description })}
      className="items-center justify-center"
      style={{ width, height: width / CARD_ASPECT_RATIO, pointerEvents: 'none' }}
    >
      <View style={{ ...CARD_CANVAS_SIZE, transform: [{ scale: width / CARD_CANVAS_SIZE.width }] }}>
        <View ref={canvasRef} collapsable={false} className="flex-1">
          <Template
            title={title}
            subtitle={subtitle.trim()}
            quote={quote && t('cards.quotation', { quote })}
            traits={traits}
            signature={`@${handle}`}
            artwork={<CardArtwork image={image} variant={imageVariant} onLoad={onImageLoad} />}
          />
        </View>
      </View>
    </View>
  );
}
