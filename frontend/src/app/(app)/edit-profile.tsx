export { EditProfileScreen as default } from '@/features/profile-editor/EditProfileScreen';
