export { InvitesScreen as default } from '@/screens/customer/profile/InvitesScreen';
