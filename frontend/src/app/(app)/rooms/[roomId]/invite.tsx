export { ShareInviteScreen as default } from '@/features/party/ShareInviteScreen';
