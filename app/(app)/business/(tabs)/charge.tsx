export { ChargeScreen as default } from '@/screens/business/charge/ChargeScreen';
