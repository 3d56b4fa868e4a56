export { CardLibraryScreen as default } from '@/features/cards/CardLibraryScreen';
