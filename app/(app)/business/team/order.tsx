export { TeamOrderScreen as default } from '@/screens/business/team/TeamOrderScreen';
