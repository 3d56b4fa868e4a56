export { ProfileSetupScreen as default } from '@/features/profile-editor/ProfileSetupScreen';
