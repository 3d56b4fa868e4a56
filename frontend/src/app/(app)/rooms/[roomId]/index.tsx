export { PartyRoomScreen as default } from '@/features/party/PartyRoomScreen';
