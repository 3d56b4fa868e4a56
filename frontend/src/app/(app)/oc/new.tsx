export { NewOcScreen as default } from '@/features/oc-editor/NewOcScreen';
