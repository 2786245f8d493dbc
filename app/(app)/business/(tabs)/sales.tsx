export { SalesScreen as default } from '@/screens/business/sales/SalesScreen';
