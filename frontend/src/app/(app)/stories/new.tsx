export { NewFanficScreen as default } from '@/features/fanfic/NewFanficScreen';
