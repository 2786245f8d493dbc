export { ServiceOrderScreen as default } from '@/screens/business/settings/ServiceOrderScreen';
