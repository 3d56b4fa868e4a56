export const navigation = {
  tabs: { index: 'ホーム', characters: 'キャラ', party: 'パーティー', profile: 'マイページ' },
  notFoundTitle: 'ページが見つかりません',
  notFoundDescription: 'リンクが間違っているか、古くなっている可能性があります。',
  create: 'つくる',
  createMenu: {
    oc: { title: '新しいキャラ', description: '見た目や性格' },
    image: { title: '画像を生成', description: '衣装やシーン' },
    video: { title: '動画を生成', description: '最長8秒' },
    card: { title: 'キャラカード', description: '集めたくなる1枚' },
    fanArt: { title: 'ファンアート', description: 'イラストを投稿' },
    fanfic: { title: '小説', description: 'AIと一緒に書く' },
  },
};
