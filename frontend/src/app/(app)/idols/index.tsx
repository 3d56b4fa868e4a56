export { IdolDirectoryScreen as default } from '@/features/idols/IdolDirectoryScreen';
