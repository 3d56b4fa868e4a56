export { PostDetailScreen as default } from '@/features/post-detail/PostDetailScreen';
