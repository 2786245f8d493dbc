export { ClientDetailScreen as default } from '@/screens/business/clients/ClientDetailScreen';
