export { RoomMembersScreen as default } from '@/features/party/RoomMembersScreen';
