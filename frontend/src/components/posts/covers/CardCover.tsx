import { View } from 'react-native';

import type { CardSummary, MediaResponse } from '@/services/generated/schema';

import { CharacterCard } from '../../cards/CharacterCard';
import { MediaImage } from '../../MediaImage';

type Props = { card: CardSummary; image: MediaResponse | undefined; handle: string; cardWidth: number };

/** Shows a card on a blurred copy of its image. */
export function CardCover({ card, image, handle, cardWidth }: Props) {
  return (
    <View className="items-center bg-scrim py-6">
      {image && <MediaImage media={image} blurRadius={30} className="absolute inset-0 opacity-50" />}
      <CharacterCard template={card.template} fields={card.fields} image={image} handle={handle} width={cardWidth} />
    </View>
  );
}
