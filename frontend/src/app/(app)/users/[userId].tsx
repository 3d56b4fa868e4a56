export { CreatorProfileScreen as default } from '@/features/profiles/CreatorProfileScreen';
