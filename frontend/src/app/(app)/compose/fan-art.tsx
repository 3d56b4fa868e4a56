export { FanArtComposerScreen as default } from '@/features/post-composer/FanArtComposerScreen';
