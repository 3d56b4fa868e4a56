export { EditOcScreen as default } from '@/features/oc-editor/EditOcScreen';
