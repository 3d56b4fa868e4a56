export { OcGalleryScreen as default } from '@/features/ocs/OcGalleryScreen';
