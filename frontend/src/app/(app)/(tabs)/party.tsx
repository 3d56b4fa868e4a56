export { PartyListScreen as default } from '@/features/party/PartyListScreen';
