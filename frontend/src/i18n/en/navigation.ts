export const navigation = {
  tabs: { index: 'Home', characters: 'Characters', party: 'Party', profile: 'Profile' },
  notFoundTitle: "We can't find that page",
  notFoundDescription: 'The link may be mistyped or out of date.',
  create: 'Create',
  createMenu: {
    oc: { title: 'New OC', description: 'A look, a voice, a story' },
    image: { title: 'Generate Image', description: 'Outfits and scenes' },
    video: { title: 'Generate Video', description: 'Up to 8 seconds' },
    card: { title: 'Character Card', description: 'Made to collect' },
    fanArt: { title: 'Fan Art', description: 'Share your drawing' },
    fanfic: { title: 'Fanfic', description: 'Write with AI' },
  },
};
