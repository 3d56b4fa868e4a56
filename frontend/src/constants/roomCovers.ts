import type { PartyRoomCover } from '@/services/generated/schema';

export const ROOM_COVER_IMAGES: Record<PartyRoomCover, number> = {
  stage: require('@assets/scenes/stage.webp'),
  space: require('@assets/scenes/space.webp'),
  sakura: require('@assets/scenes/sakura.webp'),
  city: require('@assets/scenes/city.webp'),
  cafe: require('@assets/scenes/cafe.webp'),
  forest: require('@assets/scenes/forest.webp'),
  beach: require('@assets/scenes/beach.webp'),
  snow: require('@assets/scenes/snow.webp'),
};

export const ROOM_COVERS = Object.keys(ROOM_COVER_IMAGES) as PartyRoomCover[];
