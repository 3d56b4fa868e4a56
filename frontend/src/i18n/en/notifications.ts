export const notifications = {
  title: 'Notifications',
  titleWithCount: 'Notifications, {{count}} unread',
  markAllRead: 'Mark all read',
  unreadSection: 'New',
  readSection: 'Earlier',
  emptyTitle: 'All quiet for now',
  emptyDescription: 'Character messages, replies, followers and finished pictures show up here.',
  emptyAction: 'Visit your characters',
  jobRefunded: "It didn't count towards your limit",
  titles: {
    proactive_message: '{{name}} sent you a message',
    comment: {
      fan_art: '{{name}} replied to your fan art',
      oc_share: '{{name}} replied to your character',
      card: '{{name}} replied to your card',
      fanfic: '{{name}} replied to your story',
    },
    follow: '{{name}} followed you',
    gen_job_succeeded: { image: 'Your images are ready', video: 'Your video is ready' },
    gen_job_failed: { image: "Your images didn't finish", video: "Your video didn't finish" },
    room_removal: 'You were removed from {{name}}',
  },
};
