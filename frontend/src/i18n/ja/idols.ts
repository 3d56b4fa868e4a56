export const idols = {
  title: 'アイドル',
  search: 'アイドルを検索',
  followers_other: '{{formattedCount}}フォロワー',
  noMatch: 'アイドルが見つかりません',
  noMatchDescription: '名前を確認するか、一覧から探してみてください。',
  clearSearch: '検索をクリア',
  empty: 'デビューしたアイドルはまだいません',
  notFound: 'このアイドルは表示できません',
  tabs: { idol_post: '投稿', fan_art: 'ファンアート' },
  postsEmpty: '{{name}}の投稿はまだありません',
  postsEmptyDescription: 'フォローすると、新しい投稿がホームに届きます。',
  fanArtEmpty: '{{name}}のファンアートはまだありません',
};
