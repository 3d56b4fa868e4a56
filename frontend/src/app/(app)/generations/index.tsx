export { GenJobHistoryScreen as default } from '@/features/generation/GenJobHistoryScreen';
