export { FanficEditorScreen as default } from '@/features/fanfic/FanficEditorScreen';
