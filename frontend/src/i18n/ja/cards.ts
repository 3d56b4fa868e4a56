export const cards = {
  templates: { holo: 'ホロ', photocard: 'フォト', ticket: 'チケット', profile: 'プロフィール' },
  cardLabel: '{{template}}カード：{{description}}',
  quotation: '「{{quote}}」',
  ticketHeading: 'スペシャルライブ',
  ticketAdmission: '入場券',
  profileHeading: 'キャラクター紹介',
};
