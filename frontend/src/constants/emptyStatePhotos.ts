export const FEED_PHOTOS = {
  left: require('@assets/empty-states/feed-left.webp'),
  center: require('@assets/empty-states/feed-center.webp'),
  right: require('@assets/empty-states/feed-right.webp'),
};

export const CHARACTERS_PHOTOS = {
  left: require('@assets/empty-states/characters-left.webp'),
  center: require('@assets/empty-states/characters-center.webp'),
  right: require('@assets/empty-states/characters-right.webp'),
};

export const GENERATIONS_PHOTOS = {
  left: require('@assets/empty-states/generations-left.webp'),
  center: require('@assets/empty-states/generations-center.webp'),
  right: require('@assets/empty-states/generations-right.webp'),
};
