export { EditCardScreen as default } from '@/features/cards/EditCardScreen';
