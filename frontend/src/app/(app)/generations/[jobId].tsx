export { GenJobResultsScreen as default } from '@/features/generation/GenJobResultsScreen';
