export { BlockScreen as default } from '@/features/blocking/BlockScreen';
