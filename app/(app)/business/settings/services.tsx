export { ServicesScreen as default } from '@/screens/business/settings/ServicesScreen';
