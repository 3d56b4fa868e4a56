export { CreateRoomScreen as default } from '@/features/party/CreateRoomScreen';
