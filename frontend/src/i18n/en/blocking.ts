export const blocking = {
  title: 'Block this account?',
  effects: {
    content: {
      title: "You won't see each other",
      description: 'Profiles, posts, comments, characters and room messages are hidden both ways.',
    },
    relations: {
      title: 'Follows and rooms end',
      description: "You stop following each other. They leave the rooms you host and can't rejoin.",
    },
    disclosure: {
      title: "We won't tell them",
      description: 'You can unblock them any time in Settings.',
    },
  },
  block: 'Block',
  blocked: 'Blocked @{{handle}}',
  offline: "You're offline. Reconnect to block them.",
  listTitle: 'Blocked users',
  emptyTitle: "You haven't blocked anyone",
  emptyDescription: 'If someone bothers you, block them from their profile, post or message.',
  unblock: 'Unblock',
  unblockHandle: 'Unblock @{{handle}}',
  unblockTitle: 'Unblock @{{handle}}?',
  unblockMessage: "You'll see each other's posts and messages again. Earlier follows don't come back.",
  unblocked: 'Unblocked @{{handle}}',
};
