export { OcChatScreen as default } from '@/features/oc-chat/OcChatScreen';
