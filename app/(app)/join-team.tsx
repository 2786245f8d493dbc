export { JoinTeamScreen as default } from '@/screens/customer/profile/JoinTeamScreen';
