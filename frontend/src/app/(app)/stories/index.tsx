export { StoriesScreen as default } from '@/features/fanfic/StoriesScreen';
