export { MemberHoursScreen as default } from '@/screens/business/team/MemberHoursScreen';
