export { ClientsScreen as default } from '@/screens/business/clients/ClientsScreen';
