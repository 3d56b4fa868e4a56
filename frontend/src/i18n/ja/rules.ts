export const rules = {
  title: 'ルールと安全',
  heading: 'みんなが安心できる場所に',
  introduction:
    'Penlightは13歳以上のファンのためのアプリです。投稿、コメント、キャラクター、ルームのすべてに同じルールが適用されます。',
  rulesSection: 'コミュニティルール',
  safetySection: '安全に楽しむために',
  entries: {
    kindness: { title: '思いやりを持とう', description: 'なりきり中でも、いじめ、脅し、差別は禁止です。' },
    teenSafety: {
      title: '10代も安心できる内容に',
      description: 'イラスト、文章、AI生成を問わず、性的な内容は禁止です。',
    },
    harm: {
      title: '危険なことをすすめない',
      description: '過激な暴力表現や、自傷や危険な行為をあおる内容は禁止です。',
    },
    privacy: {
      title: '個人情報を守ろう',
      description: '本名、学校、住所、電話番号、ログインコードは、誰のものでも書かないでください。',
    },
    ownWork: { title: '自分の作品をシェアしよう', description: '無断転載やなりすましは禁止です。' },
    spam: { title: 'スパムや詐欺は禁止', description: '宣伝、うそのプレゼント企画、お金の要求はやめましょう。' },
    ai: {
      title: 'キャラクターはAIです',
      description: '人間ではなく、間違えることもあります。大切なことは信頼できる人に相談してください。',
    },
    reporting: {
      title: 'おかしいと思ったら報告',
      description: 'モデレーターが非表示や利用停止で対応します。誰が報告したかは相手に伝わりません。',
    },
    blocking: { title: 'いつでもブロックできます', description: 'お互いに表示されなくなり、相手には通知されません。' },
  },
  supportSection: '誰かに話したいときは',
  helplines: { japan: 'よりそいホットライン', northAmerica: '米国・カナダの相談窓口' },
  helplineDirectory: '近くの相談窓口を探す',
  contactSection: 'お問い合わせ・異議申し立て',
  contact: 'Penlight運営にメールする',
  linkFailed: 'これを開けるアプリが端末にありません',
};
