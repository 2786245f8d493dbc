export { DetailsScreen as default } from '@/screens/business/settings/DetailsScreen';
