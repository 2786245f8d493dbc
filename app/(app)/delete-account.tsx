export { DeleteAccountScreen as default } from '@/screens/customer/profile/DeleteAccountScreen';
