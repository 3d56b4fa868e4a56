export { AcceptInviteScreen as default } from '@/features/party/AcceptInviteScreen';
