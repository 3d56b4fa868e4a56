export { OcDetailScreen as default } from '@/features/ocs/OcDetailScreen';
