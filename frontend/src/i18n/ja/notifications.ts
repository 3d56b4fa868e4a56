export const notifications = {
  title: '通知',
  titleWithCount: '通知、未読{{count}}件',
  markAllRead: 'すべて既読にする',
  unreadSection: '新着',
  readSection: 'これまでの通知',
  emptyTitle: 'まだ通知はありません',
  emptyDescription: 'キャラからのメッセージ、コメント、フォロー、生成の完了をここでお知らせします。',
  emptyAction: 'キャラに会いにいく',
  jobRefunded: '無料枠やクレジットは消費されていません',
  titles: {
    proactive_message: '{{name}}からメッセージが届きました',
    comment: {
      fan_art: '{{name}}さんがファンアートにコメント',
      oc_share: '{{name}}さんがキャラにコメント',
      card: '{{name}}さんがカードにコメント',
      fanfic: '{{name}}さんが小説にコメント',
    },
    follow: '{{name}}さんにフォローされました',
    gen_job_succeeded: { image: '画像ができました', video: '動画ができました' },
    gen_job_failed: { image: '画像を生成できませんでした', video: '動画を生成できませんでした' },
    room_removal: '「{{name}}」のメンバーから外されました',
  },
};
