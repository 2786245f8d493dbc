export { PayScreen as default } from '@/screens/customer/scan/PayScreen';
