export { BusinessInvitesScreen as default } from '@/screens/business/more/BusinessInvitesScreen';
