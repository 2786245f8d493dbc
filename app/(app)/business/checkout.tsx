export { CheckoutScreen as default } from '@/screens/business/charge/CheckoutScreen';
