export const rules = {
  title: 'Rules and safety',
  heading: 'Look out for each other',
  introduction: 'Penlight is for fans aged 13 and up. The same rules cover posts, comments, characters and rooms.',
  rulesSection: 'Community rules',
  safetySection: 'Staying safe',
  entries: {
    kindness: { title: 'Be kind', description: 'No bullying, threats or hate, even in character.' },
    teenSafety: { title: 'Keep it teen-safe', description: 'No sexual content, whether drawn, written or generated.' },
    harm: {
      title: "Don't encourage harm",
      description: 'No graphic violence, and nothing that promotes self-harm or dangerous acts.',
    },
    privacy: {
      title: 'Keep private things private',
      description: "Never share anyone's real name, school, address, phone number or sign-in code.",
    },
    ownWork: { title: "Share what's yours", description: "Don't repost other people's work or pretend to be them." },
    spam: { title: 'No spam or scams', description: 'No ads, fake giveaways or asking for money.' },
    ai: {
      title: 'Characters are AI',
      description: "They aren't people and can get things wrong. For anything serious, talk to someone you trust.",
    },
    reporting: {
      title: 'Report what feels wrong',
      description: 'Moderators can hide content and suspend accounts. Nobody is told who reported them.',
    },
    blocking: { title: 'Block anyone, any time', description: "You won't see each other, and they aren't told." },
  },
  supportSection: 'Need someone to talk to?',
  helplines: {
    japan: 'Yorisoi Hotline (Japan)',
    northAmerica: 'Crisis line (US and Canada)',
  },
  helplineDirectory: 'Find a helpline near you',
  contactSection: 'Questions and appeals',
  contact: 'Email the Penlight team',
  linkFailed: 'No app on this phone can open that',
};
