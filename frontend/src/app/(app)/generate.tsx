export { GenerateScreen as default } from '@/features/generation/GenerateScreen';
