export { EditRoomScreen as default } from '@/features/party/EditRoomScreen';
