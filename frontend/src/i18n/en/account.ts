export const account = {
  signedInAs: 'Signed in as {{email}}',
  signOut: 'Sign out',
  signOutAnyway: 'Sign out anyway',
  signOutTitle: 'Sign out of Penlight?',
  signOutMessage: 'Everything is saved to your account, and will be here when you sign in again.',
  signOutLoss_one: "{{count}} message or draft is only on this phone. You'll lose it if you sign out now.",
  signOutLoss_other: "{{count}} messages or drafts are only on this phone. You'll lose them if you sign out now.",
  requestDeletion: 'Request Data Deletion',
  deletionTitle: 'Data deletion',
  deletionHeading: 'Before you go',
  deletionIntroduction: "Here's what happens when you delete @{{handle}}.",
  immediateSection: 'Right away',
  graceSection_one: 'For {{count}} day',
  graceSection_other: 'For {{count}} days',
  purgeSection: 'On {{date}}',
  deletionEffects: {
    sessions: {
      title: "You're signed out everywhere",
      description: 'Drafts and unsent messages on this phone are erased, and running generations stop.',
    },
    content: {
      title: 'Nobody can see your work',
      description: 'Your profile, posts and messages are hidden. Rooms you host go to another member.',
    },
    cancellation: {
      title: 'You can change your mind',
      description: 'Sign in again and choose Cancel deletion.',
    },
    purge: {
      title: 'Everything is erased for good',
      description: 'Your characters, chats, pictures, videos, cards, stories and any credits you have left.',
    },
  },
  deleteData: 'Delete my data',
  offline: "You're offline. Reconnect to send this request.",
  confirmDeletionTitle: 'Delete all your data?',
  confirmDeletionMessage:
    "You'll be signed out now. Your characters, chats, pictures, stories and credits will be erased on {{date}}.",
  confirmDeletion: 'Delete and sign out',
  deletionRequested: 'Your data will be erased on {{date}}',
  statuses: {
    deletionPending: {
      title: 'Your account is waiting to be deleted',
      description: 'Your profile and work are hidden. Cancel the deletion to get them back.',
    },
    suspended: {
      title: 'Your account is suspended',
      description: 'A moderator found that it broke the community rules. If you think this is a mistake, write to us.',
    },
  },
  purgeDate: 'Will be erased on {{date}}',
  requestDate: 'You asked for this on {{date}}',
  cancelDeletion: 'Cancel deletion',
  deletionCancelled: "Welcome back! Your account won't be deleted.",
  cancellationExpired: "Your data is already being erased, so this can't be cancelled.",
};
