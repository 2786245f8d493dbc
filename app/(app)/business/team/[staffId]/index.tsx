export { MemberScreen as default } from '@/screens/business/team/MemberScreen';
