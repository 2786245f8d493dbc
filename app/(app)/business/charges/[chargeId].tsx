export { ChargeStatusScreen as default } from '@/screens/business/charge/ChargeStatusScreen';
