export { BusinessScreen as default } from '@/screens/customer/business/BusinessScreen';
