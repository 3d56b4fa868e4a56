export { IdolPostComposerScreen as default } from '@/features/post-composer/IdolPostComposerScreen';
