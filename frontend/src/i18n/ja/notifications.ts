import { joinPhrases } from '../joinPhrases';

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
    proactive_message: `{{name}}${joinPhrases('から', 'メッセージ')}`,
    comment: {
      fan_art: `{{name}}${joinPhrases('さんが', 'ファンアートに', 'コメント')}`,
      oc_share: `{{name}}${joinPhrases('さんが', 'キャラに', 'コメント')}`,
      card: `{{name}}${joinPhrases('さんが', 'カードに', 'コメント')}`,
      fanfic: `{{name}}${joinPhrases('さんが', '小説に', 'コメント')}`,
    },
    follow: `{{name}}${joinPhrases('さんが', 'フォロー')}`,
    gen_job_succeeded: { image: '画像ができました', video: '動画ができました' },
    gen_job_failed: {
      image: joinPhrases('画像を', '生成', 'できませんでした'),
      video: joinPhrases('動画を', '生成', 'できませんでした'),
    },
    room_removal: `「{{name}}」の${joinPhrases('メンバーから', '外されました')}`,
  },
};
