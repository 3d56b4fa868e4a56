export const feed = {
  tabs: { following: 'Following', discover: 'Discover' },
  allIdols: 'All idols',
  followingEmpty: 'Follow idols or creators to fill your feed',
  browseIdols: 'Browse idols',
  discoverEmpty: 'Nothing here yet',
  discoverEmptyDescription: 'The stage is yours. Be the first to publish something.',
};
