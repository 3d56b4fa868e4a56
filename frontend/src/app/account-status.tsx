export { AccountStatusScreen as default } from '@/features/account/AccountStatusScreen';
