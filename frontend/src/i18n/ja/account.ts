export const account = {
  signedInAs: '{{email}} でログイン中',
  signOut: 'ログアウト',
  signOutAnyway: '破棄してログアウト',
  signOutTitle: 'ログアウトしますか？',
  signOutMessage: 'データはすべてアカウントに保存されています。もう一度ログインすれば、続きから楽しめます。',
  signOutLoss_other: 'この端末にしかないメッセージや下書きが{{count}}件あります。今ログアウトすると失われます。',
  requestDeletion: 'データの削除をリクエスト',
  deletionTitle: 'データの削除',
  deletionHeading: '削除する前に',
  deletionIntroduction: '@{{handle}} を削除すると、次のようになります。',
  immediateSection: 'リクエストの直後',
  graceSection_other: '{{count}}日以内',
  purgeSection: '{{date}}',
  deletionEffects: {
    sessions: {
      title: 'すべての端末からログアウトします',
      description: 'この端末の下書きと未送信のメッセージは消去され、進行中の生成は止まります。',
    },
    content: {
      title: '作品が非表示になります',
      description:
        'プロフィール、投稿、メッセージは誰にも見えなくなり、ホストをしているルームはほかのメンバーに引き継がれます。',
    },
    cancellation: {
      title: 'あとから取り消せます',
      description: 'もう一度ログインして「削除を取り消す」を選んでください。',
    },
    purge: {
      title: 'すべて完全に消去されます',
      description: 'キャラクター、チャット、画像、動画、カード、小説、残りのクレジットが対象です。',
    },
  },
  deleteData: 'データを削除する',
  offline: 'オフラインです。リクエストするには接続してください。',
  confirmDeletionTitle: 'すべて削除しますか？',
  confirmDeletionMessage:
    'このあとログアウトします。キャラクター、チャット、画像、小説、クレジットは{{date}}に消去されます。',
  confirmDeletion: '削除してログアウト',
  deletionRequested: 'データは{{date}}に消去されます',
  statuses: {
    deletionPending: {
      title: '削除の手続き中です',
      description: 'プロフィールと作品は非表示になっています。削除を取り消すと元に戻ります。',
    },
    suspended: {
      title: '利用停止中です',
      description: 'コミュニティルールへの違反が確認されました。心当たりがない場合はご連絡ください。',
    },
  },
  purgeDate: '{{date}}に消去',
  requestDate: 'リクエスト日：{{date}}',
  cancelDeletion: '削除を取り消す',
  deletionCancelled: 'おかえりなさい！削除を取り消しました。',
  cancellationExpired: 'データの消去が始まっているため、取り消せません。',
};
