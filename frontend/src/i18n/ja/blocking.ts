import { joinPhrases } from '../joinPhrases';

export const blocking = {
  title: joinPhrases('このアカウントを', 'ブロックしますか？'),
  effects: {
    content: {
      title: 'お互いに表示されなくなります',
      description: 'プロフィール、投稿、コメント、キャラ、ルームの発言が対象です。',
    },
    relations: {
      title: 'フォローが解除されます',
      description: '相手はあなたがホストのルームから退出し、参加できなくなります。',
    },
    disclosure: {
      title: '相手には通知されません',
      description: '設定からいつでも解除できます。',
    },
  },
  block: 'ブロックする',
  blocked: '@{{handle}}をブロックしました',
  offline: 'オフラインです。ブロックするには接続してください。',
  listTitle: 'ブロック中のユーザー',
  emptyTitle: 'ブロックはありません',
  emptyDescription: '困ったときは、相手のプロフィール、投稿、コメント、メッセージからブロックできます。',
  unblock: '解除する',
  unblockHandle: '@{{handle}}のブロックを解除する',
  unblockTitle: '@{{handle}}のブロックを解除しますか？',
  unblockMessage: 'お互いの投稿やメッセージが再び表示されます。以前のフォローは元に戻りません。',
  unblocked: '@{{handle}}のブロックを解除しました',
};
