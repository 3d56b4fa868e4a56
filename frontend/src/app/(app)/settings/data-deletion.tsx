export { DataDeletionScreen as default } from '@/features/account/DataDeletionScreen';
