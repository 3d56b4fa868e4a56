/** The tags of the queries whose results depend on blocks and on moderators' decisions. */
export const CONTENT_VISIBILITY_TAGS = [
  'Comment',
  'Notification',
  'Oc',
  'OcGallery',
  'Post',
  'Room',
  'RoomMessage',
  'User',
] as const;
