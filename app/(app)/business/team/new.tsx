export { AddMemberScreen as default } from '@/screens/business/team/AddMemberScreen';
