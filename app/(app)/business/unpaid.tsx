export { UnpaidChargesScreen as default } from '@/screens/business/charge/UnpaidChargesScreen';
