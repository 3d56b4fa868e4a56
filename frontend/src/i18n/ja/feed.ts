export const feed = {
  tabs: { following: 'フォロー中', discover: '見つける' },
  allIdols: 'すべて',
  followingEmpty: 'アイドルやクリエイターをフォローしよう',
  browseIdols: 'アイドルを探す',
  discoverEmpty: 'まだ投稿がありません',
  discoverEmptyDescription: 'あなたの出番です。最初の作品を公開しましょう。',
};
