export { SaleDetailScreen as default } from '@/screens/business/sales/SaleDetailScreen';
