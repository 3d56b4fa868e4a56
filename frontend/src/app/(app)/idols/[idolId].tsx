export { IdolProfileScreen as default } from '@/features/idols/IdolProfileScreen';
