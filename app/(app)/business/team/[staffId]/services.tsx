export { MemberServicesScreen as default } from '@/screens/business/team/MemberServicesScreen';
